import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

function DeleteHint(): ReactElement {
  return (
    <View aria-hidden className="w-24 items-center justify-center gap-1 bg-negative-wash">
      <Icon glyph={Trash2} tone="negative" />
      <Text variant="caption" tone="negative" className="font-medium">
        Delete
      </Text>
    </View>
  );
}

export interface SwipeToDeleteProps {
  /** The row slides back once this turns false. */
  isOpen: boolean;
  onOpen: () => void;
  onDragChange: (isDragging: boolean) => void;
  children: ReactNode;
}

export function SwipeToDelete({
  isOpen,
  onOpen,
  onDragChange,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipe = useRef<SwipeableMethods>(null);
  useEffect(() => {
    const row = swipe.current;
    return isOpen ? () => row?.close() : undefined;
  }, [isOpen]);

  return (
    <Swipeable
      ref={swipe}
      overshootRight={false}
      rightThreshold={48}
      renderRightActions={DeleteHint}
      onSwipeableOpenStartDrag={() => onDragChange(true)}
      onSwipeableWillOpen={onOpen}
      onSwipeableClose={() => onDragChange(false)}>
      {children}
    </Swipeable>
  );
}
