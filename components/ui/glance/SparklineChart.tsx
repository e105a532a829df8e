import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Sparkline } from '@/lib/snapshot/snapshot';
import {
  SPARKLINE_FILL_OPACITY,
  SPARKLINE_STROKE,
  sparklinePaths,
} from '@/lib/snapshot/sparkline-path';
import type { Palette } from '@/lib/theme/tokens';

// Stretched to the chart's size, so that it needs no measuring.
const WIDTH = 160;
const HEIGHT = 40;

interface SparklineChartProps {
  sparkline: Sparkline;
  palette: Palette;
  /** Android shades the area under the line. Apple's surfaces draw a line at zero. */
  isShaded?: boolean;
  /** Gives it its size. */
  className: string;
}

export function SparklineChart({
  sparkline,
  palette,
  isShaded = false,
  className,
}: SparklineChartProps): ReactElement {
  const { line, area } = sparklinePaths(sparkline, WIDTH, HEIGHT);
  const { zero } = sparkline;
  const zeroLine = sparklinePaths({ points: [zero, zero], zero }, WIDTH, HEIGHT).line;

  return (
    <View className={className}>
      {line !== '' && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}>
          {isShaded ? (
            <Path d={area} fill={palette.chart} fillOpacity={SPARKLINE_FILL_OPACITY} />
          ) : (
            <Path d={zeroLine} stroke={palette.control} vectorEffect="non-scaling-stroke" />
          )}
          <Path
            d={line}
            fill="none"
            stroke={palette.chart}
            strokeWidth={SPARKLINE_STROKE}
            strokeLinecap="round"
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      )}
    </View>
  );
}
