import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from './class-names';
import { Icon } from './Icon';
import { STATUS_LOOKS, type StatusTone } from './status-tone';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  glyph?: LucideIcon;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', glyph, testID }: BadgeProps): ReactElement {
  const { ground, ink } = STATUS_LOOKS[tone];

  // The outer row stops a column from stretching the badge, yet leaves its alignment to the parent.
  return (
    <View className="max-w-full flex-row">
      <View className={cn('shrink flex-row items-center gap-1 rounded-lg px-2 py-0.5', ground)}>
        {glyph && <Icon glyph={glyph} size={13} tone={ink} strokeWidth={2.4} />}
        <Text variant="caption" tone={ink} className="shrink font-medium" testID={testID}>
          {label}
        </Text>
      </View>
    </View>
  );
}
