import { loadBundledFeed } from '@/lib/catalog/bundledFeed';

import { createSearch, createService } from './createSearch';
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
        (query) => {
          const { isDanger, ids } = search(query);

          expect([isDanger, ids[0]]).toEqual([true, expectedId]);
        },
      );
    },
  );

  it('put a hotline first in a feed that has its own ids', () => {
    const searchFeed = createSearch([
      createService('Harbor House', 'domestic_violence'),
      createService('Safe Line', 'domestic_violence', { nationwide: true }),
    ]);

    expect(searchFeed('my husband hits me').ids).toEqual([
      'Safe Line',
      'Harbor House',
    ]);
  });

  it.each(queries.emergencies)('put 911 first in "%s"', (query) => {
    expect(search(query).isDanger).toBe(true);
  });

  it.each(queries.harmless)('are not in "%s"', (query) => {
    expect(search(query).isDanger).toBe(false);
  });

  it.each([
    'traffic ticket',
    'Eritrean',
    'avogado',
    'طبيب أطفال',
    'حقوق العمال',
  ])('are in no prefix of "%s"', (query) => {
    const prefixes = Array.from(query, (_, index) => query.slice(0, index + 1));

    expect(prefixes.filter((prefix) => search(prefix).isDanger)).toEqual([]);
  });
});

describe('a word of danger that is also a city', () => {
  const library = createService('Socorro Public Library', 'public_library', {
    city: 'Socorro',
    state: 'NM',
  });
  const searchWithLibrary = createSearch([library, ...resources]);

  it.each([
    'Socorro Public Library',
    'library socorro',
    'biblioteca en Socorro',
    'Socorro NM',
  ])('is a name in "%s"', (query) => {
    expect(searchWithLibrary(query)).toMatchObject({
      isDanger: false,
      ids: expect.arrayContaining([library.id]),
    });
  });

  it('is a name in a city of several words', () => {
    const clinic = createService('Alder', 'primary_care', {
      city: 'Fall River',
    });

    expect(createSearch([clinic])('fall river').isDanger).toBe(false);
  });

  it.each(['socorro', 'socorro por favor', 'socorro necesito un doctor'])(
    'means danger in "%s"',
    (query) => {
      expect(searchWithLibrary(query).isDanger).toBe(true);
    },
  );
});
