import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeAdapters } from '@test/fakes/createFakeAdapters';

import { AppProvider } from './AppProvider';
import { useSessionStore } from './hooks';

function SessionStatus() {
  const isLoaded = useSessionStore((state) => state.isUserDataLoaded);
  const isOffline = useSessionStore((state) => state.isOffline);
  const networkStatus = isOffline ? 'Offline' : 'Online';
  return <Text>{isLoaded ? networkStatus : 'Loading'}</Text>;
}

function renderProvider() {
  const adapters = createFakeAdapters();
  render(
    <AppProvider adapters={adapters}>
      <SessionStatus />
    </AppProvider>,
  );
  return adapters;
}

it('renders its children before the user data has loaded', async () => {
  renderProvider();

  expect(screen.getByText('Loading')).toBeOnTheScreen();
  expect(await screen.findByText('Online')).toBeOnTheScreen();
});

it('follows the network state', async () => {
  const { networkMonitor } = renderProvider();
  await screen.findByText('Online');

  act(() => networkMonitor.setOffline(true));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it.each(['appLifecycle', 'errorMonitor', 'networkMonitor'])(
  'unsubscribes from %s on unmount',
  async (adapterName) => {
    const adapters = renderProvider();
    await screen.findByText('Online');
    expect(adapters[adapterName].getListenerCount()).toBeGreaterThan(0);

    screen.unmount();

    expect(adapters[adapterName].getListenerCount()).toBe(0);
  },
);
