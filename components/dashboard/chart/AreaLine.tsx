import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import { Enter } from '@/components/ui/motion';
import { usePalette } from '@/hooks/usePalette';

import { DAY_COUNT, PLOT_HEIGHT } from './chart-size';

/** Room above the highest value, so that a peak is not clipped. */
const HEADROOM = 10;

interface AreaLineProps {
  /** Each day's height as a part of the plot's, from 0 to 1. */
  levels: readonly number[];
  width: number;
}

/** Only the line and its fading fill: the axes and the pointer are drawn around it. */
export const AreaLine = memo(function AreaLine({ levels, width }: AreaLineProps): ReactElement {
  const { chart, scheme } = usePalette();
  const dayWidth = width / DAY_COUNT;
  return (
    <View
      aria-hidden
      className="absolute inset-x-0"
      style={{ top: -HEADROOM, pointerEvents: 'none' }}>
      <Enter entrance="rise">
        <LineChart
          areaChart
          data={levels.map((value) => ({ value }))}
          maxValue={1}
          noOfSections={1}
          height={PLOT_HEIGHT}
          width={width}
          spacing={dayWidth}
          initialSpacing={dayWidth / 2}
          endSpacing={0}
          thickness={2}
          color={chart}
          startFillColor={chart}
          endFillColor={chart}
          startOpacity={scheme === 'dark' ? 0.38 : 0.26}
          endOpacity={0.01}
          // The library draws its plot one point above this.
          yAxisExtraHeight={HEADROOM + 1}
          hideDataPoints
          hideAxesAndRules
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          disableScroll
        />
      </Enter>
    </View>
  );
});
