import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { TabBar } from '../../src/components/shell/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={({ state }) => <TabBar current={state.index} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="history" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
