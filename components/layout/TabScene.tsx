import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { InTabs } from './in-tabs';

interface TabSceneProps {
  routeKey: string;
  children: ReactNode;
}

/** On the web the navigator only stacks its tabs, so those behind are hidden here. */
export function TabScene({ routeKey, children }: TabSceneProps): ReactElement {
  const isCurrent = useNavigationState((state) => state.routes[state.index]?.key === routeKey);

  return (
    <InTabs value>
      <View className={isCurrent ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>
    </InTabs>
  );
}
