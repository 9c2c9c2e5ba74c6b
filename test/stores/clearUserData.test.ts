import {
  createPopulatedStores,
  createTestStores,
  getUserData,
} from '@test/createTestStores';
import { createFeed, createResource } from '@test/factories/resource';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';

const NO_USER_DATA = { savedResources: [], notes: [], savedLocations: [] };

it.each([false, true])(
  'empties the three lists when isDiskFull is %s',
  async (isDiskFull) => {
    const stores = await createPopulatedStores();
    stores.keyValueStorage.isDiskFull = isDiskFull;

    const isCleared = await stores.clearUserData();

    expect(isCleared).toBe(true);
    expect(getUserData(stores)).toEqual(NO_USER_DATA);
    expect(getUserData(await createTestStores(stores.adapters))).toEqual(
      NO_USER_DATA,
    );
  },
);

it('clears the GPS fix, backups and the crash log', async () => {
  const { clearUserData, crashLog, keyValueStorage, locationStore } =
    await createTestStores();
  await locationStore.getState().selectDeviceLocation();
  keyValueStorage.items.set('setAside.notes.uuid-0', 'Court da');
  crashLog.recordError('render_error', new Error('Failed'));

  await clearUserData();

  expect(locationStore.getState().currentLocation).toBeNull();
  expect([...keyValueStorage.items.keys()]).toEqual([]);
  expect(await crashLog.readText()).toBe('');
});

it('resets the spoken language and keeps the other settings', async () => {
  const { adapters, clearUserData, settingsStore } = await createTestStores();
  const keptSettings = {
    language: 'es',
    appearance: 'dark',
    onboardingDone: true,
  };
  await settingsStore
    .getState()
    .updateSettings({ ...keptSettings, spokenLanguageCode: 'mam' });

  await clearUserData();

  const restartedStores = await createTestStores(adapters);
  expect(restartedStores.settingsStore.getState().settings).toMatchObject({
    ...keptSettings,
    spokenLanguageCode: null,
  });
});

it('keeps a downloaded catalog for the next launch', async () => {
  const stores = await createTestStores();
  stores.feedClient.response = createFeed({ version: 6 });
  await stores.catalogStore.getState().syncCatalog();

  const isCleared = await stores.clearUserData();
  const { catalogStore } = await createTestStores(stores.adapters);
  await catalogStore.getState().loadCatalog();

  expect(isCleared).toBe(true);
  expect(catalogStore.getState().meta.version).toBe(6);
});

it('also clears a note whose write is pending', async () => {
  const { adapters, clearUserData, savedStore } = await createTestStores();

  await Promise.all([
    savedStore.getState().saveNote(createResource(), 'Court date'),
    clearUserData(),
  ]);

  expect(getUserData(await createTestStores(adapters))).toEqual(NO_USER_DATA);
});

it('also clears a saved resource whose Undo is pending', async () => {
  const stores = await createPopulatedStores();
  const { savedResources, restoreSavedResource, unsaveResource } =
    stores.savedStore.getState();
  await unsaveResource(savedResources[0].resourceId);

  await Promise.all([
    restoreSavedResource(savedResources[0]),
    stores.clearUserData(),
  ]);

  expect(getUserData(await createTestStores(stores.adapters))).toEqual(
    NO_USER_DATA,
  );
});

it.each([
  ['a newer format', '{"formatVersion":2,"data":"Court date"}'],
  ['corrupt text', '{"formatVersion":1,"data":"Court da'],
])('leaves no copy of values in %s', async (_description, text) => {
  const adapters = createFakeAdapters();
  for (const key of ['savedResources', 'notes', 'locations', 'settings']) {
    adapters.keyValueStorage.items.set(key, text);
  }
  const { clearUserData, keyValueStorage } = await createTestStores(adapters);

  await clearUserData();

  expect(keyValueStorage.getStoredText()).not.toContain('Court');
});

it('reports a failed deletion, keeps that data visible and deletes the rest', async () => {
  const stores = await createPopulatedStores();
  const { notes } = getUserData(stores);
  stores.keyValueStorage.shouldFail = (_methodName, key) => key === 'notes';

  const isCleared = await stores.clearUserData();

  expect(isCleared).toBe(false);
  expect(getUserData(stores)).toEqual({ ...NO_USER_DATA, notes });
});

it('succeeds on a full disk while a settings change is not stored', async () => {
  const stores = await createPopulatedStores();
  stores.keyValueStorage.isDiskFull = true;
  await stores.settingsStore.getState().updateSettings({ appearance: 'dark' });

  expect(await stores.clearUserData()).toBe(true);
});

describe('with a stored spoken language on a full disk', () => {
  async function createFullDiskStores() {
    const stores = await createTestStores();
    await stores.settingsStore
      .getState()
      .updateSettings({ language: 'es', spokenLanguageCode: 'mam' });
    stores.keyValueStorage.isDiskFull = true;
    return stores;
  }

  it('removes the spoken language from storage', async () => {
    const { clearUserData, keyValueStorage } = await createFullDiskStores();

    expect(await clearUserData()).toBe(true);
    expect(keyValueStorage.getStoredText()).not.toContain('mam');
  });

  it('stores the other settings again with the next write', async () => {
    const { adapters, clearUserData, keyValueStorage, settingsStore } =
      await createFullDiskStores();
    await clearUserData();

    keyValueStorage.isDiskFull = false;
    await settingsStore.getState().updateSettings({ appearance: 'dark' });

    const restartedStores = await createTestStores(adapters);
    expect(restartedStores.settingsStore.getState().settings).toMatchObject({
      language: 'es',
      spokenLanguageCode: null,
    });
  });

  it('fails if the settings cannot be deleted either', async () => {
    const { clearUserData, keyValueStorage } = await createFullDiskStores();
    keyValueStorage.shouldFail = (_methodName, key) => key === 'settings';

    expect(await clearUserData()).toBe(false);
  });
});

it('clears the spoken language of an earlier app language', async () => {
  const { clearUserData, keyValueStorage, settingsStore } =
    await createTestStores();
  await settingsStore.getState().updateSettings({ spokenLanguageCode: 'mam' });
  await settingsStore.getState().changeLanguage('es');

  await clearUserData();

  expect(keyValueStorage.getStoredText()).not.toContain('mam');
});

it.each(['noteDrafts', 'labelDrafts'])('clears %s', async (listName) => {
  const { clearUserData, keyValueStorage, savedStore } =
    await createTestStores();
  await savedStore.getState().saveDraft(listName, {
    resourceId: 'clinic',
    resourceName: { en: 'Clinic' },
    text: 'Court date',
  });

  await clearUserData();

  expect(keyValueStorage.getStoredText()).not.toContain('Court');
});
