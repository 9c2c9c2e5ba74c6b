import sql from 'sql-template-tag';

import { createGuide } from '@test/factories/guide';
import { createTestRepository } from '@test/factories/repository';
import {
  createNationwideResource,
  createResource,
  createStatewideResource,
} from '@test/factories/resource';

import { createCatalogRepository } from './catalogRepository';
import { CATALOG_SCHEMA, INDEX_SCRIPT } from './schema';
import { createNodeDatabase } from '../../../../tools/database/nodeDatabase';

describe('countByCategory', () => {
  const resources = [
    createResource({ categoryIds: ['education', 'jobs'] }),
    createResource({ id: 'distant', lat: 30 }),
    createNationwideResource(),
    createStatewideResource(),
    createStatewideResource({ id: 'texas', serviceStates: ['TX'] }),
  ];

  async function countByCategory(origin, stateCode) {
    const repository = await createTestRepository(resources);
    return Object.fromEntries(
      await repository.countByCategory({ origin, stateCode, radiusMiles: 25 }),
    );
  }

  it('counts a resource that serves the origin in each of its categories', async () => {
    expect(
      await countByCategory({ lat: 41.88, lon: -87.63, state: 'IL' }),
    ).toEqual({
      education: { localCount: 1, remoteCount: 0 },
      jobs: { localCount: 1, remoteCount: 0 },
      emergency: { localCount: 0, remoteCount: 2 },
    });
  });

  it('counts the whole catalog with no origin', async () => {
    expect(await countByCategory(null)).toMatchObject({
      education: { localCount: 2, remoteCount: 0 },
      emergency: { localCount: 0, remoteCount: 3 },
    });
  });

  it('counts a whole state with no origin', async () => {
    expect(await countByCategory(null, 'TX')).toEqual({
      emergency: { localCount: 0, remoteCount: 2 },
    });
  });
});

describe('the query plan for a radius', () => {
  const context = {
    origin: { lat: 41.88, lon: -87.63, state: 'IL' },
    radiusMiles: 25,
    language: 'en',
  };
  const query = { scope: 'local', context, limit: 20 };

  it.each([
    ['countByCategory', context],
    ['countResources', query],
    ['listResources', query],
  ])('reads only nearby rows in %s', async (methodName, argument) => {
    const database = createNodeDatabase();
    await database.executeScript(CATALOG_SCHEMA + INDEX_SCRIPT);
    const selectRows = jest.spyOn(database, 'selectRows');

    await createCatalogRepository(database)[methodName](argument);

    const steps = await database.selectRows(
      sql`EXPLAIN QUERY PLAN ${selectRows.mock.calls[0][0]}`,
    );
    expect(JSON.stringify(steps)).toContain('lon_band=? AND lat>? AND lat<?');
  });
});

describe('findResourcesByIds', () => {
  const merged = createResource({ id: 'merged', aliasIds: ['old', 'split'] });
  const split = createResource({ id: 'split' });

  it.each([
    ['its id', 'merged', merged],
    ['an alias', 'old', merged],
    ["its id, although that is another's alias", 'split', split],
  ])('finds a resource by %s', async (_description, id, expectedResource) => {
    const repository = await createTestRepository([split, merged]);

    const resourcesById = await repository.findResourcesByIds([id]);

    expect(resourcesById).toEqual(new Map([[id, expectedResource]]));
  });

  it('omits an unknown id', async () => {
    const repository = await createTestRepository([merged]);

    expect(await repository.findResourcesByIds(["' OR 1 --"])).toEqual(
      new Map(),
    );
  });
});

describe('listSpokenLanguageCodes', () => {
  it('lists each code once, the most frequent first', async () => {
    const repository = await createTestRepository(
      [['so', 'es'], ['es', 'ar'], []].map((languagesSpoken, index) =>
        createResource({ id: `r-${index}`, languagesSpoken }),
      ),
    );

    expect(await repository.listSpokenLanguageCodes()).toEqual([
      'es',
      'ar',
      'so',
    ]);
  });
});

describe('listGuides', () => {
  it("lists the feed's guides in its order", async () => {
    const guides = [
      createGuide({ id: 'second' }),
      createGuide({ id: 'first' }),
    ];
    const repository = await createTestRepository([createResource()], {
      guides,
    });

    expect(await repository.listGuides()).toEqual(guides);
  });
});
