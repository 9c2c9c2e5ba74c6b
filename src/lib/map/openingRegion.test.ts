import { createResource } from '@test/factories/resource';

import { getOpeningRegion } from './openingRegion';
import { getRegionForRadius, UNITED_STATES_REGION } from './region';

const CHICAGO = { lat: 41.88, lon: -87.63, state: 'IL' };

it.each([
  ['the whole radius with no resource', [], 25],
  ['every resource of a short list', [2, 7.5], 7.5],
  ['the 20 nearest of a long list', [...Array(20).fill(4), 24], 4],
  ['a neighborhood when every resource is at the origin', [0], 1.5],
])('shows %s', (_title, distances, expectedRadiusMiles) => {
  const listedResources = distances.map((distanceMiles) => ({
    resource: createResource(),
    distanceMiles,
  }));

  const region = getOpeningRegion(listedResources, {
    origin: CHICAGO,
    radiusMiles: 25,
  });

  expect(region).toEqual(getRegionForRadius(CHICAGO, expectedRadiusMiles));
});

it('shows the whole country with no origin', () => {
  const region = getOpeningRegion([], { origin: null, radiusMiles: 25 });

  expect(region).toEqual(UNITED_STATES_REGION);
});
