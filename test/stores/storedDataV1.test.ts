import { createTestStores, getUserData } from '@test/createTestStores';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { createFakeDatabaseDirectory } from '@test/fakes/fakeDatabaseDirectory';
import storedDataV1 from '@test/fixtures/storedDataV1.json';

import { readCatalogContent } from './catalogFixtures';
import { createAdaptersWithItems, serializeValues } from './storedDataFixtures';

describe('format version 1', () => {
  it('loads the user data', async () => {
    const { items } = storedDataV1;

    const stores = await createTestStores(
      createAdaptersWithItems(serializeValues(items)),
    );

    expect(getUserData(stores)).toEqual({
      savedResources: items.savedResources.data,
      notes: items.notes.data,
      savedLocations: items.locations.data.savedLocations,
    });
    expect(stores.settingsStore.getState().settings).toMatchObject(
      items.settings.data,
    );
    expect(stores.sessionStore.getState().hasUnreadableData).toBe(false);
  });

  it('loads the denial of the location prompt', async () => {
    const adapters = createAdaptersWithItems(
      serializeValues(storedDataV1.items),
    );
    adapters.locationProvider.permission = 'denied';

    const { locationStore } = await createTestStores(adapters);

    expect(locationStore.getState().permission).toBe('denied');
  });

  it('loads the resume state', async () => {
    const { locationStore, sessionStore } = await createTestStores(
      createAdaptersWithItems(serializeValues(storedDataV1.items)),
    );

    expect(locationStore.getState()).toMatchObject({
      currentLocation: { zip: '48126' },
      radiusMiles: 100,
    });
    expect(sessionStore.getState().resumePath).toBe('/settings');
  });

  it('loads the catalog file', async () => {
    const { catalogFiles } = storedDataV1;
    const catalogDirectory = createFakeDatabaseDirectory(
      serializeValues(catalogFiles),
    );
    const { catalogStore } = await createTestStores(
      createFakeAdapters({ catalogDirectory }),
    );

    await catalogStore.getState().loadCatalog();

    expect(catalogStore.getState()).toMatchObject({
      meta: { version: 6, downloadedAt: '2027-01-05T09:30:02.000Z' },
      categories: { health: { label: { en: 'Clinics' } } },
    });
    expect((await readCatalogContent(catalogStore)).resources).toEqual(
      catalogFiles['catalog-6.json'].resources,
    );
  });
});
