import { useNavigationContainerRef } from 'expo-router';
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

    // With a partial state, the unmounting tab navigator writes the previous routes back.
    const stackState = navigation.getRootState().routes[0]?.state;
    navigation.dispatch({
      type: 'RESET',
      payload: {
        ...stackState,
        index: 0,
        routes: [{ name: '(tabs)', state: { routes: [{ name: tabName }] } }],
      },
    });
  };
}
