import { createStores } from '@/stores/createStores';
import { FIX_TIMEOUT_MS } from '@/stores/deviceLocation';
import { restoreSession } from '@/stores/launch';
import {
  createPopulatedStores,
  createTestStores,
} from '@test/createTestStores';

const BOSTON = { lat: 42.3512, lon: -71.0534 };

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

async function createStoresAfterDenial() {
  const stores = await createTestStores();
  stores.locationProvider.promptAnswer = 'denied';
  await stores.locationStore.getState().selectDeviceLocation();
  return stores;
}

describe('permission', () => {
  it('prompts once for a double tap', async () => {
    const { locationStore, locationProvider } = await createTestStores();
    const { selectDeviceLocation } = locationStore.getState();

    const results = await Promise.all([
      selectDeviceLocation(),
      selectDeviceLocation(),
    ]);

    expect(results).toEqual(['superseded', 'located']);
    expect(locationProvider.promptCount).toBe(1);
  });

  it.each(['denied', 'undetermined'])(
    'never prompts after a denial, a data reset and a restart with the status %s',
    async (permission) => {
      const { adapters, clearUserData, locationProvider } =
        await createStoresAfterDenial();
      await clearUserData();
      locationProvider.permission = permission;
      const { locationStore } = await createTestStores(adapters);

      const result = await locationStore.getState().selectDeviceLocation();

      expect(result).toBe('permission_denied');
      expect(locationStore.getState().isPermissionDenied).toBe(true);
      expect(locationProvider.promptCount).toBe(1);
    },
  );

  it('detects a grant from the system settings on return to the foreground', async () => {
    const { appLifecycle, locationStore, locationProvider } =
      await createStoresAfterDenial();
    locationProvider.permission = 'precise';

    appLifecycle.setForeground(true);
    await jest.runAllTimersAsync();

    expect(locationStore.getState()).toMatchObject({
      isPermissionGranted: true,
      isPermissionDenied: false,
    });
  });

  it('uses the saved location, with no prompt, at launch after a one-time grant', async () => {
    const { adapters, locationStore, locationProvider } =
      await createPopulatedStores();
    await locationStore.getState().selectDeviceLocation();
    locationProvider.permission = 'undetermined';

    const restartedStores = await createTestStores(adapters);

    expect(restartedStores.locationStore.getState().currentLocation.zip).toBe(
      '60601',
    );
    expect(locationProvider.promptCount).toBe(1);
  });

  it('prompts from a tap when Android reports an expired one-time grant as denied', async () => {
    const { locationStore, locationProvider } = await createTestStores();
    await locationStore.getState().selectDeviceLocation();
    locationProvider.permission = 'denied';

    expect(await locationStore.getState().selectDeviceLocation()).toBe(
      'located',
    );
  });
});

describe('fix', () => {
  it.each([
    ['precise', false],
    ['approximate', true],
  ])(
    'is accepted with the %s permission',
    async (promptAnswer, isApproximate) => {
      const { locationStore, locationProvider } = await createTestStores();
      locationProvider.promptAnswer = promptAnswer;
      locationProvider.position = BOSTON;

      await locationStore.getState().selectDeviceLocation();

      expect(locationStore.getState().currentLocation).toEqual({
        ...BOSTON,
        source: 'gps',
        name: 'Boston, MA',
        state: 'MA',
        zip: null,
        isApproximate,
      });
    },
  );

  it('is never stored', async () => {
    const { locationStore, locationProvider, keyValueStorage } =
      await createTestStores();
    locationProvider.position = BOSTON;

    await locationStore.getState().selectDeviceLocation();

    expect([...keyValueStorage.items.values()].join()).not.toMatch(
      /42\.35|Boston/,
    );
  });

  it('is taken again at launch when GPS was the last choice', async () => {
    const { adapters, locationStore, locationProvider } =
      await createPopulatedStores();
    await locationStore.getState().selectDeviceLocation();
    locationProvider.position = BOSTON;

    const restartedStores = await createTestStores(adapters);

    expect(restartedStores.locationStore.getState()).toMatchObject({
      currentLocation: BOSTON,
      launchLocateResult: 'located',
    });
  });

  it('at launch is not affected by cancelDeviceSelection', async () => {
    const { adapters, locationStore, locationProvider } =
      await createTestStores();
    await locationStore.getState().selectDeviceLocation();
    locationProvider.position = null;
    const restartedStores = createStores(adapters);
    const launch = restoreSession(restartedStores);
    await jest.advanceTimersByTimeAsync(1000);

    restartedStores.locationStore.getState().cancelDeviceSelection();
    locationProvider.resolveFix(BOSTON);
    await launch;

    expect(restartedStores.locationStore.getState()).toMatchObject({
      currentLocation: BOSTON,
    });
  });

  it.each([
    ['services_off', { areServicesEnabled: false }],
    ['no_fix', { position: new Error('Location is unavailable') }],
  ])('reports %s at once', async (expectedResult, providerState) => {
    const { locationStore, locationProvider } = await createTestStores();
    Object.assign(locationProvider, providerState);

    expect(await locationStore.getState().selectDeviceLocation()).toBe(
      expectedResult,
    );
  });

  it.each([
    ['used_saved_location', createPopulatedStores],
    ['no_fix', createTestStores],
  ])(
    'reports %s at the timeout and is ignored when it arrives',
    async (expectedResult, launchStores) => {
      const { locationStore, locationProvider } = await launchStores();
      const { currentLocation } = locationStore.getState();
      locationProvider.position = null;

      const result = locationStore.getState().selectDeviceLocation();
      await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
      locationProvider.resolveFix(BOSTON);
      await jest.runAllTimersAsync();

      expect(await result).toBe(expectedResult);
      expect(locationStore.getState()).toMatchObject({
        currentLocation,
        isLocating: false,
      });
    },
  );

  it.each([
    [
      'a ZIP code',
      ({ locationStore, zipLookup }) =>
        locationStore.getState().selectZip(zipLookup.findByZip('60601')),
    ],
    ['a data reset', ({ clearUserData }) => clearUserData()],
  ])('is superseded by %s', async (_description, runAction) => {
    const stores = await createTestStores();
    stores.locationProvider.position = null;
    const result = stores.locationStore.getState().selectDeviceLocation();
    await jest.advanceTimersByTimeAsync(1000);

    await runAction(stores);
    stores.locationProvider.resolveFix(BOSTON);

    expect(await result).toBe('superseded');
    expect(stores.locationStore.getState().currentLocation?.source).not.toBe(
      'gps',
    );
  });
});

describe('on return to the foreground after a failed fix at launch', () => {
  async function launchWithFailedFix(providerState) {
    const { adapters, locationStore, locationProvider } =
      await createTestStores();
    await locationStore.getState().selectDeviceLocation();
    Object.assign(locationProvider, providerState);
    return createTestStores(adapters);
  }

  it.each([{ areServicesEnabled: false }, { permission: 'denied' }])(
    'takes a fix once the user has corrected %j',
    async (providerState) => {
      const { appLifecycle, locationStore, locationProvider } =
        await launchWithFailedFix(providerState);
      locationProvider.areServicesEnabled = true;
      locationProvider.permission = 'precise';

      appLifecycle.setForeground(true);
      await jest.runAllTimersAsync();

      expect(locationStore.getState()).toMatchObject({
        currentLocation: { source: 'gps' },
        launchLocateResult: 'located',
      });
    },
  );

  it('does not prompt', async () => {
    const { appLifecycle, locationProvider } = await launchWithFailedFix({
      permission: 'undetermined',
    });

    appLifecycle.setForeground(true);
    await jest.runAllTimersAsync();

    expect(locationProvider.promptCount).toBe(1);
  });

  it('keeps a ZIP code that the user has entered since', async () => {
    const { appLifecycle, locationStore, locationProvider, zipLookup } =
      await launchWithFailedFix({ areServicesEnabled: false });
    await locationStore.getState().selectZip(zipLookup.findByZip('48126'));
    locationProvider.areServicesEnabled = true;

    appLifecycle.setForeground(true);
    await jest.runAllTimersAsync();

    expect(locationStore.getState().currentLocation.zip).toBe('48126');
  });
});

describe('on return to the foreground after a fix', () => {
  /** Takes a fix in Chicago, then moves the device to Boston. */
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

  async function returnToForeground({ appLifecycle }) {
    appLifecycle.setForeground(true);
    await jest.runAllTimersAsync();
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
    expect(stores.locationStore.getState().launchLocateResult).toBe(
      'permission_denied',
    );
  });

  it('keeps a ZIP code that the user has entered since', async () => {
    const stores = await createStoresWithFix(16);
    const { locationStore, zipLookup } = stores;
    await locationStore.getState().selectZip(zipLookup.findByZip('48126'));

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
