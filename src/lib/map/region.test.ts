import { getDistanceMiles } from '@/lib/geo/distance';

import {
  containsPoint,
  getBoundingRegion,
  getRegionForRadius,
  UNITED_STATES_REGION,
} from './region';

it.each([
  ['Miami', { lat: 25.76, lon: -80.19 }],
  ['Anchorage', { lat: 61.22, lon: -149.9 }],
])('extends just past the radius north and east of %s', (_city, center) => {
  const region = getRegionForRadius(center, 25);

  const north = { ...center, lat: center.lat + region.latDelta / 2 };
  const east = { ...center, lon: center.lon + region.lonDelta / 2 };
  expect(getDistanceMiles(center, north)).toBeCloseTo(27.5, 0);
  expect(getDistanceMiles(center, east)).toBeCloseTo(27.5, 0);
});

it.each([
  ['Seattle', { lat: 47.61, lon: -122.33 }],
  ['Key West', { lat: 24.56, lon: -81.78 }],
  ['Bangor', { lat: 44.8, lon: -68.77 }],
])('includes %s in the whole-country region', (_city, point) => {
  expect(containsPoint(UNITED_STATES_REGION, point)).toBe(true);
});

it('bounds Guam and Hawaii across the antimeridian', () => {
  const points = [
    { lat: 13, lon: 145 },
    { lat: 21, lon: -157 },
  ];

  expect(getBoundingRegion(points, -157)).toEqual({
    lat: 17,
    lon: 174,
    latDelta: 8,
    lonDelta: 58,
  });
});
