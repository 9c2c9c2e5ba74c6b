import { addEventListener, configure } from '@react-native-community/netinfo';

import { networkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it('disables the reachability probe on import', () => {
  const [configuration] = configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, false],
  [null, false],
  [false, true],
])('reports isConnected %s as isOffline %s', (isConnected, expected) => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);
  const [handleChange] = addEventListener.mock.lastCall;

  handleChange({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});
