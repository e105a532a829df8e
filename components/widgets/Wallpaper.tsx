import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { withOpacity } from '@/lib/theme/color';

interface WallpaperProps {
  children: ReactNode;
}

/** Stands for the home screen behind a widget. */
export function Wallpaper({ children }: WallpaperProps): ReactElement {
  const { chart, muted } = usePalette();
  return (
    <View className="items-center overflow-hidden rounded-[32px] p-3.5">
      <LinearGradient
        colors={[withOpacity(muted, 0.24), withOpacity(chart, 0.24)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
