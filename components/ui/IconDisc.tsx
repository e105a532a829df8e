import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { withOpacity } from '@/lib/theme/color';
import { WASH_OPACITY, type Tint } from '@/lib/theme/tokens';

import { Icon } from './Icon';

const GLYPH_SHARE = 0.46;

interface IconDiscProps {
  glyph: LucideIcon;
  /** A source's colour. With neither this nor `tone`, the disc is grey. */
  tint?: Tint;
  tone?: 'positive' | 'negative' | 'warning';
  size?: number;
}

export function IconDisc({ glyph, tint, tone, size = 40 }: IconDiscProps): ReactElement {
  const palette = usePalette();
  const color = tint ? palette.tints[tint] : tone && palette[tone];
  const backgroundColor = color ? withOpacity(color, WASH_OPACITY) : palette.control;

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}>
      <Icon glyph={glyph} size={Math.round(size * GLYPH_SHARE)} color={color} />
    </View>
  );
}
