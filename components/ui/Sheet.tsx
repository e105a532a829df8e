import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, View, type ScrollView, type ViewStyle } from 'react-native';

import { useLayoutMode } from '@/hooks/useLayoutMode';
import { overlaySpan, paddingAround } from '@/lib/theme/geometry';
import { ENTRANCES } from '@/lib/theme/motion';

import { cn } from './class-names';
import { IconButton } from './IconButton';
import { Enter } from './motion';
import { Coverable } from './overlay/Coverable';
import { DialogPanel } from './overlay/DialogPanel';
import { useIsDialogOpen } from './overlay/open-dialogs';
import { Scrim } from './overlay/Scrim';
import { useDismissKey } from './overlay/useDismissKey';
import { revealFocusedField } from './reveal-focused-field';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';
import { useDocumentTitle } from './useDocumentTitle';

const BOUNDS: ViewStyle = { width: '100%', maxWidth: 520 };
const CRAMPED_BELOW = 400;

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

  // On its side and with the keyboard up, a phone has no room to pin anything.
  const [isCramped, setIsCramped] = useState(false);
  const bounds: ViewStyle = { ...BOUNDS, maxHeight: isCramped ? '100%' : '90%' };

  // The second tap of a double tap lands on the scrim.
  const hasArrived = useRef(false);
  useEffect(() => {
    const timer = setTimeout(() => (hasArrived.current = true), ENTRANCES.slide.durationMs);
    return () => clearTimeout(timer);
  }, []);

  const header = (
    <View className="flex-row items-center gap-3 px-5 pb-2 pt-5">
      {onBack && <IconButton variant="filled" glyph={ChevronLeft} label="Back" onPress={onBack} />}
      <Text level={1} variant="figure" className="min-w-0 flex-1" numberOfLines={2}>
        {title}
      </Text>
      <IconButton variant="filled" glyph={X} label="Close" onPress={onClose} />
    </View>
  );
  const foot = footer ? (
    <View className="gap-2 border-t border-divider px-5 py-4">{footer}</View>
  ) : null;

  return (
    <Coverable covered={!inFront} className="flex-1">
      {/* The keyboard covers the home bar, so the room left for that is taken back. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} className="flex-1">
        <View
          className={cn('flex-1 items-center', floats ? 'justify-center' : 'justify-end')}
          onLayout={({ nativeEvent }) => setIsCramped(nativeEvent.layout.height < CRAMPED_BELOW)}
          style={{
            ...paddingAround(overlaySpan(mode), mode.width),
            paddingTop: top,
            paddingBottom: floats ? bottom : 0,
          }}>
          <Scrim onPress={() => hasArrived.current && onClose()} />
          <Enter
            entrance={floats ? 'pop' : 'slide'}
            style={scroll ? bounds : { ...bounds, height: '100%' }}>
            <DialogPanel
              role="dialog"
              label={title}
              onDismiss={onClose}
              testID={testID}
              className={cn('grow', !floats && 'rounded-b-none border-x-0 border-b-0')}>
              {!(isCramped && scroll) && header}
              {scroll ? (
                <ScrollArea ref={scroller} onLayout={() => revealFocusedField(scroller.current)}>
                  {isCramped && header}
                  <View className="gap-4 px-5 pb-5 pt-2">{children}</View>
                  {isCramped && foot}
                </ScrollArea>
              ) : (
                <View className="flex-1 gap-4 px-5 pt-2">{children}</View>
              )}
              {!isCramped && foot}
              <View style={{ height: floats ? 0 : bottom }} />
            </DialogPanel>
          </Enter>
        </View>
      </KeyboardAvoidingView>
    </Coverable>
  );
}
