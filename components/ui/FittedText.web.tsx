import { useLayoutEffect, useRef, type ReactElement } from 'react';
import type { Text as NativeText } from 'react-native';

import { cn } from './class-names';
import { Text, type TextProps } from './Text';

// Width is not quite proportional to font size, so one pass can fall short.
const MAX_PASSES = 4;

function shrinkToFit(node: unknown): void {
  if (!(node instanceof HTMLElement)) return;
  node.style.fontSize = '';
  node.style.letterSpacing = '';
  for (let pass = 0; pass < MAX_PASSES && node.scrollWidth > node.clientWidth; pass += 1) {
    const ratio = node.clientWidth / (node.scrollWidth + 1);
    const { fontSize, letterSpacing } = getComputedStyle(node);
    node.style.fontSize = `${Number.parseFloat(fontSize) * ratio}px`;
    node.style.letterSpacing = `${(Number.parseFloat(letterSpacing) || 0) * ratio}px`;
  }
}

/** Browsers ignore `adjustsFontSizeToFit`, so the line is measured before it is painted. */
export function FittedText({ className, onLayout, ...rest }: Omit<TextProps, 'ref'>): ReactElement {
  const line = useRef<NativeText>(null);
  useLayoutEffect(() => shrinkToFit(line.current), [rest.children, rest.variant]);

  return (
    <Text
      {...rest}
      ref={line}
      className={cn('min-w-0 shrink web:text-clip', className)}
      numberOfLines={1}
      onLayout={(event) => {
        shrinkToFit(line.current);
        onLayout?.(event);
      }}
    />
  );
}
