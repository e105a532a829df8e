import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Palette } from '@/lib/theme/tokens';

interface HeroGroundProps {
  palette: Palette;
  radius: number;
}

/** `Theme.heroGround` in Swift. It fills its parent. */
export function HeroGround({ palette, radius }: HeroGroundProps): ReactElement {
  return (
    <LinearGradient
      colors={[palette.card, palette.sheen]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
