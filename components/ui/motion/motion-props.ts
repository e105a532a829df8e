import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import type { Entrance } from '@/lib/theme/motion';

export interface EnterProps {
  entrance: Entrance;
  /** Added to the entrance's length. Nothing waits to start, so nothing is ever held invisible. */
  extraMs?: number;
  style?: ViewStyle;
  children?: ReactNode;
}

export interface SpinProps {
  children: ReactNode;
}

export interface GlideProps {
  /** Which of `count` equal slots across the parent to cover. */
  index: number;
  count: number;
  children: ReactNode;
}
