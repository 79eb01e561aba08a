import { Tabs } from 'expo-router/js-tabs';

import { useTheme } from '@/theme';

import { TabBar } from './TabBar';

export function TabsLayout() {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="lists" />
      <Tabs.Screen name="map" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
