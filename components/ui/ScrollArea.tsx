import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { cn } from './class-names';
import { webProps } from './web-props';

interface ScrollAreaProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Scrolls by keyboard even with no control inside, and lets taps through an open keyboard. */
export function ScrollArea({ className, ...rest }: ScrollAreaProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className={cn('web:focus-visible:-outline-offset-2', className)}
      {...webProps({ tabIndex: 0 })}
      {...rest}
    />
  );
}
