import { BlurView } from 'expo-blur';
import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { cn } from '@/components/ui/class-names';
import { Coverable } from '@/components/ui/overlay/Coverable';
import { useLayoutMode } from '@/hooks/useLayoutMode';
import { usePalette } from '@/hooks/usePalette';
import { RAIL_WIDTH, TAB_BAR_HEIGHT, type LayoutMode } from '@/lib/theme/geometry';

import { TabButton } from './TabButton';

export interface TabItem {
  /** The route's name. */
  name: string;
  label: string;
  glyph: LucideIcon;
  testID: string;
}

function placement({ rail, railSide, insets }: LayoutMode): ViewStyle {
  const { top, right, bottom, left } = insets;
  if (!rail) {
    const padding = { paddingLeft: left, paddingRight: right, paddingBottom: bottom };
    return { left: 0, right: 0, bottom: 0, height: TAB_BAR_HEIGHT + bottom, ...padding };
  }
  const column = { top: 0, bottom: 0, paddingTop: top, paddingBottom: bottom };
  return railSide === 'left'
    ? { ...column, left: 0, width: RAIL_WIDTH + left, paddingLeft: left, borderRightWidth: 1 }
    : { ...column, right: 0, width: RAIL_WIDTH + right, paddingRight: right, borderLeftWidth: 1 };
}

interface TabBarProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  items: readonly TabItem[];
}

/** A bar or a rail. Either lies over the screens, so changing between them remounts nothing. */
export function TabBar({ items, state, navigation }: TabBarProps): ReactElement {
  const mode = useLayoutMode();
  const { scheme } = usePalette();
  const inFront = useIsFocused();
  // Nothing scrolls under a rail, and Android would have to redraw the screen to blur it.
  const isBlurred = !mode.rail && Platform.OS !== 'android';
  const current = state.routes[state.index]?.name;

  function open(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== current && !event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <Coverable
      covered={!inFront}
      role="navigation"
      className={cn('absolute border-border', !mode.rail && 'border-t')}
      style={placement(mode)}>
      {isBlurred && <BlurView intensity={100} tint={scheme} style={StyleSheet.absoluteFill} />}
      <View
        className={cn(
          'absolute inset-0',
          isBlurred ? 'bg-card/80 dark:bg-page/80' : 'bg-card dark:bg-page'
        )}
      />
      <View role="tablist" className={cn('flex-1', mode.rail ? 'gap-2 pt-3' : 'flex-row px-2')}>
        {items.map(({ name, ...item }) => (
          <TabButton
            key={name}
            {...item}
            selected={name === current}
            onPress={() => open(name)}
            className={mode.rail ? 'h-16' : 'flex-1'}
          />
        ))}
      </View>
    </Coverable>
  );
}
