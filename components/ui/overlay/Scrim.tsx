import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Enter } from '../motion';

interface ScrimProps {
  onPress: () => void;
}

/** Dims what lies behind. It takes no focus: its panel has a button that does the same. */
export function Scrim({ onPress }: ScrimProps): ReactElement {
  return (
    <Enter entrance="fade" style={StyleSheet.absoluteFill}>
      <View
        aria-hidden
        testID="scrim"
        className="flex-1 bg-black/45 dark:bg-black/70"
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onPress()}
      />
    </Enter>
  );
}
