import { runSteps } from '@/lib/async/steps';
import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { CATEGORY_ID_BY_SERVICE_TYPE } from '@/lib/catalog/serviceTypes';
import { bundledZipLookup } from '@/lib/geo/zipTable';
import { buildSearchIndex } from '@/lib/search/searchIndex';
import { searchResources } from '@/lib/search/searchResources';
import { listSearchResults } from '@/lib/search/searchSections';
import { createResource } from '@test/factories/resource';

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

/** Returns a search function whose result also has the `resources` and `ids` in screen order. */
export function createSearch(
  resources,
  {
    language = 'en',
    zip = '60601',
    radiusMiles = 25,
    categories = DEFAULT_CATEGORIES,
  } = {},
) {
  const origin = zip === null ? null : bundledZipLookup.findByZip(zip);
  const searchIndex = runSteps(
    buildSearchIndex(resources, categories, { origin, radiusMiles, language }),
  );

  return (query) => {
    const result = searchResources(searchIndex, query);
    const matches = listSearchResults(result.sections).map(
      ({ resource }) => resource,
    );
    return { ...result, resources: matches, ids: matches.map(({ id }) => id) };
  };
}
