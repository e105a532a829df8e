import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { CARD_SHADOW } from '@/lib/theme/tokens';

import { cn } from './class-names';

interface CardProps extends ViewProps {
  variant?: 'plain' | 'hero';
}

/** Has no padding, so that dividers and rows can run from edge to edge. */
export function Card({
  variant = 'plain',
  className,
  style,
  children,
  ...rest
}: CardProps): ReactElement {
  const { card, sheen } = usePalette();

  return (
    <View
      {...rest}
      className={cn('overflow-hidden rounded-card border border-border bg-card', className)}
      style={[{ boxShadow: CARD_SHADOW }, style]}>
      {variant === 'hero' && (
        <LinearGradient
          colors={[sheen, card]}
          start={{ x: 1, y: 0 }}
          end={{ x: 0.3, y: 0.8 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
