import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/adapters/networkMonitor';

// By default NetInfo polls a Google server on iOS. configure discards existing
// listeners, so it runs once, before any subscription.
configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  // Without polling, isInternetReachable is always false on iOS. A null isConnected means unknown.
  subscribe: (listener) =>
    addEventListener(({ isConnected }) => listener(isConnected === false)),
};
