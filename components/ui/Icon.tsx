import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { usePalette } from '@/hooks/usePalette';

import type { Tone } from './text-style';

const RIGID = { flexShrink: 0 };

interface IconProps {
  glyph: LucideIcon;
  size?: number;
  tone?: Tone;
  /** Takes the place of `tone`. */
  color?: string;
  strokeWidth?: number;
}

/** Decoration: the text or control beside it carries the meaning. */
export function Icon({
  glyph: Glyph,
  size = 20,
  tone = 'default',
  color,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const palette = usePalette();
  const ink = color ?? palette[tone === 'default' ? 'text' : tone];
  return <Glyph aria-hidden size={size} color={ink} strokeWidth={strokeWidth} style={RIGID} />;
}
