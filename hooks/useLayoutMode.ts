import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutModeOf, type LayoutMode, type Span } from '@/lib/theme/geometry';

interface SegmentedWindow {
  viewport?: { segments?: readonly { left: number; right: number }[] | null };
}

/** Only browsers report a fold. They announce a change with a resize, which renders again. */
function reportedHinge(): Span | null {
  const [first, second] = (globalThis as SegmentedWindow).viewport?.segments ?? [];
  if (!first || !second || second.left < first.right) return null;
  return { from: first.right, to: second.left };
}

export function useLayoutMode(): LayoutMode {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return layoutModeOf({ width, insets, hinge: reportedHinge() });
}
