import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import type { DayShare } from '@/lib/overview/daily';
import { providerOf } from '@/lib/sources/registry';

interface DaySplitProps {
  shares: readonly DayShare[];
}

export function DaySplit({ shares }: DaySplitProps): ReactElement {
  const { tints } = usePalette();
  return (
    <View className="gap-1.5" testID="chart-split">
      {shares.map(({ id, type, title, text }) => (
        <View key={id} className="flex-row items-center gap-2">
          <View
            className="h-2 w-2 rounded-full"
            style={{ backgroundColor: tints[providerOf(type).tint] }}
          />
          <Text variant="label" tone="muted" numberOfLines={1} className="min-w-0 flex-1">
            {title}
          </Text>
          <FittedText variant="label" numeric className="max-w-[60%]">
            {text}
          </FittedText>
        </View>
      ))}
    </View>
  );
}
