import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { AppProvider } from '@/stores/AppProvider';

const routeContext = require.context('./app');

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <AppProvider adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </AppProvider>
  );
}
