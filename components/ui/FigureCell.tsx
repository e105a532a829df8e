import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from './FittedText';

interface FigureCellProps {
  label: string;
  text: string;
  /** The one dominant figure of a screen. */
  isHero?: boolean;
  /** Sits opposite the label. */
  corner?: ReactNode;
  /** Context for the figure, below it. */
  children?: ReactNode;
  testID?: string;
}

/** Past this, an amount in half a phone's width would shrink too far to read. */
export function needsFullWidth(amount: string): boolean {
  return amount.length > 14;
}

export function FigureCell({
  label,
  text,
  isHero = false,
  corner,
  children,
  testID,
}: FigureCellProps): ReactElement {
  return (
    <View className={isHero ? 'gap-0.5 px-5 pb-4 pt-5' : 'min-w-0 grow gap-0.5 px-5 py-4'}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <FittedText variant="label" tone="muted" className="max-w-full">
          {label}
        </FittedText>
        {corner}
      </View>
      <FittedText variant={isHero ? 'hero' : 'figure'} numeric testID={testID}>
        {text}
      </FittedText>
      {children}
    </View>
  );
}
