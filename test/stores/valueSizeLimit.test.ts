import {
  createPopulatedStores,
  createTestStores,
  getUserData,
} from '@test/createTestStores';
import { createResource } from '@test/factories/resource';

/** One million characters, and two million bytes in UTF-8. */
const OVERSIZED_TEXT = 'م'.repeat(1_000_000);

const otherResource = createResource({ id: 'other' });

it('refuses a write that Android could not read back', async () => {
  const stores = await createPopulatedStores();
  const expectedUserData = getUserData(stores);

  const isStored = await stores.savedStore
    .getState()
    .saveNote(otherResource, OVERSIZED_TEXT);

  expect(isStored).toBe(false);
  expect(stores.getLastWriteFailure()).toBe('value_too_large');
  expect(getUserData(await createTestStores(stores.adapters))).toEqual(
    expectedUserData,
  );
});

it('allows a deletion from a value that is already over the limit', async () => {
  const { adapters, keyValueStorage, savedStore } =
    await createPopulatedStores();
  await savedStore.getState().saveNote(otherResource, 'Second');
  const { items } = keyValueStorage;
  items.set('notes', items.get('notes').replace('Court', OVERSIZED_TEXT));
  const restartedStores = await createTestStores(adapters);

  const isDeleted = await restartedStores.savedStore
    .getState()
    .deleteNote('other');

  expect(isDeleted).toBe(true);
});
