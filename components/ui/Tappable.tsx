import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { cn } from './class-names';
import { webProps } from './web-props';

interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** The base of every control: a role, a 44-point target, and Enter and Space on a keyboard. */
export function Tappable({
  role = 'button',
  className,
  onPress,
  ...rest
}: TappableProps): ReactElement {
  // react-native-web lets Space press buttons only.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || rest.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      className={cn('min-h-11 min-w-11 web:select-none', className)}
      onPress={() => onPress()}
      {...webProps({ onKeyDown: pressOnSpace })}
      {...rest}
    />
  );
}
