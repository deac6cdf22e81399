import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TABS, TabBar } from '@/components/shell/TabBar';

export default function TabsRoot(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
