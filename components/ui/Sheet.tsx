import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ScrollView, type ViewStyle } from 'react-native';

import { useLayoutMode } from '@/hooks/useLayoutMode';
import { overlaySpan, paddingAround } from '@/lib/theme/geometry';

import { cn } from './class-names';
import { IconButton } from './IconButton';
import { Enter } from './motion';
import { Coverable } from './overlay/Coverable';
import { DialogPanel } from './overlay/DialogPanel';
import { useIsDialogOpen } from './overlay/open-dialogs';
import { Scrim } from './overlay/Scrim';
import { useDismissKey } from './overlay/useDismissKey';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';
import { useDocumentTitle } from './useDocumentTitle';

const BOUNDS: ViewStyle = { width: '100%', maxWidth: 520, maxHeight: '90%' };

interface SheetProps {
  title: string;
  onClose: () => void;
  onBack?: () => void;
  children: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False for content with a list of its own. The sheet then keeps its full height. */
  scroll?: boolean;
  testID?: string;
}

/** The whole of a route that is presented with `SHEET_ROUTE`. */
export function Sheet({
  title,
  onClose,
  onBack,
  children,
  footer,
  scroll = true,
  testID,
}: SheetProps): ReactElement {
  const mode = useLayoutMode();
  const inFront = useIsFocused();
  const isDialogOpen = useIsDialogOpen();
  useDismissKey(inFront && !isDialogOpen, onClose);
  useDocumentTitle(title, inFront);

  // A new title is a new step, which is read from its top.
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [title]);

  const floats = mode.twoColumns;
  const { top, bottom } = mode.insets;

  return (
    <Coverable covered={!inFront} className="flex-1">
      {/* The keyboard covers the home bar, so the room left for that is taken back. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} className="flex-1">
        <View
          className={cn('flex-1 items-center', floats ? 'justify-center' : 'justify-end')}
          style={{
            ...paddingAround(overlaySpan(mode), mode.width),
            paddingTop: top,
            paddingBottom: floats ? bottom : 0,
          }}>
          <Scrim onPress={onClose} />
          <Enter
            entrance={floats ? 'pop' : 'slide'}
            style={scroll ? BOUNDS : { ...BOUNDS, height: '90%' }}>
            <DialogPanel
              role="dialog"
              label={title}
              onDismiss={onClose}
              testID={testID}
              className={cn('grow', !floats && 'rounded-b-none border-x-0 border-b-0')}>
              <View className="flex-row items-center gap-3 px-5 pb-2 pt-5">
                {onBack && (
                  <IconButton variant="filled" glyph={ChevronLeft} label="Back" onPress={onBack} />
                )}
                <Text level={1} variant="figure" className="min-w-0 flex-1" numberOfLines={2}>
                  {title}
                </Text>
                <IconButton variant="filled" glyph={X} label="Close" onPress={onClose} />
              </View>
              {scroll ? (
                <ScrollArea ref={scroller} contentContainerClassName="gap-4 px-5 pb-5 pt-2">
                  {children}
                </ScrollArea>
              ) : (
                <View className="flex-1 gap-4 px-5 pt-2">{children}</View>
              )}
              {footer ? (
                <View className="gap-2 border-t border-divider px-5 py-4">{footer}</View>
              ) : null}
              <View style={{ height: floats ? 0 : bottom }} />
            </DialogPanel>
          </Enter>
        </View>
      </KeyboardAvoidingView>
    </Coverable>
  );
}
