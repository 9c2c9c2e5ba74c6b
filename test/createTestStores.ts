import { createStores } from '@/stores/createStores';
import { restoreSession, subscribeToDevice } from '@/stores/launch';

import { createFakeAdapters } from './fakes/createFakeAdapters';

/**
 * Runs the launch sequence as `AppProvider` does, without loading the catalog.
 * Pass the returned `adapters` to a second call to simulate a restart.
 */
export async function createTestStores(adapters = createFakeAdapters()) {
  const stores = createStores(adapters);
  subscribeToDevice(adapters, stores);
  await restoreSession(stores);
  return { ...stores, ...adapters, adapters };
}

/** Returns the data that the user has created. */
export function getUserData({ savedStore, locationStore }) {
  const { savedResources, notes } = savedStore.getState();
  const { savedLocations } = locationStore.getState();
  return { savedResources, notes, savedLocations };
}
