import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { withOpacity } from '@/lib/theme/color';
import { PALETTES } from '@/lib/theme/tokens';

const { thumb: METAL, page: GLASS } = PALETTES.dark;

const STRAP = { width: 132, height: 30 };

interface WatchCaseProps {
  children: ReactNode;
}

/** A drawn watch, with straps that fade into the page. */
export function WatchCase({ children }: WatchCaseProps): ReactElement {
  const { muted } = usePalette();
  const [far, near] = [withOpacity(muted, 0), withOpacity(muted, 0.4)];

  return (
    <View className="items-center">
      <LinearGradient colors={[far, near]} style={STRAP} />
      <View>
        <View
          className="absolute -right-2 top-16 h-10 w-4 rounded-md"
          style={{ backgroundColor: METAL }}
        />
        <View
          className="absolute -right-[3px] top-32 h-16 w-2 rounded-sm"
          style={{ backgroundColor: METAL }}
        />
        <View
          className="min-h-[272px] w-[228px] rounded-[58px] border-[5px] px-6 py-5"
          style={{ backgroundColor: GLASS, borderColor: METAL }}>
          {children}
        </View>
      </View>
      <LinearGradient colors={[near, far]} style={STRAP} />
    </View>
  );
}
