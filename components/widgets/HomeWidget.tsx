import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from '@/components/ui/class-names';
import { GlanceMessage } from '@/components/ui/glance/GlanceMessage';
import { GlanceStatus } from '@/components/ui/glance/GlanceStatus';
import { type GlanceSize, GlanceText } from '@/components/ui/glance/GlanceText';
import { Picture } from '@/components/ui/glance/Picture';
import { SparklineChart } from '@/components/ui/glance/SparklineChart';
import { usePalette } from '@/hooks/usePalette';
import {
  type FigureName,
  FIGURES_OF,
  marked,
  spokenMessage,
  spokenSummary,
  type Titles,
  widgetMessage,
} from '@/lib/snapshot/captions';
import type { Shown } from '@/lib/snapshot/pick-frame';
import type { SnapshotContent } from '@/lib/snapshot/snapshot';
import type { HomeSize } from '@/lib/snapshot/widget-kinds';
import { CARD_SHADOW } from '@/lib/theme/tokens';

const SHAPES: Record<HomeSize, string> = {
  small: 'min-h-[150px] w-[150px]',
  medium: 'min-h-[150px] w-full max-w-[338px]',
  large: 'min-h-[320px] w-full max-w-[338px]',
};

interface HomeWidgetProps {
  size: HomeSize;
  snapshot: SnapshotContent;
  shown: Shown;
  titles: Titles;
}

export function HomeWidget({ size, snapshot, shown, titles }: HomeWidgetProps): ReactElement {
  const palette = usePalette();
  const message = widgetMessage(size, snapshot);
  const names = FIGURES_OF[size];

  const row = (inRow: readonly FigureName[], fontSize: GlanceSize): ReactElement => (
    <View className="flex-row gap-3">
      {inRow.map((name) => (
        <View key={name} className="min-w-0 flex-1 gap-0.5">
          <GlanceText size={12} weight="500" color={palette.muted}>
            {titles[name]}
          </GlanceText>
          <GlanceText
            size={fontSize}
            weight="700"
            color={palette.text}
            testID={`widget-${size}-${name}`}>
            {marked(shown[name], inRow.length > 2 ? 11 : 14)}
          </GlanceText>
        </View>
      ))}
    </View>
  );

  return (
    <Picture
      label={message ? spokenMessage(message) : spokenSummary(snapshot, shown, names, titles)}
      testID={`widget-${size}`}
      className={cn('justify-between gap-3 rounded-[22px] bg-raised p-4', SHAPES[size])}
      style={{ boxShadow: CARD_SHADOW }}>
      {message ? (
        <GlanceMessage message={message} palette={palette} />
      ) : (
        <>
          {size === 'large' ? (
            <>
              {row(['today'], 34)}
              {row(names.slice(1), 16)}
              <SparklineChart sparkline={shown.sparkline} color={palette.chart} className="grow" />
            </>
          ) : (
            row(names, 28)
          )}
          <GlanceStatus snapshot={snapshot} shown={shown} names={names} palette={palette} />
        </>
      )}
    </Picture>
  );
}
