import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type GlanceSize, GlanceText } from '@/components/ui/glance/GlanceText';
import { SparklineChart } from '@/components/ui/glance/SparklineChart';
import { footnoteOf, starred } from '@/lib/snapshot/android/footnote';
import { ageOf, type FigureName, FIGURES_OF } from '@/lib/snapshot/captions';

import type { FiguresProps } from './IosFigures';

/** What lib/snapshot/android/draw-widget.tsx draws. */
export function AndroidFigures({
  size,
  titles,
  snapshot,
  shown,
  palette,
}: FiguresProps): ReactElement {
  const names = FIGURES_OF[size];
  const footnote = footnoteOf(snapshot, shown, names);
  const age = ageOf(shown);

  const row = (inRow: readonly FigureName[], fontSize: GlanceSize): ReactElement => (
    <View className="flex-row gap-3">
      {inRow.map((name) => (
        <View key={name} className="min-w-0 flex-1 gap-0.5">
          <GlanceText size={12} weight="500" color={palette.muted}>
            {titles[name]}
          </GlanceText>
          <GlanceText size={fontSize} weight="700" color={palette.text}>
            {starred(shown[name], inRow.length)}
          </GlanceText>
        </View>
      ))}
    </View>
  );

  return (
    <>
      {size === 'large' ? (
        <>
          {row(['today'], 34)}
          {row(names.slice(1), 16)}
          <SparklineChart isShaded sparkline={shown.sparkline} palette={palette} className="grow" />
        </>
      ) : (
        row(names, 28)
      )}
      <View className="gap-0.5">
        {footnote !== '' && (
          <GlanceText size={12} weight="500" color={palette.warning}>
            {footnote}
          </GlanceText>
        )}
        {age && (
          <GlanceText size={12} color={age.isWarning ? palette.warning : palette.muted}>
            {age.text}
          </GlanceText>
        )}
      </View>
    </>
  );
}
