import Sqlite from 'better-sqlite3';

import {
  createCatalogAdapters,
  createUpdatedAdapters,
  createVersionedFeed,
  getExpectedContent,
  loadCatalogStore,
  readCatalogContent,
} from './catalogFixtures';

const DOWNLOADED_AT = '2027-01-01T00:00:00Z';

/** Returns the text of catalog file format 1. */
function createFileText(version, overrides) {
  return JSON.stringify({
    formatVersion: 1,
    downloadedAt: DOWNLOADED_AT,
    ...createVersionedFeed(version),
    ...overrides,
  });
}

it('turns the newest JSON catalog into the only file', async () => {
  const adapters = createCatalogAdapters({
    'catalog-9.json': createFileText(9),
    'catalog-10.json': createFileText(10),
    'catalog.tmp': '{',
  });

  const catalogStore = await loadCatalogStore(adapters);

  expect(await readCatalogContent(catalogStore)).toEqual(
    getExpectedContent(10),
  );
  expect(adapters.catalogDirectory.listFileNames()).toEqual(['catalog-10.db']);
});

it('keeps the time of the download', async () => {
  const catalogStore = await loadCatalogStore(
    createCatalogAdapters({ 'catalog-6.json': createFileText(6) }),
  );

  expect(catalogStore.getState().meta.downloadedAt).toBe(DOWNLOADED_AT);
});

it('lists the JSON catalog on a full disk, and keeps its file', async () => {
  const adapters = createCatalogAdapters({
    'catalog-6.json': createFileText(6),
  });
  adapters.catalogDirectory.isDiskFull = true;

  const catalogStore = await loadCatalogStore(adapters);

  expect(await readCatalogContent(catalogStore)).toEqual(getExpectedContent(6));
  expect(adapters.catalogDirectory.listFileNames()).toEqual(['catalog-6.json']);
});

it('lists the JSON catalog if its database cannot be moved into place', async () => {
  const adapters = createCatalogAdapters({
    'catalog-6.json': createFileText(6),
  });
  adapters.catalogDirectory.shouldFail = (methodName) =>
    methodName === 'moveFile';

  const catalogStore = await loadCatalogStore(adapters);

  expect(await readCatalogContent(catalogStore)).toEqual(getExpectedContent(6));
});

it.each([
  ['truncated', 'catalog-7.json', createFileText(7).slice(0, -20)],
  ['empty', 'catalog-7.json', ''],
  ['null', 'catalog-7.json', 'null'],
  [
    'of another format',
    'catalog-7.json',
    createFileText(7, { formatVersion: 2 }),
  ],
  ['without records', 'catalog-7.json', createFileText(7, { resources: [] })],
  ['older than the bundled one', 'catalog-4.json', createFileText(4)],
])(
  'deletes a JSON catalog that is %s',
  async (_description, fileName, text) => {
    const adapters = createCatalogAdapters({ [fileName]: text });

    const catalogStore = await loadCatalogStore(adapters);

    expect(catalogStore.getState()).toMatchObject({
      meta: { version: 5 },
      isMigrating: false,
    });
    expect(adapters.catalogDirectory.listFileNames()).toEqual(['catalog-5.db']);
  },
);

it('falls back to an older JSON catalog', async () => {
  const catalogStore = await loadCatalogStore(
    createCatalogAdapters({
      'catalog-6.json': createFileText(6),
      'catalog-7.json': '{',
    }),
  );

  expect(await readCatalogContent(catalogStore)).toEqual(getExpectedContent(6));
});

it('imports a JSON catalog at the launch after a failed read', async () => {
  const adapters = createCatalogAdapters({
    'catalog-7.json': createFileText(7),
  });
  adapters.catalogDirectory.shouldFail = (methodName) =>
    methodName === 'readText';
  await loadCatalogStore(adapters);
  adapters.catalogDirectory.shouldFail = () => false;

  const catalogStore = await loadCatalogStore(adapters);

  expect(await readCatalogContent(catalogStore)).toEqual(getExpectedContent(7));
});

describe('a downloaded database with an earlier schema', () => {
  async function createOutdatedAdapters() {
    const adapters = await createUpdatedAdapters();
    const { files } = adapters.catalogDirectory;
    const connection = new Sqlite(files.get('catalog-6.db')).exec(`
      UPDATE summary SET json = json_set(json, '$.schemaId', '0,en');
      DROP TABLE listings;`);
    files.set('catalog-6.db', connection.serialize());
    return adapters;
  }

  it('is imported again from its own records', async () => {
    const adapters = await createOutdatedAdapters();

    const catalogStore = await loadCatalogStore(adapters);

    expect(await readCatalogContent(catalogStore)).toEqual(
      getExpectedContent(6),
    );
    expect(adapters.catalogDirectory.listFileNames()).toEqual(['catalog-6.db']);
  });

  it('is listed at each launch on a full disk', async () => {
    const adapters = await createOutdatedAdapters();
    adapters.catalogDirectory.isDiskFull = true;
    await loadCatalogStore(adapters);

    const catalogStore = await loadCatalogStore(adapters);

    expect(await readCatalogContent(catalogStore)).toEqual(
      getExpectedContent(6),
    );
  });
});
