import { useNavigationContainerRef } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { Keyboard } from 'react-native';

import { useHideSnackbar } from '@/components/ui/SnackbarProvider';
import { useStores } from '@/stores/hooks';

type ResetBrowsing = (tabName: 'index' | 'settings') => void;

/**
 * Returns a function that replaces every screen with a new instance of one tab.
 * That erases the search, the filters and the way back.
 */
export function useBrowsingReset(): ResetBrowsing {
  const navigation = useNavigationContainerRef();
  const hideSnackbar = useHideSnackbar();
  const { sessionStore } = useStores();

  return (tabName) => {
    Keyboard.dismiss();
    hideSnackbar();
    sessionStore.setState({ nearbyParams: {} });
    navigation.dispatch(
      CommonActions.reset({
        routes: [{ name: '(tabs)', state: { routes: [{ name: tabName }] } }],
      }),
    );
  };
}
