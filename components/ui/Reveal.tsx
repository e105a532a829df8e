import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Enter } from './motion';

const STAGGER_MS = 70;

interface RevealProps {
  /** Its place among the cards that arrive together. Later ones settle later. */
  order?: number;
  className?: string;
  children: ReactNode;
}

export function Reveal({ order = 0, className, children }: RevealProps): ReactElement {
  return (
    <View className={className}>
      <Enter entrance="rise" extraMs={order * STAGGER_MS} style={{ flexGrow: 1 }}>
        {children}
      </Enter>
    </View>
  );
}
