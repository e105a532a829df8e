// The same motion in CSS, which keeps Reanimated's 780 kB out of the web's first load.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ENTRANCES, type Entrance } from '@/lib/theme/motion';

import type { EnterProps, GlideProps, SpinProps } from './motion-props';

const ENTRANCE_CLASSES: Record<Entrance, string> = {
  fade: 'web:motion-safe:animate-fade',
  rise: 'web:motion-safe:animate-rise',
  pop: 'web:motion-safe:animate-pop',
  slide: 'web:motion-safe:animate-slide',
};

export function Enter({ entrance, extraMs = 0, style, children }: EnterProps): ReactElement {
  const timing: object = { animationDuration: `${ENTRANCES[entrance].durationMs + extraMs}ms` };
  return (
    <View className={ENTRANCE_CLASSES[entrance]} style={{ ...style, ...timing }}>
      {children}
    </View>
  );
}

export function Spin({ children }: SpinProps): ReactElement {
  return <View className="web:motion-safe:animate-spin">{children}</View>;
}

export function Glide({ index, count, children }: GlideProps): ReactElement {
  return (
    <View
      className="absolute inset-y-0 left-0 web:motion-safe:transition-transform web:motion-safe:duration-glide web:motion-safe:ease-glide"
      style={{ width: `${100 / count}%`, transform: [{ translateX: `${index * 100}%` }] }}>
      {children}
    </View>
  );
}
