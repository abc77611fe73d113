import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { RecordingBar } from '../recorder/RecordingBar';
import { SosBar } from '../share/ShareBar';
import { TabBar, TABS } from './TabBar';

export function TabLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <SosBar />
          <RecordingBar />
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
