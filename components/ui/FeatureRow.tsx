import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface FeatureRowProps {
  glyph: LucideIcon;
  title: string;
  text: string;
}

/** One point of an explanation, outside any card. */
export function FeatureRow({ glyph, title, text }: FeatureRowProps): ReactElement {
  return (
    <View className="flex-row gap-4">
      <IconDisc glyph={glyph} size={44} />
      <View className="min-w-0 flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="label" tone="muted" className="font-normal">
          {text}
        </Text>
      </View>
    </View>
  );
}
