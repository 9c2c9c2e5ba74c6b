import { loadBundledFeed } from '@/lib/catalog/bundledFeed';

import { createSearch, createService, planSearch } from './createSearch';
// The queries are model-written, and the vocabulary was tuned on them.
import queries from './dangerQueries.json';

const { resources } = loadBundledFeed();
const search = createSearch(resources);

describe('words of danger', () => {
  describe.each(Object.entries(queries.byHotlineId))(
    'for %s',
    (expectedId, hotlineQueries) => {
      it.each(hotlineQueries)(
        'put 911 and that hotline first in "%s"',
        async (query) => {
          const { plan, ids } = await search(query);

          expect([plan.isDanger, ids[0]]).toEqual([true, expectedId]);
        },
      );
    },
  );

  it('put a hotline first in a feed that has its own ids', async () => {
    const searchFeed = createSearch([
      createService('Harbor House', 'domestic_violence'),
      createService('Safe Line', 'domestic_violence', { nationwide: true }),
    ]);

    expect((await searchFeed('my husband hits me')).ids).toEqual([
      'Safe Line',
      'Harbor House',
    ]);
  });

  it.each(queries.emergencies)('put 911 first in "%s"', async (query) => {
    expect((await planSearch(query)).isDanger).toBe(true);
  });

  it.each(queries.harmless)('are not in "%s"', async (query) => {
    expect((await planSearch(query)).isDanger).toBe(false);
  });

  it.each([
    'traffic ticket',
    'Eritrean',
    'avogado',
    'طبيب أطفال',
    'حقوق العمال',
  ])('are in no prefix of "%s"', async (query) => {
    const prefixes = Array.from(query, (_, index) => query.slice(0, index + 1));

    const plans = await Promise.all(
      prefixes.map((prefix) => planSearch(prefix)),
    );

    expect(prefixes.filter((_, index) => plans[index].isDanger)).toEqual([]);
  });
});

describe('a word of danger that is also a city', () => {
  const library = createService('Socorro Public Library', 'public_library', {
    city: 'Socorro',
    state: 'NM',
    lat: 34.06,
    lon: -106.89,
  });
  const searchWithLibrary = createSearch([library], { zip: '87801' });

  it.each(['Socorro Public Library', 'biblioteca en Socorro', 'Socorro NM'])(
    'is a name in "%s"',
    async (query) => {
      expect(await searchWithLibrary(query)).toMatchObject({
        plan: { isDanger: false },
        ids: expect.arrayContaining([library.id]),
      });
    },
  );

  it('is a name in a city of several words', async () => {
    const clinic = createService('Alder', 'primary_care', {
      city: 'Fall River',
    });

    expect((await createSearch([clinic])('fall river')).plan.isDanger).toBe(
      false,
    );
  });

  it.each(['socorro', 'socorro por favor', 'socorro necesito un doctor'])(
    'means danger in "%s"',
    async (query) => {
      expect((await searchWithLibrary(query)).plan.isDanger).toBe(true);
    },
  );
});
