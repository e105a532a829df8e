import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface TopLayerProps {
  /** Keeps VoiceOver inside the layer. */
  modal: boolean;
  children: ReactNode;
}

/** iOS presents modal routes above the root view, so only a window overlay can cover them. */
export function TopLayer({ modal, children }: TopLayerProps): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={modal}>
      {children}
    </FullWindowOverlay>
  );
}
