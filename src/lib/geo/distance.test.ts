import fc from 'fast-check';

import { createRadiusPredicate, getRoundedDistanceMiles } from './distance';

const CHICAGO = { lat: 41.88, lon: -87.63 };

describe('getRoundedDistanceMiles', () => {
  it.each([
    [CHICAGO, CHICAGO, 0],
    [CHICAGO, { ...CHICAGO, lat: 42.88 }, 69.1],
    [{ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 69.1],
    [{ lat: 60, lon: 0 }, { lat: 60, lon: 1 }, 34.5],
  ])('measures %j to %j as %d', (from, to, expectedMiles) => {
    expect(getRoundedDistanceMiles(from, to)).toBe(expectedMiles);
  });
});

describe('createRadiusPredicate', () => {
  it('agrees with the rounded distance', () => {
    const isWithinRadius = createRadiusPredicate(CHICAGO, 25);
    const offset = fc
      .integer({ min: -500, max: 500 })
      .map((value) => value / 1000);

    fc.assert(
      fc.property(offset, offset, (latOffset, lonOffset) => {
        const point = {
          lat: CHICAGO.lat + latOffset,
          lon: CHICAGO.lon + lonOffset,
        };

        expect(isWithinRadius(point)).toBe(
          getRoundedDistanceMiles(CHICAGO, point) <= 25,
        );
      }),
    );
  });
});
