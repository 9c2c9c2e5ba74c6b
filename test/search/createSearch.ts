import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { CATEGORY_ID_BY_SERVICE_TYPE } from '@/lib/catalog/serviceTypes';
import { bundledZipLookup } from '@/lib/geo/zipTable';
import { listSearchResults, searchCatalog } from '@/lib/search/searchCatalog';
import { createTestRepository } from '@test/factories/repository';
import { createResource } from '@test/factories/resource';

export { planSearch } from '../../tools/search/planSearch';

export const HOUSTON = {
  lat: 29.76,
  lon: -95.37,
  city: 'Houston',
  state: 'TX',
};

/** Returns a resource in Chicago whose id is its English name. */
export function createService(name, serviceTypeId, overrides = {}) {
  return createResource({
    id: name,
    name: { en: name },
    serviceTypeIds: [serviceTypeId],
    categoryIds: [CATEGORY_ID_BY_SERVICE_TYPE[serviceTypeId]],
    ...overrides,
  });
}

/**
 * Returns a function that searches `resources`. Its result also has the
 * `resources` and `ids` in screen order. Its options override `defaultOptions`.
 */
export function createSearch(resources, defaultOptions = {}) {
  let repository;

  return async (query, options = {}) => {
    repository ??= await createTestRepository(resources);
    const { zip = '60601', ...context } = { ...defaultOptions, ...options };
    const result = await searchCatalog(repository, query, {
      origin: zip === null ? null : bundledZipLookup.findByZip(zip),
      radiusMiles: 25,
      language: 'en',
      categories: DEFAULT_CATEGORIES,
      zipLookup: bundledZipLookup,
      ...context,
    });
    const matches = listSearchResults(result).map(({ resource }) => resource);
    return { ...result, resources: matches, ids: matches.map(({ id }) => id) };
  };
}
