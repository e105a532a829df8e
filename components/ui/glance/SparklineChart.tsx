import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Sparkline } from '@/lib/snapshot/snapshot';
import {
  SPARKLINE_FILL_OPACITY,
  SPARKLINE_STROKE,
  sparklinePaths,
} from '@/lib/snapshot/sparkline-path';

interface SparklineChartProps {
  sparkline: Sparkline;
  color: string;
  /** Gives it its size. */
  className: string;
}

export function SparklineChart({ sparkline, color, className }: SparklineChartProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { line, area } = sparklinePaths(sparkline, width, height);

  return (
    <View className={className} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width > 0 && line !== '' && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path d={area} fill={color} fillOpacity={SPARKLINE_FILL_OPACITY} />
          <Path
            d={line}
            fill="none"
            stroke={color}
            strokeWidth={SPARKLINE_STROKE}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
