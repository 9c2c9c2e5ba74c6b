import {
  createCatalogAdapters,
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
