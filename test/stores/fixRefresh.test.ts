import {
  createPopulatedStores,
  createTestStores,
  returnToForeground,
} from '@test/createTestStores';
import { BOSTON, createZipLocation } from '@test/fakes/fakeLocation';

jest.useFakeTimers();

describe('on return to the foreground after a failed fix at launch', () => {
  async function launchWithFailedFix(providerState) {
    const { adapters, locationStore, locationProvider } =
      await createTestStores();
    await locationStore.getState().selectDeviceLocation();
    Object.assign(locationProvider, providerState);
    return createTestStores(adapters);
  }

  it.each([{ areServicesEnabled: false }, { permission: 'denied' }])(
    'requests a fix once the user has corrected %j',
    async (providerState) => {
      const { adapters, locationStore, locationProvider } =
        await launchWithFailedFix(providerState);
      locationProvider.areServicesEnabled = true;
      locationProvider.permission = 'precise';

      await returnToForeground(adapters);

      expect(locationStore.getState()).toMatchObject({
        currentLocation: { source: 'gps' },
        status: { kind: 'gps_located' },
      });
    },
  );

  it('does not prompt', async () => {
    const { adapters, locationProvider } = await launchWithFailedFix({
      permission: 'undetermined',
    });

    await returnToForeground(adapters);

    expect(locationProvider.promptCount).toBe(1);
  });

  it('keeps a ZIP code that the user has entered since', async () => {
    const { adapters, locationStore, locationProvider } =
      await launchWithFailedFix({ areServicesEnabled: false });
    await locationStore.getState().selectLocation(createZipLocation('48126'));
    locationProvider.areServicesEnabled = true;

    await returnToForeground(adapters);

    expect(locationStore.getState().currentLocation.zip).toBe('48126');
  });
});

describe('on return to the foreground after a fix', () => {
  /** Gets a fix in Chicago, then moves the device to Boston. */
  async function createStoresWithFix(ageMinutes) {
    const stores = await createPopulatedStores();
    await stores.locationStore.getState().selectDeviceLocation();
    stores.locationProvider.position = BOSTON;
    advanceClock(ageMinutes);
    return stores;
  }

  function advanceClock(minutes) {
    jest.setSystemTime(Date.now() + minutes * 60_000);
  }

  it.each([
    [14, 'Chicago, IL'],
    [16, 'Boston, MA'],
    [-60, 'Boston, MA'],
  ])('that is %d minutes old, uses %s', async (ageMinutes, expectedName) => {
    const stores = await createStoresWithFix(ageMinutes);

    await returnToForeground(stores);

    expect(stores.locationStore.getState().currentLocation.name).toBe(
      expectedName,
    );
  });

  it('does not prompt when a one-time grant has expired', async () => {
    const stores = await createStoresWithFix(16);
    stores.locationProvider.permission = 'undetermined';

    await returnToForeground(stores);

    expect(stores.locationProvider.promptCount).toBe(1);
    expect(stores.locationStore.getState().status.failure).toBe(
      'permission_denied',
    );
  });

  it('keeps a ZIP code that the user has entered since', async () => {
    const stores = await createStoresWithFix(16);
    const { locationStore } = stores;
    await locationStore.getState().selectLocation(createZipLocation('48126'));

    await returnToForeground(stores);

    expect(locationStore.getState().currentLocation.zip).toBe('48126');
  });

  it('does not supersede a fix that the user has requested', async () => {
    const stores = await createStoresWithFix(16);
    const result = stores.locationStore.getState().selectDeviceLocation();

    await returnToForeground(stores);

    expect(await result).toBe('located');
  });

  it('returns to GPS after a refresh fell back to the saved location', async () => {
    const stores = await createStoresWithFix(16);
    stores.locationProvider.position = null;
    await returnToForeground(stores);
    stores.locationProvider.position = BOSTON;
    advanceClock(16);

    await returnToForeground(stores);

    expect(stores.locationStore.getState().currentLocation).toMatchObject(
      BOSTON,
    );
  });
});

it('drops the failure of a tap on return to the foreground', async () => {
  const stores = await createPopulatedStores();
  stores.locationProvider.areServicesEnabled = false;
  await stores.locationStore.getState().selectDeviceLocation();
  stores.locationProvider.areServicesEnabled = true;

  await returnToForeground(stores);

  expect(stores.locationStore.getState().status.kind).toBe('manual');
});
