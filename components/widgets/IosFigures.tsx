import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GlanceFigure } from '@/components/ui/glance/GlanceFigure';
import { type GlanceProps, GlanceStatus } from '@/components/ui/glance/GlanceStatus';
import { SparklineChart } from '@/components/ui/glance/SparklineChart';
import { type FigureName, FIGURES_OF, type Titles } from '@/lib/snapshot/captions';
import type { HomeSize } from '@/lib/snapshot/widget-kinds';

export interface FiguresProps extends GlanceProps {
  size: HomeSize;
  titles: Titles;
}

/** HomeView.swift. */
export function IosFigures({ size, titles, snapshot, shown, palette }: FiguresProps): ReactElement {
  const names = FIGURES_OF[size];

  const row = (inRow: readonly FigureName[]): ReactElement => (
    <View className="flex-row gap-3">
      {inRow.map((name) => (
        <View key={name} className="min-w-0 flex-1">
          <GlanceFigure
            title={titles[name]}
            amount={shown[name]}
            palette={palette}
            isDominant={name === 'today'}
            room={inRow.length > 2 ? 11 : 14}
            testID={`widget-${size}-${name}`}
          />
        </View>
      ))}
    </View>
  );

  return (
    <>
      {size === 'large' ? (
        <>
          {row(['today'])}
          {row(names.slice(1))}
          <SparklineChart sparkline={shown.sparkline} palette={palette} className="grow" />
        </>
      ) : (
        row(names)
      )}
      <GlanceStatus snapshot={snapshot} shown={shown} palette={palette} />
    </>
  );
}
