import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useEffect, useState } from 'react';

import { ScreenGuard } from '@/features/privacy/components/ScreenGuard';
import { useLockStore, useStores } from '@/stores/hooks';

import { TabBar, TABS } from '../components/TabBar';

export function TabsLayout(): ReactElement {
  const { sessionStore } = useStores();
  const isLocked = useLockStore((state) => state.isLocked);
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
      screenLayout={({ route, children }) => (
        <ScreenGuard route={route}>{children}</ScreenGuard>
      )}
      tabBar={(tabBarProps) => !isLocked && <TabBar {...tabBarProps} />}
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
