import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { cn } from '../class-names';
import { FittedText } from '../FittedText';
import { Text } from '../Text';

// Classes, because fitting a line on the web starts by clearing its inline size.
const SIZES = {
  9: 'text-[9px]',
  11: 'text-[11px]',
  12: 'text-[12px]',
  13: 'text-[13px]',
  14: 'text-[14px]',
  16: 'text-[16px]',
  20: 'text-[20px]',
  22: 'text-[22px] tracking-tight',
  28: 'text-[28px] tracking-tight',
  34: 'text-[34px] tracking-tight',
} as const;

export type GlanceSize = keyof typeof SIZES;

interface GlanceTextProps {
  size: GlanceSize;
  color: string;
  weight?: TextStyle['fontWeight'];
  align?: TextStyle['textAlign'];
  /** Otherwise it keeps to one line, and shrinks to fit. */
  wraps?: boolean;
  children: string;
  testID?: string;
}

/** Text in a picture of another screen, which neither the theme nor the text size changes. */
export function GlanceText({
  size,
  color,
  weight = '400',
  align,
  wraps = false,
  ...rest
}: GlanceTextProps): ReactElement {
  const Kind = wraps ? Text : FittedText;
  return (
    <Kind
      {...rest}
      variant="caption"
      numeric
      naturalLeading
      allowFontScaling={false}
      className={cn('max-w-full shrink', SIZES[size])}
      style={{ color, fontWeight: weight, textAlign: align }}
    />
  );
}
