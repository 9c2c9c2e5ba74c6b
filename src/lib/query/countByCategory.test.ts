import {
  createNationwideResource,
  createResource,
  createStatewideResource,
} from '@test/factories/resource';

import { countByCategory } from './countByCategory';

const resources = [
  createResource({ categoryIds: ['education', 'jobs'] }),
  createResource({ lat: 30 }),
  createNationwideResource(),
  createStatewideResource(),
  createStatewideResource({ serviceStates: ['TX'] }),
];

describe('countByCategory', () => {
  it('counts a resource that serves the origin in each of its categories', () => {
    const origin = { lat: 41.88, lon: -87.63, state: 'IL' };

    expect(
      countByCategory(resources, { origin, radiusMiles: 25 }),
    ).toMatchObject({
      education: { localCount: 1, remoteCount: 0 },
      jobs: { localCount: 1, remoteCount: 0 },
      emergency: { localCount: 0, remoteCount: 2 },
      health: { localCount: 0, remoteCount: 0 },
    });
  });

  it('counts the whole catalog with no origin', () => {
    expect(
      countByCategory(resources, { origin: null, radiusMiles: 25 }),
    ).toMatchObject({
      education: { localCount: 2, remoteCount: 0 },
      emergency: { localCount: 0, remoteCount: 3 },
    });
  });
});
