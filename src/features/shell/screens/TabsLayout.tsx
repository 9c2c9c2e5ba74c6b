import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useEffect, useState } from 'react';

import { useStores } from '@/stores/hooks';

import { TabBar, TABS } from '../components/TabBar';

export function TabsLayout(): ReactElement {
  const { sessionStore } = useStores();
  const [resumedNearbyParams] = useState(sessionStore.getState().nearbyParams);

  // Returns to the tab where a change of language restarted the app.
  useEffect(() => {
    const { resumePath } = sessionStore.getState();
    if (resumePath !== null) {
      router.navigate(resumePath);
      sessionStore.setState({ resumePath: null });
    }
  }, [sessionStore]);

  return (
    <Tabs
      backBehavior="firstRoute"
      screenOptions={{ headerShown: false }}
      screenListeners={{
        state: ({ data }) => {
          const nearbyRoute = data.state.routes.find(
            ({ name }) => name === 'nearby',
          );
          sessionStore.setState({ nearbyParams: { ...nearbyRoute?.params } });
        },
      }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          initialParams={
            routeName === 'nearby' ? resumedNearbyParams : undefined
          }
        />
      ))}
    </Tabs>
  );
}
