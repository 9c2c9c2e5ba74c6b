import {
  createPopulatedStores,
  createTestStores,
  returnToForeground,
} from '@test/createTestStores';

jest.useFakeTimers();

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

  it('never prompts after a denial that could not be stored', async () => {
    const { keyValueStorage, locationStore, locationProvider } =
      await createTestStores();
    keyValueStorage.isDiskFull = true;
    locationProvider.promptAnswer = 'denied';
    await locationStore.getState().selectDeviceLocation();
    locationProvider.permission = 'undetermined';

    const result = await locationStore.getState().selectDeviceLocation();

    expect(result).toBe('permission_denied');
    expect(locationProvider.promptCount).toBe(1);
  });

  it('excludes the time spent on the prompt from the fix timeout', async () => {
    const { locationStore, locationProvider } = await createTestStores();
    locationProvider.requestPermission = () =>
      new Promise((resolve) => setTimeout(() => resolve('precise'), 60_000));

    const result = locationStore.getState().selectDeviceLocation();
    await jest.runAllTimersAsync();

    expect(await result).toBe('located');
  });

  it('detects a grant from the system settings on return to the foreground', async () => {
    const { adapters, locationStore, locationProvider } =
      await createStoresAfterDenial();
    locationProvider.permission = 'precise';

    await returnToForeground(adapters);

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
