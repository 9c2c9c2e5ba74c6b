import { bundledZipLookup } from '@/lib/geo/zipTable';

import { getZipRadiusMiles } from './zipRadius';

describe('getZipRadiusMiles', () => {
  it.each([
    ['Framingham, MA', '01702'],
    ['Dearborn, MI', '48126'],
  ])('is small for the densely settled %s', (_, zip) => {
    expect(getZipRadiusMiles(bundledZipLookup.findByZip(zip))).toBe(20);
  });

  it.each([
    ['Valentine, NE', '69201', 45],
    ['Tonopah, NV', '89049', 90],
    ['Barrow, AK', '99723', 90],
  ])('is large for the remote %s', (_, zip, minMiles) => {
    expect(getZipRadiusMiles(bundledZipLookup.findByZip(zip))).toBeGreaterThan(
      minMiles,
    );
  });
});
