import { findTowns } from '@/lib/geo/townSearch';
import { resolveTownLocation } from '@/lib/userData/currentLocation';
import {
  createPopulatedStores,
  createTestStores,
} from '@test/createTestStores';
import { BOSTON, createZipLocation } from '@test/fakes/fakeLocation';

/** Returns stores with 60601 saved, and with 48126 and 100 miles in memory only. */
async function createStoresWithUnsavedZip() {
  const stores = await createPopulatedStores();
  const { selectLocation, setRadius } = stores.locationStore.getState();
  await selectLocation(createZipLocation('48126'));
  setRadius(100);
  return stores;
}

function switchToArabic({ settingsStore }) {
  return settingsStore.getState().changeLanguage('ar');
}

it('restores an unsaved ZIP code and the radius after a language restart', async () => {
  const stores = await createStoresWithUnsavedZip();

  await switchToArabic(stores);
  const { locationStore } = await createTestStores(stores.adapters);

  expect(locationStore.getState()).toMatchObject({
    currentLocation: { source: 'zip', zip: '48126' },
    radiusMiles: 100,
    savedLocations: [{ zip: '60601' }],
  });
});

it('restores an unsaved ZIP code that was entered after GPS', async () => {
  const stores = await createPopulatedStores();
  const { selectDeviceLocation, selectLocation } =
    stores.locationStore.getState();
  await selectDeviceLocation();
  await selectLocation(createZipLocation('48126'));

  await switchToArabic(stores);
  const { locationStore } = await createTestStores(stores.adapters);

  expect(locationStore.getState().currentLocation.zip).toBe('48126');
});

it('restores an unsaved town after a language restart', async () => {
  const stores = await createPopulatedStores();
  const dallas = resolveTownLocation(findTowns('Dallas')[0]);
  await stores.locationStore.getState().selectLocation(dallas);

  await switchToArabic(stores);
  const { locationStore } = await createTestStores(stores.adapters);

  expect(locationStore.getState().currentLocation).toEqual(dallas);
});

it('stores no GPS fix for a language restart', async () => {
  const stores = await createTestStores();
  stores.locationProvider.position = BOSTON;
  await stores.locationStore.getState().selectDeviceLocation();

  await switchToArabic(stores);

  expect(stores.appLifecycle.restartCount).toBe(1);
  expect(stores.keyValueStorage.getStoredText()).not.toMatch(
    /42\.35|Boston|02108/,
  );
});

it.each([
  ['the next launch', ({ adapters }) => createTestStores(adapters)],
  ['a data reset', ({ clearUserData }) => clearUserData()],
])('is erased by %s, even on a full disk', async (_description, runAction) => {
  const stores = await createStoresWithUnsavedZip();
  await switchToArabic(stores);
  expect(stores.keyValueStorage.getStoredText()).toContain('48126');
  stores.keyValueStorage.isDiskFull = true;

  await runAction(stores);

  expect(stores.keyValueStorage.getStoredText()).not.toMatch(
    /48126|"radiusMiles":100/,
  );
});

it('is erased when the restart fails', async () => {
  const stores = await createStoresWithUnsavedZip();
  const restartApp = jest
    .spyOn(stores.appLifecycle, 'restartApp')
    .mockRejectedValue(new Error('Reload failed'));

  await switchToArabic(stores);

  expect(restartApp).toHaveBeenCalled();
  expect(stores.keyValueStorage.getStoredText()).not.toContain('48126');
});
