import { Tabs } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { TabBar, type TabItem } from '@/components/layout/TabBar';
import { TabScene } from '@/components/layout/TabScene';

const TABS: readonly TabItem[] = [
  { name: 'index', label: 'Dashboard', glyph: ChartLine, testID: 'tab-dashboard' },
  { name: 'sources', label: 'Sources', glyph: Layers, testID: 'tab-sources' },
  { name: 'settings', label: 'Settings', glyph: Settings, testID: 'tab-settings' },
];

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy: true }}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      tabBar={({ state, navigation }) => (
        <TabBar items={TABS} state={state} navigation={navigation} />
      )}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
