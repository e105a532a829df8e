import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTES } from '@/lib/theme/tokens';

import { cn } from '../class-names';
import { Text } from '../Text';

const { card, border, muted } = PALETTES.dark;

interface DarkTileProps {
  caption: string;
  className?: string;
  children: ReactNode;
}

/** A piece of a watch face or a lock screen, which is dark in either theme. */
export function DarkTile({ caption, className, children }: DarkTileProps): ReactElement {
  return (
    <View
      className={cn('items-center gap-3 rounded-card border px-4 pb-3 pt-5', className)}
      style={{ backgroundColor: card, borderColor: border }}>
      <View className="w-full grow items-center justify-center">{children}</View>
      <Text variant="caption" style={{ color: muted }}>
        {caption}
      </Text>
    </View>
  );
}
