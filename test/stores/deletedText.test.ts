import { createTestStores } from '@test/createTestStores';
import { CLINIC, PANTRY } from '@test/factories/sampleCatalog';

/** Returns stores in which each of two resources has a note and a label. */
async function createStoresWithText() {
  const stores = await createTestStores();
  const { saveNote, saveResource, setLabel } = stores.savedStore.getState();
  for (const resource of [PANTRY, CLINIC]) {
    await saveResource(resource);
    await setLabel(resource.id, `Label of ${resource.id}`);
    await saveNote(resource, `Note of ${resource.id}`);
  }
  return stores;
}

describe.each([
  {
    action: 'deleteNote',
    key: 'notes',
    listName: 'noteDrafts',
    text: 'Note of',
  },
  {
    action: 'deleteSavedResource',
    key: 'savedResources',
    listName: 'labelDrafts',
    text: 'Label of',
  },
  {
    action: 'unsaveResource',
    key: 'savedResources',
    listName: 'labelDrafts',
    text: 'Label of',
  },
  {
    action: 'setLabel',
    key: 'savedResources',
    listName: 'labelDrafts',
    text: 'Label of',
  },
])('$action', ({ action, key, listName, text }) => {
  const backupKey = `setAside.${key}.uuid-0`;

  function deleteClinicText({ savedStore }) {
    return savedStore.getState()[action](CLINIC.id, '');
  }

  it('deletes the draft', async () => {
    const stores = await createStoresWithText();
    await stores.savedStore.getState().saveDraft(listName, {
      resourceId: CLINIC.id,
      resourceName: CLINIC.name,
      text: 'Unsaved',
    });

    await deleteClinicText(stores);

    expect(stores.keyValueStorage.getStoredText()).not.toContain('Unsaved');
  });

  it('removes only that item from a backup', async () => {
    const stores = await createStoresWithText();
    const { items } = stores.keyValueStorage;
    items.set(backupKey, items.get(key));

    await deleteClinicText(stores);

    expect(items.get(backupKey)).not.toContain(`${text} clinic`);
    expect(items.get(backupKey)).toContain(`${text} pantry`);
  });

  it('deletes a truncated backup that holds the text', async () => {
    const stores = await createStoresWithText();
    const { items } = stores.keyValueStorage;
    items.set(backupKey, items.get(key).slice(0, -10));

    await deleteClinicText(stores);

    expect(items.has(backupKey)).toBe(false);
  });

  it('keeps a truncated backup of other text', async () => {
    const stores = await createStoresWithText();
    stores.keyValueStorage.items.set(backupKey, '{"data":[{"text":"Court da');

    await deleteClinicText(stores);

    expect(stores.keyValueStorage.items.has(backupKey)).toBe(true);
  });

  it('leaves no copy when it backs up a value in a newer format', async () => {
    const { adapters, keyValueStorage } = await createStoresWithText();
    const { items } = keyValueStorage;
    items.set(
      key,
      items.get(key).replace('"formatVersion":1', '"formatVersion":2'),
    );

    await deleteClinicText(await createTestStores(adapters));

    expect(keyValueStorage.getStoredText()).not.toContain(`${text} clinic`);
  });
});
