import { Children, type ReactNode } from 'react';

import { Text, type TextProps } from './Text';

/** For a prop that takes words or elements: styles the words, and leaves elements as they are. */
export function TextSlot({ children, ...style }: TextProps): ReactNode {
  const parts = Children.toArray(children).filter((part) => part !== '');
  if (parts.length === 0) return null;
  const hasWords = parts.some((part) => typeof part !== 'object');
  return hasWords ? <Text {...style}>{children}</Text> : children;
}
