import {
  createFeed,
  createNationwideResource,
  createResource,
} from '@test/factories/resource';

import { createCatalogRepository } from './catalogRepository';
import { stageFeedSource } from './feedSource';
import { importFeed } from './importFeed';
import { readSummary } from './inspectDatabase';
import { createNodeDatabase } from '../../../../tools/database/nodeDatabase';
import { loadBundledTopicIds } from '../bundledFeed';
import { MAX_RESOURCE_COUNT } from '../feedLimits';

async function importChunks(chunks) {
  const database = createNodeDatabase();
  const source = await stageFeedSource(createNodeDatabase(), chunks);
  const { droppedCount } = await importFeed(database, source, {
    downloadedAt: null,
  });
  const { findResourcesByIds } = createCatalogRepository(database);
  return {
    ...(await readSummary(database)).meta,
    droppedCount,
    findResource: async (id) => (await findResourcesByIds([id])).get(id),
  };
}

function importResources(resources) {
  return importChunks([JSON.stringify(createFeed({ resources }))]);
}

it('decodes characters and a byte order mark that are split across chunks', async () => {
  const resource = createResource({ name: { en: 'Clinic 🏥', ar: 'عيادة' } });
  const bytes = Buffer.from(
    `\ufeff${JSON.stringify(createFeed({ resources: [resource] }))}`,
  );

  const { findResource } = await importChunks(
    Array.from(bytes, (byte) => Buffer.of(byte)),
  );

  expect(await findResource(resource.id)).toEqual(resource);
});

it('drops invalid records and ids that an earlier batch has', async () => {
  const resources = Array.from({ length: 200 }, (_, index) =>
    createResource({ id: `r-${index}` }),
  );

  const result = await importResources([
    null,
    'text',
    {},
    ...resources,
    resources[0],
  ]);

  expect(result).toMatchObject({ resourceCount: 200, droppedCount: 4 });
});

it.each([
  ['no records', [], 'no resources'],
  [
    'an object in place of its records',
    { a: createResource() },
    'no resources',
  ],
  [
    '1,510 records that share one id',
    Array(1510).fill(createResource()),
    '1509 of 1510',
  ],
  [
    'too many records',
    Array(MAX_RESOURCE_COUNT + 1).fill(0),
    'exceeds MAX_RESOURCE_COUNT',
  ],
])(
  'rejects a feed with %s',
  async (_description, resources, expectedMessage) => {
    await expect(importResources(resources)).rejects.toThrow(expectedMessage);
  },
);

describe('a hotline that the bundled feed has', () => {
  const [[id, bundledTopicIds]] = loadBundledTopicIds();

  it.each([
    [undefined, bundledTopicIds],
    [['own_topic'], ['own_topic']],
  ])(
    'with topicIds %j gets the topics %j',
    async (topicIds, expectedTopicIds) => {
      const hotline = createNationwideResource({ id, topicIds });

      const { findResource } = await importResources([hotline]);

      expect((await findResource(id)).topicIds).toEqual(expectedTopicIds);
    },
  );
});
