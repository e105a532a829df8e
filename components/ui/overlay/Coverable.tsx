import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { webProps } from '../web-props';
import { useIsDialogOpen } from './open-dialogs';

interface CoverableProps extends ViewProps {
  covered: boolean;
}

/** Out of reach of keyboard and screen reader while covered. Afterwards, focus returns to it. */
export function Coverable({ covered, ...rest }: CoverableProps): ReactElement {
  const lastFocused = useRef<unknown>(null);
  // Under a dialog the whole app is inert, and could not take focus yet.
  const inReach = !useIsDialogOpen() && !covered;

  useEffect(() => {
    if (Platform.OS !== 'web' || !inReach || document.activeElement !== document.body) return;
    if (lastFocused.current instanceof HTMLElement) {
      lastFocused.current.focus({ preventScroll: true });
    }
  }, [inReach]);

  return (
    <View
      {...rest}
      {...webProps({ inert: covered })}
      aria-hidden={covered}
      // Android would otherwise flatten the view away, and rebuild its children when it is covered.
      collapsable={false}
      onFocus={(event) => {
        lastFocused.current = event.target;
      }}
    />
  );
}
