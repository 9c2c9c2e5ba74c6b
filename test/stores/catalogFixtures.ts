import { NO_FILTER } from '@/lib/catalog/queryTypes';
import { createTestStores } from '@test/createTestStores';
import { createFeed, createResource } from '@test/factories/resource';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { createFakeDatabaseDirectory } from '@test/fakes/fakeDatabaseDirectory';

export function createVersionedFeed(version) {
  return createFeed({
    version,
    resources: [createResource({ id: `version-${version}` })],
  });
}

/** The bundled feed is at version 5 and the published one at 7. The device is offline, so only a manual update runs. */
export function createCatalogAdapters(files) {
  const adapters = createFakeAdapters({
    catalogDirectory: createFakeDatabaseDirectory(files),
    loadBundledFeed: () => createVersionedFeed(5),
  });
  adapters.networkMonitor.setOffline(true);
  adapters.feedClient.response = createVersionedFeed(7);
  return adapters;
}

/** Simulates a launch. */
export async function loadCatalogStore(adapters) {
  const { catalogStore } = await createTestStores(adapters);
  await catalogStore.getState().loadCatalog();
  return catalogStore;
}

/** Like `createCatalogAdapters`, on a phone that has downloaded version 6. */
export async function createUpdatedAdapters() {
  const adapters = createCatalogAdapters();
  adapters.feedClient.response = createVersionedFeed(6);
  await (await loadCatalogStore(adapters)).getState().syncCatalog();
  adapters.feedClient.response = createVersionedFeed(7);
  return adapters;
}

/** Resolves with the version and the local resources of the catalog in use. */
export async function readCatalogContent(catalogStore) {
  const listedResources = await catalogStore
    .getState()
    .readCatalog((repository) =>
      repository.listResources({
        scope: 'local',
        context: { origin: null, radiusMiles: 25, language: 'en' },
        filter: NO_FILTER,
        limit: 100,
      }),
    );
  return {
    version: catalogStore.getState().meta.version,
    resources: listedResources.map(({ resource }) => resource),
  };
}

export function getExpectedContent(version) {
  return { version, resources: createVersionedFeed(version).resources };
}
