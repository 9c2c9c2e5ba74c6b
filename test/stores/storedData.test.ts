import { createStores } from '@/stores/createStores';
import { restoreSession } from '@/stores/launch';
import {
  createPopulatedStores,
  createTestStores,
  getUserData,
} from '@test/createTestStores';
import { createResource } from '@test/factories/resource';
import storedDataV1 from '@test/fixtures/storedDataV1.json';

import { createAdaptersWithItems, serializeValues } from './storedDataFixtures';

const [storedNote] = storedDataV1.items.notes.data;
const otherResource = createResource({ id: 'other' });
const TRUNCATED_TEXT = '{"formatVersion":1,"data":[{"text":"Court da';

function getBackupTexts({ keyValueStorage }) {
  return [...keyValueStorage.items]
    .filter(([key]) => key.startsWith('setAside.'))
    .map(([, text]) => text);
}

describe('an unreadable value', () => {
  it.each([TRUNCATED_TEXT, '', 'null', '[]', '{"formatVersion":1,"data":7}'])(
    'is backed up and does not block launch: %j',
    async (text) => {
      const keys = Object.keys(storedDataV1.items);
      const adapters = createAdaptersWithItems(
        Object.fromEntries(keys.map((key) => [key, text])),
      );

      const { sessionStore } = await createTestStores(adapters);

      expect(sessionStore.getState()).toMatchObject({
        isUserDataLoaded: true,
        hasUnreadableData: true,
      });
      expect(getBackupTexts(adapters)).toEqual(keys.map(() => text));
    },
  );

  it('is reported and backed up at one launch only', async () => {
    const adapters = createAdaptersWithItems({ notes: TRUNCATED_TEXT });
    await createTestStores(adapters);

    const { sessionStore } = await createTestStores(adapters);

    expect(sessionStore.getState().hasUnreadableData).toBe(false);
    expect(getBackupTexts(adapters)).toEqual([TRUNCATED_TEXT]);
  });

  it('still yields its readable items', async () => {
    const notes = JSON.stringify({
      formatVersion: 1,
      data: [{ text: 7 }, storedNote],
    });
    const adapters = createAdaptersWithItems({ notes });

    const { savedStore } = await createTestStores(adapters);

    expect(savedStore.getState().notes).toEqual([storedNote]);
    expect(getBackupTexts(adapters)).toEqual([notes]);
  });

  it('still yields its readable settings', async () => {
    const settings = JSON.stringify({
      formatVersion: 1,
      data: { language: 'ar', radiusMiles: 7 },
    });

    const { settingsStore } = await createTestStores(
      createAdaptersWithItems({ settings }),
    );

    expect(settingsStore.getState().settings).toMatchObject({
      language: 'ar',
      radiusMiles: 25,
    });
  });

  it('is not overwritten while it cannot be backed up', async () => {
    const adapters = createAdaptersWithItems({ notes: TRUNCATED_TEXT });
    adapters.keyValueStorage.shouldFail = (_methodName, key) =>
      key.startsWith('setAside.');
    const { savedStore, keyValueStorage } = await createTestStores(adapters);

    const isStored = await savedStore.getState().saveNote(otherResource, 'New');

    expect(isStored).toBe(false);
    expect(keyValueStorage.items.get('notes')).toBe(TRUNCATED_TEXT);
  });
});

describe('a failed read', () => {
  async function createStoresWithFailingReads() {
    const { adapters, keyValueStorage } = await createPopulatedStores();
    keyValueStorage.shouldFail = (methodName) => methodName === 'getItem';
    return createTestStores(adapters);
  }

  it('does not block launch', async () => {
    const { sessionStore } = await createStoresWithFailingReads();

    expect(sessionStore.getState()).toMatchObject({
      isUserDataLoaded: true,
      hasUnreadableData: true,
    });
  });

  it('prevents a write over the unread value', async () => {
    const { savedStore, keyValueStorage } =
      await createStoresWithFailingReads();

    const isStored = await savedStore.getState().saveNote(otherResource, 'New');

    expect(isStored).toBe(false);
    expect(keyValueStorage.items.get('notes')).toContain('Court date');
  });

  it('is retried before the next write', async () => {
    const { savedStore, keyValueStorage } =
      await createStoresWithFailingReads();
    keyValueStorage.shouldFail = () => false;

    await savedStore.getState().saveNote(otherResource, 'New');

    expect(savedStore.getState().notes).toMatchObject([
      { text: 'New' },
      { text: 'Court date on March 3' },
    ]);
  });
});

describe('a value in a newer format', () => {
  const notes = JSON.stringify({
    formatVersion: 2,
    data: [{ ...storedNote, reminder: '2027-03-03' }],
  });

  it('stays under its key at launch', async () => {
    const { keyValueStorage, savedStore } = await createTestStores(
      createAdaptersWithItems({ notes }),
    );

    expect(keyValueStorage.items.get('notes')).toBe(notes);
    expect(savedStore.getState().notes).toEqual([storedNote]);
  });

  it('is backed up before the first write', async () => {
    const { adapters, savedStore } = await createTestStores(
      createAdaptersWithItems({ notes }),
    );

    await savedStore.getState().saveNote(otherResource, 'New');

    expect(getBackupTexts(adapters)).toEqual([notes]);
  });
});

it('applies writes made before loading ends on top of the loaded data', async () => {
  const adapters = createAdaptersWithItems(serializeValues(storedDataV1.items));
  const stores = createStores(adapters);

  await Promise.all([
    stores.savedStore.getState().saveNote(otherResource, 'New'),
    restoreSession(stores),
    stores.settingsStore.getState().updateSettings({ radiusMiles: 10 }),
  ]);

  const { savedStore, settingsStore } = await createTestStores(adapters);
  expect(savedStore.getState().notes).toMatchObject([
    { text: 'New' },
    storedNote,
  ]);
  expect(settingsStore.getState().settings).toMatchObject({
    ...storedDataV1.items.settings.data,
    radiusMiles: 10,
  });
});

it('launches with all user data and the catalog on a full disk', async () => {
  const previousStores = await createPopulatedStores();
  previousStores.keyValueStorage.isDiskFull = true;
  previousStores.catalogDirectory.isDiskFull = true;
  previousStores.crashLogDirectory.isDiskFull = true;

  const stores = await createTestStores(previousStores.adapters);
  await stores.catalogStore.getState().loadCatalog();

  expect(getUserData(stores)).toEqual(getUserData(previousStores));
  expect(stores.catalogStore.getState().meta.version).toBe(5);
});
