import { createStores } from '@/stores/createStores';
import { restoreSession, subscribeToDevice } from '@/stores/launch';

import { createNationwideResource, createResource } from './factories/resource';
import { createFakeAdapters } from './fakes/createFakeAdapters';
import { createZipLocation } from './fakes/fakeLocation';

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

/** Returns stores with two saved resources, one note and one saved location. */
export async function createPopulatedStores(adapters) {
  const stores = await createTestStores(adapters);
  const { saveResource, saveNote } = stores.savedStore.getState();
  await saveResource(createResource());
  await saveResource(createNationwideResource());
  await saveNote(createResource(), 'Court date on March 3');
  await stores.locationStore
    .getState()
    .addSavedLocation(createZipLocation('60601'));
  return stores;
}

/** Emits the foreground event and runs the work that it starts. Requires fake timers. */
export async function returnToForeground({ appLifecycle }) {
  appLifecycle.setForeground(true);
  await jest.runAllTimersAsync();
}
