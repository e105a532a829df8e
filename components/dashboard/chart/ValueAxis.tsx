import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Tick } from '@/lib/overview/daily';

import { PLOT_HEIGHT } from './chart-size';

interface TicksProps {
  ticks: readonly Tick[];
}

/** As wide as its widest label, with each label centred on its line. */
export function TickLabels({ ticks }: TicksProps): ReactElement {
  return (
    <View
      aria-hidden
      className="justify-between"
      style={{ height: PLOT_HEIGHT + 16, marginVertical: -8 }}>
      {ticks.map(({ label, level }) => (
        <Text
          key={level}
          variant="caption"
          tone="muted"
          numeric
          allowFontScaling={false}
          className="text-right text-[11px] leading-4">
          {label}
        </Text>
      ))}
    </View>
  );
}

export function TickLines({ ticks }: TicksProps): ReactElement {
  return (
    <>
      {ticks.map(({ level, isZero }) => (
        <View
          key={level}
          className={`absolute inset-x-0 h-px ${isZero ? 'bg-muted/40' : 'bg-divider'}`}
          style={{ top: (1 - level) * PLOT_HEIGHT }}
        />
      ))}
    </>
  );
}
