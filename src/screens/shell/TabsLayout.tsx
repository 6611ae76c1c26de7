import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';

import { TabBarInsetContext } from '../../components/TabBarInsetContext';
import { CameraLayer } from '../record/CameraLayer';
import { FloatingTabBar } from './FloatingTabBar';

export function TabsLayout() {
  const [tabBarHeight, setTabBarHeight] = useState(96);
  return (
    <TabBarInsetContext value={tabBarHeight}>
      <CameraLayer />
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} onHeightChange={setTabBarHeight} />}
      >
        <Tabs.Screen name="index" options={{ sceneStyle: { backgroundColor: 'transparent' } }} />
        <Tabs.Screen name="library" />
        <Tabs.Screen name="settings" />
      </Tabs>
    </TabBarInsetContext>
  );
}
