import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from './FittedText';
import { Text } from './Text';

interface FactRowProps {
  name: string;
  value: string;
  isStrong?: boolean;
  /** A remark below the pair. */
  children?: ReactNode;
  testID?: string;
}

/** A name and its value, on one line while both fit. */
export function FactRow({
  name,
  value,
  isStrong = false,
  children,
  testID,
}: FactRowProps): ReactElement {
  return (
    <View className="gap-1 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Text
          tone={isStrong ? 'default' : 'muted'}
          className={isStrong ? 'font-medium' : undefined}>
          {name}
        </Text>
        <FittedText
          variant={isStrong ? 'strong' : 'body'}
          numeric
          className="max-w-full"
          testID={testID}>
          {value}
        </FittedText>
      </View>
      {children}
    </View>
  );
}
