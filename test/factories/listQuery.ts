import { NO_FILTER } from '@/lib/catalog/queryTypes';

import { createTestRepository } from './repository';
import { createResource } from './resource';

export const CHICAGO = { lat: 41.88, lon: -87.63, state: 'IL' };
const MILES_PER_DEGREE = 69.094;

export function createAtDistance(id, miles, overrides = {}) {
  return createResource({
    id,
    name: { en: id },
    lat: CHICAGO.lat + miles / MILES_PER_DEGREE,
    ...overrides,
  });
}

export function createQuery({ context, filter, ...overrides } = {}) {
  return {
    scope: 'local',
    context: { origin: CHICAGO, radiusMiles: 25, language: 'en', ...context },
    filter: { ...NO_FILTER, ...filter },
    limit: 50,
    ...overrides,
  };
}

export async function listIds(resources, query) {
  const repository = await createTestRepository(resources);
  const page = await repository.listResources(createQuery(query));
  return page.map(({ resource }) => resource.id);
}
