// Reanimated's timings obey the system's "reduce motion" setting by jumping to their end.
import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { EASE_OUT, ENTRANCES, GLIDE_MS, TURN_MS } from '@/lib/theme/motion';

import type { EnterProps, GlideProps, SpinProps } from './motion-props';

const easing = Easing.bezier(...EASE_OUT);

export function Enter({ entrance, extraMs = 0, style, children }: EnterProps): ReactElement {
  const { opacity, offsetY, scale, durationMs } = ENTRANCES[entrance];
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs + extraMs, easing }));
  }, [progress, durationMs, extraMs]);

  const pose = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [opacity, 1]),
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [offsetY, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [scale, 1]) },
    ],
  }));

  return <Animated.View style={[style, pose]}>{children}</Animated.View>;
}

export function Spin({ children }: SpinProps): ReactElement {
  const degrees = useSharedValue(0);

  useEffect(() => {
    degrees.set(withRepeat(withTiming(360, { duration: TURN_MS, easing: Easing.linear }), -1));
  }, [degrees]);

  const pose = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  return <Animated.View style={pose}>{children}</Animated.View>;
}

export function Glide({ index, count, children }: GlideProps): ReactElement {
  const slot = useSharedValue(index);

  useEffect(() => {
    slot.set(withTiming(index, { duration: GLIDE_MS, easing }));
  }, [slot, index]);

  const pose = useAnimatedStyle(() => ({ left: `${(slot.get() * 100) / count}%` }));

  return (
    <Animated.View
      style={[{ position: 'absolute', top: 0, bottom: 0, width: `${100 / count}%` }, pose]}>
      {children}
    </Animated.View>
  );
}
