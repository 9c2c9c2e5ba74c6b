import {
  createPopulatedStores,
  createTestStores,
  getUserData,
} from '@test/createTestStores';
import { createResource } from '@test/factories/resource';

const resource = createResource();

afterEach(() => {
  jest.useRealTimers();
});

it('saves a resource once when it is tapped twice', async () => {
  const { savedStore } = await createTestStores();
  const { saveResource } = savedStore.getState();

  await Promise.all([saveResource(resource), saveResource(resource)]);

  expect(savedStore.getState().savedResources).toMatchObject([
    { resourceId: resource.id, resourceName: resource.name, label: '' },
  ]);
});

it('labels only the given resource', async () => {
  const { savedStore } = await createPopulatedStores();

  await savedStore.getState().setLabel(resource.id, 'Family clinic');

  expect(savedStore.getState().savedResources).toMatchObject([
    { label: '' },
    { resourceId: resource.id, label: 'Family clinic' },
  ]);
});

it('reports a label for an unsaved resource as not stored', async () => {
  const { savedStore } = await createTestStores();

  expect(await savedStore.getState().setLabel(resource.id, 'Clinic')).toBe(
    false,
  );
});

it('keeps the note of a resource that is unsaved', async () => {
  const { savedStore } = await createPopulatedStores();

  await savedStore.getState().unsaveResource(resource.id);

  expect(savedStore.getState()).toMatchObject({
    savedResources: [{ resourceId: 'sample-hotline' }],
    notes: [{ resourceId: resource.id }],
  });
});

it('restores a saved resource at its former index', async () => {
  jest.useFakeTimers();
  const { savedStore } = await createTestStores();
  for (const id of ['first', 'second', 'third']) {
    await savedStore.getState().saveResource(createResource({ id }));
    jest.advanceTimersByTime(1000);
  }
  const { savedResources } = savedStore.getState();
  await savedStore.getState().unsaveResource('second');

  await savedStore.getState().restoreSavedResource(savedResources[1]);

  expect(savedStore.getState().savedResources).toEqual(savedResources);
});

it('replaces the text of an existing note', async () => {
  const { savedStore } = await createPopulatedStores();
  const [{ id }] = savedStore.getState().notes;

  await savedStore.getState().saveNote(resource, 'Moved to April');

  expect(savedStore.getState().notes).toMatchObject([
    { id, text: 'Moved to April' },
  ]);
});

it('restores a deleted note', async () => {
  const { savedStore } = await createPopulatedStores();
  const { notes } = savedStore.getState();
  await savedStore.getState().deleteNote(resource.id);

  await savedStore.getState().restoreNote(notes[0]);

  expect(savedStore.getState().notes).toEqual(notes);
});

it('does not restore a deleted note over a newer one', async () => {
  const { savedStore } = await createPopulatedStores();
  const [deletedNote] = savedStore.getState().notes;
  await savedStore.getState().deleteNote(resource.id);
  await savedStore.getState().saveNote(resource, 'Moved to April');

  await savedStore.getState().restoreNote(deletedNote);

  expect(savedStore.getState().notes).toMatchObject([
    { text: 'Moved to April' },
  ]);
});

it.each([
  ['saveResource', [createResource({ id: 'other' })]],
  ['setLabel', [resource.id, 'Clinic']],
  ['unsaveResource', [resource.id]],
  ['saveNote', [resource, 'Moved to April']],
  ['deleteNote', [resource.id]],
])(
  'reports %s on a full disk and changes nothing',
  async (action, parameters) => {
    const stores = await createPopulatedStores();
    const expectedUserData = getUserData(stores);
    stores.keyValueStorage.isDiskFull = true;

    const isStored = await stores.savedStore.getState()[action](...parameters);

    expect(isStored).toBe(false);
    expect(getUserData(stores)).toEqual(expectedUserData);
    expect(getUserData(await createTestStores(stores.adapters))).toEqual(
      expectedUserData,
    );
  },
);

it('stores both of two concurrent saves', async () => {
  const { adapters, savedStore } = await createTestStores();
  const { saveNote } = savedStore.getState();

  await Promise.all([
    saveNote(resource, 'First'),
    saveNote(createResource({ id: 'other' }), 'Second'),
  ]);

  expect(getUserData(await createTestStores(adapters)).notes).toMatchObject([
    { text: 'Second' },
    { text: 'First' },
  ]);
});

describe('saving a labeled resource again', () => {
  it.each([
    ['unsaveResource', 'Family clinic'],
    ['deleteSavedResource', ''],
  ])('after %s gives the label "%s"', async (action, expectedLabel) => {
    const { savedStore } = await createPopulatedStores();
    await savedStore.getState().setLabel(resource.id, 'Family clinic');
    await savedStore.getState()[action](resource.id);

    await savedStore.getState().saveResource(resource);

    expect(savedStore.getState().savedResources[0].label).toBe(expectedLabel);
  });

  it('after clearUserData gives no label', async () => {
    const { clearUserData, savedStore } = await createPopulatedStores();
    await savedStore.getState().setLabel(resource.id, 'Family clinic');
    await savedStore.getState().unsaveResource(resource.id);
    await clearUserData();

    await savedStore.getState().saveResource(resource);

    expect(savedStore.getState().savedResources[0].label).toBe('');
  });
});

it('deletes a draft that a full disk kept in memory', async () => {
  const { keyValueStorage, savedStore } = await createTestStores();
  const { saveDraft, deleteDraft } = savedStore.getState();
  keyValueStorage.isDiskFull = true;
  await saveDraft('noteDrafts', {
    resourceId: 'clinic',
    resourceName: { en: 'Clinic' },
    text: 'Court date',
  });

  await deleteDraft('noteDrafts', 'clinic');

  expect(savedStore.getState().noteDrafts).toEqual([]);
});
