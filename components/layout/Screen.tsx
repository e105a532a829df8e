import { useIsFocused, useScrollToTop } from 'expo-router';
import { use, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, RefreshControl, View, type ScrollView } from 'react-native';

import { Coverable } from '@/components/ui/overlay/Coverable';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { useDocumentTitle } from '@/components/ui/useDocumentTitle';
import { useLayoutMode } from '@/hooks/useLayoutMode';
import { usePalette } from '@/hooks/usePalette';
import {
  columnGutter,
  contentSpan,
  PAGE_GUTTER,
  paddingAround,
  TAB_BAR_HEIGHT,
} from '@/lib/theme/geometry';

import { InTabs } from './in-tabs';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Pinned below the content and above the tab bar. */
  footer?: ReactNode;
  onRefresh?: () => void;
  refreshing?: boolean;
  /** Spans both halves of a wide window, for `Columns`. */
  wide?: boolean;
  testID?: string;
}

export function Screen({
  children,
  footer,
  onRefresh,
  refreshing = false,
  wide = false,
  testID,
  ...header
}: ScreenProps): ReactElement {
  const mode = useLayoutMode();
  const palette = usePalette();
  const inTabs = use(InTabs);
  const inFront = useIsFocused();
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  useDocumentTitle(header.title, inFront);

  const content = contentSpan(mode, { inTabs, wide });
  const sides = paddingAround(content, mode.width);
  // A title centred over two columns would lie on the hinge.
  const headerSpan =
    wide && mode.twoColumns ? { ...content, to: columnGutter(mode).from } : content;
  const footerSides = paddingAround(contentSpan(mode, { inTabs, wide: false }), mode.width);
  const clearance = mode.insets.bottom + (inTabs && !mode.rail ? TAB_BAR_HEIGHT : 0);

  // A back button stays in reach; a large title scrolls away to make room.
  const pinsHeader = header.onBack !== undefined;
  const scrollsHeader = !pinsHeader && Boolean(header.title || header.actions);

  const refreshControl =
    onRefresh && Platform.OS !== 'web' ? (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={onRefresh}
        tintColor={palette.muted}
        colors={[palette.text]}
        progressBackgroundColor={palette.raised}
      />
    ) : undefined;

  return (
    <Coverable
      covered={!inFront}
      role="main"
      testID={testID}
      className="flex-1 bg-page"
      style={{ paddingTop: mode.insets.top }}>
      {pinsHeader && (
        <View className="pb-2 pt-3" style={paddingAround(headerSpan, mode.width)}>
          <ScreenHeader {...header} />
        </View>
      )}
      <ScrollArea
        ref={scroller}
        className="flex-1"
        automaticallyAdjustKeyboardInsets
        refreshControl={refreshControl}
        contentContainerStyle={{
          ...sides,
          flexGrow: 1,
          gap: 16,
          paddingTop: pinsHeader ? 8 : 16,
          paddingBottom: PAGE_GUTTER + (footer ? 0 : clearance),
        }}>
        {scrollsHeader && <ScreenHeader {...header} />}
        {children}
      </ScrollArea>
      {footer ? (
        <View
          className={inTabs ? 'gap-2 border-t border-border pt-2' : 'gap-2 pt-2'}
          style={{ ...footerSides, paddingBottom: clearance + (inTabs ? 8 : 16) }}>
          {footer}
        </View>
      ) : null}
    </Coverable>
  );
}
