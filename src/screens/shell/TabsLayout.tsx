import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBarInsetContext } from '../../components/TabBarInsetContext';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { SurfaceContext } from '../../theme/useColors';
import { CameraLayer } from '../record/CameraLayer';

import { FloatingTabBar, RECORD_TAB_NAME } from './FloatingTabBar';

export function TabsLayout() {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, 8);
  const isVideoMode = useRecorderSession().mode === 'video';
  const [tabsHeight, setTabsHeight] = useState(70);
  const [recordingBarHeight, setRecordingBarHeight] = useState(0);

  return (
    <>
      {isVideoMode && <CameraLayer />}
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <TabBarInsetContext
            value={
              bottomOffset + tabsHeight + (route.name === RECORD_TAB_NAME ? 0 : recordingBarHeight)
            }
          >
            {children}
          </TabBarInsetContext>
        )}
        tabBar={(props) => (
          <SurfaceContext value={isVideoMode && props.state.index === 0 ? 'video' : 'screen'}>
            <FloatingTabBar
              {...props}
              bottomOffset={bottomOffset}
              onTabsHeightChange={setTabsHeight}
              onRecordingBarHeightChange={setRecordingBarHeight}
            />
          </SurfaceContext>
        )}
      >
        <Tabs.Screen
          name={RECORD_TAB_NAME}
          options={{ sceneStyle: { backgroundColor: 'transparent' } }}
        />
        <Tabs.Screen name="library" />
        <Tabs.Screen name="settings" />
      </Tabs>
    </>
  );
}
