import { findTowns } from '@/lib/geo/townSearch';
import { resolveTownLocation } from '@/lib/userData/currentLocation';
import {
  createPopulatedStores,
  createTestStores,
} from '@test/createTestStores';
import {
  createFakeZipLookup,
  createZipLocation,
} from '@test/fakes/fakeLocation';

const DEARBORN_HOME = { name: 'Home', zip: null, lat: 42.3, lon: -83.2 };

async function loadLocationState(adapters) {
  const { locationStore } = await createTestStores(adapters);
  return locationStore.getState();
}

it('returns to GPS at launch after a ZIP code was looked up', async () => {
  const { adapters, locationStore } = await createTestStores();
  await locationStore.getState().selectDeviceLocation();

  await locationStore.getState().selectLocation(createZipLocation('48126'));

  expect(await loadLocationState(adapters)).toMatchObject({
    currentLocation: { source: 'gps' },
    savedLocations: [],
  });
});

it("keeps a saved town's state although the nearest ZIP code is in another", async () => {
  const { adapters, locationStore } = await createTestStores();
  const [hoboken] = findTowns('Hoboken');

  await locationStore.getState().addSavedLocation(resolveTownLocation(hoboken));

  expect(await loadLocationState(adapters)).toMatchObject({
    currentLocation: { name: 'Hoboken, NJ', state: 'NJ', zip: null },
  });
});

it('saves a ZIP code once under one name', async () => {
  const { locationStore } = await createTestStores();
  const { addSavedLocation } = locationStore.getState();
  const location = createZipLocation('60601');

  await Promise.all([addSavedLocation(location), addSavedLocation(location)]);

  expect(locationStore.getState().savedLocations).toHaveLength(1);
});

it("keeps a saved ZIP code's coordinates when the ZIP table changes", async () => {
  const { adapters, zipLookup } = await createPopulatedStores();
  const changedRecord = { ...zipLookup.findByZip('60601'), lat: 42, lon: -88 };

  const { currentLocation } = await loadLocationState({
    ...adapters,
    zipLookup: createFakeZipLookup([changedRecord]),
  });

  expect(currentLocation).toMatchObject({ lat: 41.88, lon: -87.63 });
});

it('keeps a later ZIP code in memory only', async () => {
  const { adapters, locationStore } = await createPopulatedStores();

  await locationStore.getState().selectLocation(createZipLocation('48126'));

  expect(locationStore.getState().currentLocation).toMatchObject({
    source: 'zip',
    name: 'Dearborn, MI',
  });
  expect(await loadLocationState(adapters)).toMatchObject({
    currentLocation: { zip: '60601' },
    savedLocations: [{ zip: '60601' }],
  });
});

it('selects and activates the saved location that has the entered ZIP code', async () => {
  const { locationStore } = await createPopulatedStores();
  const [{ id }] = locationStore.getState().savedLocations;
  await locationStore.getState().addSavedLocation(DEARBORN_HOME);

  await locationStore.getState().selectLocation(createZipLocation('60601'));

  expect(locationStore.getState()).toMatchObject({
    currentLocation: { savedLocationId: id },
    savedLocations: [{ isActive: true }, { isActive: false }],
  });
});

it('prefers the active one of two saved locations with the entered ZIP code', async () => {
  const { locationStore } = await createPopulatedStores();
  const { addSavedLocation, selectLocation } = locationStore.getState();
  const location = createZipLocation('60601');
  await addSavedLocation({ ...location, name: 'Work' });

  await selectLocation(location);

  expect(locationStore.getState().currentLocation.name).toBe('Work');
});

it('selects an added location and takes its state from the nearest ZIP code', async () => {
  const { locationStore } = await createPopulatedStores();

  await locationStore.getState().addSavedLocation(DEARBORN_HOME);

  expect(locationStore.getState()).toMatchObject({
    currentLocation: { ...DEARBORN_HOME, state: 'MI' },
    savedLocations: [{ isActive: false }, { isActive: true }],
  });
});

it('restores a saved location that was selected after GPS', async () => {
  const { adapters, locationStore } = await createPopulatedStores();
  const [{ id }] = locationStore.getState().savedLocations;
  await locationStore.getState().selectDeviceLocation();

  await locationStore.getState().selectSavedLocation(id);

  expect(await loadLocationState(adapters)).toMatchObject({
    currentLocation: { savedLocationId: id },
  });
});

it('renames the current location with its saved location', async () => {
  const { locationStore } = await createPopulatedStores();
  const [{ id }] = locationStore.getState().savedLocations;

  await locationStore.getState().renameSavedLocation(id, 'Work');

  expect(locationStore.getState().currentLocation.name).toBe('Work');
});

it('goes to no location when the active one is deleted', async () => {
  const { locationStore } = await createPopulatedStores();
  await locationStore.getState().addSavedLocation(DEARBORN_HOME);
  const [, { id }] = locationStore.getState().savedLocations;

  await locationStore.getState().deleteSavedLocation(id);

  expect(locationStore.getState()).toMatchObject({
    currentLocation: null,
    savedLocations: [{ isActive: false }],
  });
});

it('selects the active location again when its deletion is undone', async () => {
  const { locationStore } = await createPopulatedStores();
  const { currentLocation, savedLocations } = locationStore.getState();
  await locationStore.getState().deleteSavedLocation(savedLocations[0].id);

  await locationStore.getState().restoreSavedLocation(savedLocations[0]);

  expect(locationStore.getState()).toMatchObject({
    currentLocation,
    savedLocations,
  });
});

it('keeps the choice of no location through a restart', async () => {
  const { adapters, locationStore } = await createPopulatedStores();

  await locationStore.getState().clearCurrentLocation();

  expect(await loadLocationState(adapters)).toMatchObject({
    currentLocation: null,
    savedLocations: [{ zip: '60601' }],
  });
});

it('starts each launch at the default radius', async () => {
  const { adapters, locationStore, settingsStore } = await createTestStores();
  await settingsStore.getState().updateSettings({ radiusMiles: 10 });

  locationStore.getState().setRadius(100);

  expect(locationStore.getState().radiusMiles).toBe(100);
  expect(await loadLocationState(adapters)).toMatchObject({ radiusMiles: 10 });
});
