import fc from 'fast-check';

import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import {
  CATEGORY_ID_BY_SERVICE_TYPE,
  getServiceTypeText,
  SERVICE_TYPE_IDS,
} from '@/lib/catalog/serviceTypes';
import { LANGUAGES } from '@/lib/i18n/languages';
// The queries and their expected categories are model-written.
import queries from '@test/fixtures/search-queries.json';

import { createSearch, createService } from './createSearch';

// The bundled catalog has no school district.
const resources = [
  ...loadBundledFeed().resources,
  createService('Zenith District', 'school_enrollment'),
];
const searchCatalog = createSearch(resources);

/** Returns the share of the first five results that are in one of `categoryIds`. */
function getPrecision(result, categoryIds) {
  const emergencyCard = { categoryIds: ['emergency'] };
  const firstResources = [
    ...(result.plan.isDanger ? [emergencyCard] : []),
    ...result.resources,
  ].slice(0, 5);
  const relevantResources = firstResources.filter((resource) =>
    resource.categoryIds.some((id) => categoryIds.includes(id)),
  );
  return relevantResources.length / firstResources.length;
}

describe.each(LANGUAGES)(
  'search of the bundled catalog in "%s"',
  (language) => {
    const search = (query) => searchCatalog(query, { language });

    it.each(
      Object.values(DEFAULT_CATEGORIES).map(({ id, label }) => [
        label[language],
        id,
      ]),
    )('finds the category with the label "%s"', async (label, categoryId) => {
      expect(getPrecision(await search(label), [categoryId])).toBeGreaterThan(
        0.5,
      );
    });

    it.each(SERVICE_TYPE_IDS)(
      'finds the category of %s by its label',
      async (serviceTypeId) => {
        const result = await search(
          getServiceTypeText(serviceTypeId, language).label,
        );

        expect(
          getPrecision(result, [CATEGORY_ID_BY_SERVICE_TYPE[serviceTypeId]]),
        ).toBeGreaterThan(0.5);
      },
    );

    it('lists each translated name first', async () => {
      const missedIds = [];
      for (const { id, name } of resources.filter(
        ({ nationwide }) => nationwide,
      )) {
        const { ids } = await search(name[language] ?? name.en);
        missedIds.push(...(ids[0] === id ? [] : [id]));
      }

      expect(missedIds).toEqual([]);
    });

    it('lists each resource once', async () => {
      const { ids } = await search('asylum');

      expect(ids.length).toBeGreaterThan(0);
      expect(ids).toEqual([...new Set(ids)]);
    });
  },
);

describe.each(['60601', null])(
  'search of the bundled catalog from ZIP %s',
  (zip) => {
    it.each(queries)(
      'answers "$query"',
      async ({ language, query, expectedCategoryIds }) => {
        const result = await searchCatalog(query, { language, zip });

        expect(getPrecision(result, expectedCategoryIds)).toBeGreaterThan(0.5);
      },
    );
  },
);

describe('search of the bundled catalog', () => {
  const search = searchCatalog;

  it('returns every tenth organization in the first three results for its name, from its own ZIP', async () => {
    const missedIds = [];
    for (const { id, name, zip = null } of resources.filter(
      (_, index) => index % 10 === 0,
    )) {
      const { ids } = await search(name.en, { zip });
      missedIds.push(...(ids.slice(0, 3).includes(id) ? [] : [id]));
    }

    expect(missedIds).toEqual([]);
  });

  it.each([
    'court date',
    'fecha de corte',
    'موعد المحكمة',
    'court date houston',
  ])('puts the court case line first for "%s"', async (query) => {
    const { ids } = await search(query, { zip: '77002' });

    expect(ids[0]).toBe('us-court-case-line');
  });

  it.each([
    '',
    '   ',
    '.*',
    '([{\\^$|?+',
    '😀🙏',
    '\ud83d',
    'x'.repeat(10_000),
    '__proto__ zzqq',
  ])('returns no result for input %# that has no known word', async (query) => {
    expect((await search(query)).ids).toEqual([]);
  });

  it.each(['(food', 'food.*', '🍞 food 🙏', 'food '.repeat(2000)])(
    'finds food in noisy input %#',
    async (query) => {
      expect(getPrecision(await search(query), ['housing_food'])).toBe(1);
    },
  );

  it('lists distinct results for any text', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.lorem()),
        async (query) => {
          const { ids } = await search(query);

          expect([...new Set(ids)]).toEqual(ids);
        },
      ),
    );
  });
});
