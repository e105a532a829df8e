import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

interface SectionProps {
  title: string;
  text: string;
  /** Beside the title. */
  corner?: ReactNode;
  children: ReactNode;
}

/** Previews under a heading and a line on what they show. */
export function Section({ title, text, corner, children }: SectionProps): ReactElement {
  return (
    <View className="gap-3 pt-2">
      <View className="gap-0.5 px-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text level={2} variant="heading">
            {title}
          </Text>
          {corner}
        </View>
        <Text variant="caption" tone="muted">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
