import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const WITHIN_MILLISECONDS = 500;
const WITHIN_POINTS = 40;

interface SecondTap {
  /** For a view's `onStartShouldSetResponderCapture`. It sees each touch, and takes none. */
  watch(touch: GestureResponderEvent): false;
  /** Whether this press is the second half of a double tap. Ask once for each press. */
  isSecondTap(): boolean;
}

export function useSecondTap(): SecondTap {
  const last = useRef({ at: -Infinity, x: 0, y: 0, isSecond: false });

  return {
    watch({ nativeEvent: { pageX: x, pageY: y } }) {
      const before = last.current;
      const at = performance.now();
      const isNear = Math.hypot(x - before.x, y - before.y) < WITHIN_POINTS;
      last.current = { at, x, y, isSecond: isNear && at - before.at < WITHIN_MILLISECONDS };
      return false;
    },
    isSecondTap() {
      const { isSecond } = last.current;
      // The next press may come from a keyboard, with no touch.
      last.current.isSecond = false;
      return isSecond;
    },
  };
}
