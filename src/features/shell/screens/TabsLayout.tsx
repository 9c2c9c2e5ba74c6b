import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useEffect } from 'react';

import { useStores } from '@/stores/hooks';

import { TabBar, TABS } from '../components/TabBar';

export function TabsLayout(): ReactElement {
  const { settingsStore } = useStores();

  // Returns to the tab where a change of language restarted the app.
  useEffect(() => {
    const { settings, updateSettings } = settingsStore.getState();
    if (settings.resumePath !== null) {
      router.navigate(settings.resumePath);
      void updateSettings({ resumePath: null });
    }
  }, [settingsStore]);

  return (
    <Tabs
      backBehavior="firstRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
