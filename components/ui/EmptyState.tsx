import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps {
  glyph: LucideIcon;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({
  glyph,
  title,
  message,
  children,
  testID,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-80 grow justify-center gap-6 self-center py-8" testID={testID}>
      <View className="self-center rounded-full border border-border bg-card p-4">
        <IconDisc glyph={glyph} size={64} />
      </View>
      <View className="gap-2">
        <Text level={2} variant="figure" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children ? <View className="gap-2">{children}</View> : null}
    </View>
  );
}
