import { createStores } from '@/stores/createStores';
import { FIX_TIMEOUT_MS } from '@/stores/deviceLocationActions';
import { restoreSession } from '@/stores/launch';
import {
  createPopulatedStores,
  createTestStores,
} from '@test/createTestStores';
import { BOSTON, createZipLocation } from '@test/fakes/fakeLocation';

jest.useFakeTimers();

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

    expect(locationStore.getState().currentLocation).toMatchObject(BOSTON);
    expect(keyValueStorage.getStoredText()).not.toMatch(/42\.35|Boston/);
  });

  it('is requested again at launch when GPS was the last choice', async () => {
    const { adapters, locationStore, locationProvider } =
      await createPopulatedStores();
    await locationStore.getState().selectDeviceLocation();
    locationProvider.position = BOSTON;

    const restartedStores = await createTestStores(adapters);

    expect(restartedStores.locationStore.getState()).toMatchObject({
      currentLocation: BOSTON,
      status: { kind: 'gps_located' },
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
    [9_999, 'located'],
    [10_001, 'no_fix'],
  ])('that takes %d ms reports %s', async (delayMs, expectedResult) => {
    const { locationStore, locationProvider } = await createTestStores();
    locationProvider.position = null;

    const result = locationStore.getState().selectDeviceLocation();
    await jest.advanceTimersByTimeAsync(delayMs);
    locationProvider.resolveFix(BOSTON);

    expect(await result).toBe(expectedResult);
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
        status: { kind: 'switch_failed' },
      });
    },
  );

  it.each([
    [
      'a ZIP code',
      ({ locationStore }) =>
        locationStore.getState().selectLocation(createZipLocation('60601')),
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
