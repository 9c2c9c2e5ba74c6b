import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';

/** Returns a valid local resource in downtown Chicago. */
export function createResource(overrides = {}) {
  return {
    id: 'eastside-learning-center',
    name: { en: 'Eastside Learning Center' },
    categoryIds: ['education'],
    lat: 41.88,
    lon: -87.63,
    street: '100 Sample St',
    city: 'Chicago',
    state: 'IL',
    zip: '60601',
    phone: '+13125550199',
    languagesSpoken: [],
    nationwide: false,
    updatedAt: '2026-10-18T00:00:00Z',
    ...overrides,
  };
}

export function createNationwideResource(overrides = {}) {
  return {
    id: 'sample-hotline',
    name: { en: 'Sample Hotline' },
    categoryIds: ['emergency'],
    phone: '+18005550100',
    languagesSpoken: [],
    nationwide: true,
    updatedAt: '2026-10-18T00:00:00Z',
    ...overrides,
  };
}

export function createStatewideResource(overrides = {}) {
  return createNationwideResource({
    id: 'sample-state-line',
    name: { en: 'Sample State Line' },
    nationwide: false,
    serviceStates: ['IL'],
    ...overrides,
  });
}

export function createFeed(overrides = {}) {
  return {
    version: 5,
    publishedAt: '2026-12-01T00:00:00Z',
    categories: Object.values(DEFAULT_CATEGORIES),
    resources: [createResource()],
    ...overrides,
  };
}
