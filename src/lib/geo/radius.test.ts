import { getNextRadius } from './radius';

describe('getNextRadius', () => {
  it.each([
    [10, 25],
    [25, 50],
    [50, 100],
    [100, null],
  ])('widens %d to %s', (radiusMiles, expectedMiles) => {
    expect(getNextRadius(radiusMiles)).toBe(expectedMiles);
  });
});
