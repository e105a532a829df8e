import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { TextVariant } from '@/lib/theme/type-scale';

import { cn } from './class-names';
import { TABULAR_DIGITS, textClasses, type Tone } from './text-style';
import { webProps } from './web-props';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Gives every digit the same width, so that figures line up. */
  numeric?: boolean;
  /** Makes the text a heading of this rank. A screen's title has rank 1. */
  level?: 1 | 2 | 3;
  /** Leaves the line height to the font. */
  naturalLeading?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  tone = 'default',
  numeric = false,
  level,
  naturalLeading = false,
  className,
  style,
  ...rest
}: TextProps): ReactElement {
  const leading = naturalLeading ? null : variant;
  return (
    <NativeText
      role={level ? 'heading' : undefined}
      {...webProps({ 'aria-level': level })}
      className={cn(textClasses({ variant, leading, tone }), className)}
      style={numeric ? [TABULAR_DIGITS, style] : style}
      {...rest}
    />
  );
}
