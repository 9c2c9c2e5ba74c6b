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

  it('never prompts after a denial, a data reset and a restart', async () => {
    const { adapters, clearUserData, locationProvider } =
      await createStoresAfterDenial();
    await clearUserData();
    const { locationStore } = await createTestStores(adapters);

    const result = await locationStore.getState().selectDeviceLocation();

    expect(result).toBe('permission_denied');
    expect(locationProvider.promptCount).toBe(1);
  });

  it('prompts from a tap after a denial was reset to "Ask Next Time"', async () => {
    const { locationStore, locationProvider } = await createStoresAfterDenial();
    locationProvider.permission = 'undetermined';
    locationProvider.promptAnswer = 'precise';

    expect(await locationStore.getState().selectDeviceLocation()).toBe(
      'located',
    );
  });

  it('prompts from a tap after a denial and a visit to the system settings', async () => {
    const { locationStore, locationProvider } = await createStoresAfterDenial();
    await locationStore.getState().openSystemSettings();
    locationProvider.promptAnswer = 'precise';

    expect(await locationStore.getState().selectDeviceLocation()).toBe(
      'located',
    );
  });

  it('does not prompt on return from the system settings', async () => {
    const stores = await createStoresAfterDenial();
    await stores.locationStore.getState().openSystemSettings();

    await returnToForeground(stores);

    expect(stores.locationProvider.promptCount).toBe(1);
  });

  it('keeps a denial when the closing prompt returns the app to the foreground', async () => {
    const stores = await createTestStores();
    stores.locationProvider.promptAnswer = 'denied';

    await Promise.all([
      stores.locationStore.getState().selectDeviceLocation(),
      returnToForeground(stores),
    ]);

    expect(stores.locationStore.getState()).toMatchObject({
      permission: 'denied',
      status: { failure: 'permission_denied' },
    });
  });

  it('records no denial when iOS reports one because location is off', async () => {
    const { locationStore, locationProvider } = await createTestStores();
    locationProvider.permission = 'denied';
    locationProvider.areServicesEnabled = false;

    const result = await locationStore.getState().selectDeviceLocation();

    expect(result).toBe('services_off');
    expect(locationStore.getState().permission).toBe('undetermined');
  });

  it('never prompts after a denial that could not be stored', async () => {
    const { keyValueStorage, locationStore, locationProvider } =
      await createTestStores();
    keyValueStorage.isDiskFull = true;
    locationProvider.promptAnswer = 'denied';
    await locationStore.getState().selectDeviceLocation();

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

    expect(locationStore.getState().permission).toBe('precise');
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
