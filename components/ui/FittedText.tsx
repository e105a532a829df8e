import type { ReactElement } from 'react';

import { cn } from './class-names';
import { Text, type TextProps } from './Text';

/** One line that shrinks to fit its width, because a cut-off amount is a wrong amount. */
export function FittedText({ className, ...rest }: Omit<TextProps, 'ref'>): ReactElement {
  return (
    <Text
      {...rest}
      className={cn('shrink', className)}
      numberOfLines={1}
      adjustsFontSizeToFit
      // The platform fits the height too, and cannot do so against a fixed line height.
      naturalLeading
    />
  );
}
