import { getDistanceMiles } from '@/lib/geo/distance';
import { listZipRecords } from '@/lib/geo/zipTable';
import {
  createNationwideResource,
  createResource,
} from '@test/factories/resource';

import { getZipCoverage } from './zipCoverage';

describe('getZipCoverage', () => {
  it.each([
    ['Chicago', 41.88, -87.63],
    ['northern Alaska', 71.1, -156.2],
    ['American Samoa', -14.3, -170.7],
  ])(
    'agrees with a scan of every ZIP code for a resource in %s',
    (_, lat, lon) => {
      const zipRecords = listZipRecords();
      const nearbyRecords = zipRecords.filter(
        (record) => getDistanceMiles(record, { lat, lon }) <= 25,
      );

      const coverage = getZipCoverage([createResource({ lat, lon })]);

      expect(coverage).toBeGreaterThan(0);
      expect(coverage).toBe(nearbyRecords.length / zipRecords.length);
    },
  );

  it('does not count a nationwide resource', () => {
    expect(getZipCoverage([createNationwideResource()])).toBe(0);
  });
});
