import fc from 'fast-check';

import { createTestStores, getUserData } from '@test/createTestStores';
import { createResource } from '@test/factories/resource';
import { createZipLocation } from '@test/fakes/fakeLocation';

/** Each action takes the stores' merged state and one generated input. */
const ACTIONS = {
  saveResource: (state, { resource }) => state.saveResource(resource),
  setLabel: (state, { resource, text }) => state.setLabel(resource.id, text),
  unsaveResource: (state, { resource }) => state.unsaveResource(resource.id),
  restoreSavedResource: (state, { savedResources: [item] }) =>
    item && state.restoreSavedResource(item),
  saveNote: (state, { resource, text }) => state.saveNote(resource, text),
  deleteNote: (state, { resource }) => state.deleteNote(resource.id),
  restoreNote: (state, { notes: [note] }) => note && state.restoreNote(note),
  selectLocation: (state, { zipLocation }) => state.selectLocation(zipLocation),
  selectDeviceLocation: (state) => state.selectDeviceLocation(),
  clearCurrentLocation: (state) => state.clearCurrentLocation(),
  addSavedLocation: (state, { zipLocation, text }) =>
    state.addSavedLocation({ ...zipLocation, name: text }),
  selectSavedLocation: (state, { location }) =>
    location && state.selectSavedLocation(location.id),
  renameSavedLocation: (state, { location, text }) =>
    location && state.renameSavedLocation(location.id, text),
  deleteSavedLocation: (state, { location }) =>
    location && state.deleteSavedLocation(location.id),
  restoreSavedLocation: (state, { location }) =>
    location && state.restoreSavedLocation(location),
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  resourceId: fc.constantFrom('first', 'second', '__proto__'),
  zip: fc.constantFrom('60601', '02108'),
  text: fc.string({ unit: 'binary', minLength: 1 }),
  snapshotIndex: fc.nat(),
  isAwaited: fc.boolean(),
  isDiskFull: fc.constantFrom(false, false, false, true),
});

/** Takes each action's items from an earlier snapshot, so some have been deleted since. */
async function runActions(stores, steps) {
  const snapshots = [];
  const results = [];
  for (const step of steps) {
    snapshots.push(getUserData(stores));
    const snapshot = snapshots[step.snapshotIndex % snapshots.length];
    stores.keyValueStorage.isDiskFull = step.isDiskFull;
    const result = ACTIONS[step.actionName](
      { ...stores.savedStore.getState(), ...stores.locationStore.getState() },
      {
        ...snapshot,
        location: snapshot.savedLocations.at(-1),
        resource: createResource({ id: step.resourceId }),
        zipLocation: createZipLocation(step.zip),
        text: step.text,
      },
    );
    results.push(step.isAwaited ? await result : result);
  }
  await Promise.all(results);
}

it('shows the same data after a restart for any sequence of actions and write failures', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
      async (steps) => {
        const stores = await createTestStores();

        await runActions(stores, steps);
        const userData = getUserData(await createTestStores(stores.adapters));

        expect(userData).toEqual(getUserData(stores));
        expect(
          userData.savedLocations.filter(({ isActive }) => isActive).length,
        ).toBeLessThanOrEqual(1);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
