import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppLifecycle } from '@/adapters/appLifecycle';

// expo-splash-screen requires this call at module scope, before the first render.
void SplashScreen.preventAutoHideAsync();

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(
        status === 'active' || status === 'inactive' ? status : 'background',
      ),
    );
    return () => subscription.remove();
  },
  hideSplashScreen: () => SplashScreen.hide(),
  restartApp: () => reloadAppAsync(),
};
