import { useColorScheme } from 'react-native';

import { PALETTES, TINTS, type Palette, type Scheme, type Tint } from '@/lib/theme/tokens';

export interface ActivePalette extends Palette {
  scheme: Scheme;
  tints: Record<Tint, string>;
}

const LIGHT: ActivePalette = { ...PALETTES.light, scheme: 'light', tints: TINTS.light };
const DARK: ActivePalette = { ...PALETTES.dark, scheme: 'dark', tints: TINTS.dark };

/** The system theme's colours, for whatever takes a colour rather than a class name. */
export function usePalette(): ActivePalette {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
