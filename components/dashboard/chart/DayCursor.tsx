import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glide } from '@/components/ui/motion';

import { DAY_COUNT, PLOT_HEIGHT } from './chart-size';

const DOT = 12;

interface DayCursorProps {
  index: number;
  /** Undefined for a day that is not known. */
  level: number | undefined;
}

export function DayCursor({ index, level }: DayCursorProps): ReactElement {
  return (
    <Glide index={index} count={DAY_COUNT}>
      <View className="flex-1 items-center">
        <View className="w-px flex-1 bg-muted/60" />
        {level !== undefined && (
          <View
            className="absolute rounded-full border-2 border-card bg-chart"
            style={{ width: DOT, height: DOT, top: (1 - level) * PLOT_HEIGHT - DOT / 2 }}
            testID="chart-dot"
          />
        )}
      </View>
    </Glide>
  );
}
