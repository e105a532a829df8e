import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface CaveatProps {
  text: string | null;
}

/** Says, right beside a figure, why it is not the whole truth. */
export function Caveat({ text }: CaveatProps): ReactElement | null {
  if (!text) return null;
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon glyph={TriangleAlert} size={13} tone="warning" strokeWidth={2.4} />
      <Text variant="caption" tone="warning" className="shrink font-medium">
        {text}
      </Text>
    </View>
  );
}
