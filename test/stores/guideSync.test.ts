import { loadBundledGuides } from '@/lib/guides/bundledGuides';
import { createTestStores } from '@test/createTestStores';
import { createGuide } from '@test/factories/guide';
import { createFeed } from '@test/factories/resource';

async function syncGuides(guides) {
  const stores = await createTestStores();
  stores.feedClient.response = createFeed({ version: 6, guides });
  await stores.catalogStore.getState().syncCatalog();
  return stores;
}

function listGuides({ catalogStore }) {
  return catalogStore
    .getState()
    .readCatalog((repository) => repository.listGuides());
}

it('replaces the bundled guides with the valid guides of an update', async () => {
  const stores = await syncGuides([createGuide(), { id: 'broken' }]);

  expect(await listGuides(stores)).toEqual([createGuide()]);
});

it('counts a dropped guide in the crash log', async () => {
  const { crashLog } = await syncGuides([createGuide(), { id: 'broken' }]);

  expect(await crashLog.readText()).toContain('feed_records_dropped count=1');
});

it.each([[undefined], ['text'], [[]], [[null]]])(
  'keeps the bundled guides after an update whose `guides` is %j',
  async (guides) => {
    const stores = await syncGuides(guides);

    expect(stores.catalogStore.getState().meta.version).toBe(6);
    expect(await listGuides(stores)).toEqual(loadBundledGuides());
  },
);
