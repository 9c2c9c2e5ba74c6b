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

import { createSearch } from './createSearch';

const { resources } = loadBundledFeed();

/** Returns the share of the first five results that are in one of `categoryIds`. */
function getPrecision(result, categoryIds) {
  const firstResources = result.resources.slice(0, 5);
  const relevantResources = firstResources.filter((resource) =>
    resource.categoryIds.some((id) => categoryIds.includes(id)),
  );
  return relevantResources.length / firstResources.length;
}

describe.each(LANGUAGES)(
  'search of the bundled catalog in "%s"',
  (language) => {
    const search = createSearch(resources, { language });

    describe.each(['60601', '59301', null])('from ZIP %s', (zip) => {
      const searchFromZip = createSearch(resources, { language, zip });

      it.each(queries.filter((row) => row.language === language))(
        'answers "$query"',
        ({ query, expectedCategoryIds }) => {
          expect(
            getPrecision(searchFromZip(query), expectedCategoryIds),
          ).toBeGreaterThan(0.5);
        },
      );
    });

    it.each(
      Object.values(DEFAULT_CATEGORIES).flatMap(({ id, label }) =>
        Object.values(label).map((text) => [text, id]),
      ),
    )('finds the category with the label "%s"', (label, categoryId) => {
      expect(getPrecision(search(label), [categoryId])).toBeGreaterThan(0.5);
    });

    it.each(SERVICE_TYPE_IDS)(
      'finds the category of %s by its label',
      (serviceTypeId) => {
        const result = search(
          getServiceTypeText(serviceTypeId, language).label,
        );

        expect(
          getPrecision(result, [CATEGORY_ID_BY_SERVICE_TYPE[serviceTypeId]]),
        ).toBeGreaterThan(0.5);
      },
    );

    it('lists each translated name first', () => {
      const missedResources = resources.filter(
        ({ id, name, nationwide }) =>
          nationwide && search(name[language] ?? name.en).ids[0] !== id,
      );

      expect(missedResources).toEqual([]);
    });

    it('lists each resource once', () => {
      const { ids } = search('asylum');

      expect(ids.length).toBeGreaterThan(0);
      expect(ids).toEqual([...new Set(ids)]);
    });
  },
);

describe('search of the bundled catalog', () => {
  const search = createSearch(resources);

  it('returns each organization in the first three results for its name, from its own ZIP', () => {
    const missedResources = resources.filter(({ id, name, zip = null }) => {
      const { ids } = createSearch(resources, { zip })(name.en);
      return !ids.slice(0, 3).includes(id);
    });

    expect(missedResources).toEqual([]);
  });

  it.each([
    'court date',
    'fecha de corte',
    'موعد المحكمة',
    'court date houston',
  ])('puts the court case line first for "%s"', (query) => {
    const { ids } = createSearch(resources, { zip: '77002' })(query);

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
  ])('returns no result for input %# that has no known word', (query) => {
    expect(search(query).resultCount).toBe(0);
  });

  it.each(['(food', 'food.*', '🍞 food 🙏', 'food '.repeat(2000)])(
    'finds food in noisy input %#',
    (query) => {
      expect(getPrecision(search(query), ['housing_food'])).toBe(1);
    },
  );

  it('counts distinct results for any text', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.lorem()),
        (query) => {
          const { ids, resultCount } = search(query);

          expect(new Set(ids).size).toBe(resultCount);
        },
      ),
    );
  });
});
