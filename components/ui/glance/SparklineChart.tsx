import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Sparkline } from '@/lib/snapshot/snapshot';
import {
  SPARKLINE_FILL_OPACITY,
  SPARKLINE_STROKE,
  sparklinePaths,
} from '@/lib/snapshot/sparkline-path';

// Stretched to the chart's size, so that it needs no measuring.
const WIDTH = 160;
const HEIGHT = 40;

interface SparklineChartProps {
  sparkline: Sparkline;
  color: string;
  /** Gives it its size. */
  className: string;
}

export function SparklineChart({ sparkline, color, className }: SparklineChartProps): ReactElement {
  const { line, area } = sparklinePaths(sparkline, WIDTH, HEIGHT);

  return (
    <View className={className}>
      {line !== '' && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}>
          <Path d={area} fill={color} fillOpacity={SPARKLINE_FILL_OPACITY} />
          <Path
            d={line}
            fill="none"
            stroke={color}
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
