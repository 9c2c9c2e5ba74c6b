import fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { getDistanceMiles } from '@/lib/geo/distance';
import { bundledZipLookup } from '@/lib/geo/zipTable';

import { generateZipTable, ZIP_TABLE_PATH } from './generateZipTable';
import { loadZipRecords } from './zipRecords';

describe('the bundled ZIP table', () => {
  const records = loadZipRecords();

  it('equals the output of `npm run generate:zip-table`', () => {
    const isCurrent =
      readFileSync(ZIP_TABLE_PATH, 'utf8') === generateZipTable();

    expect(isCurrent).toBe(true);
  });

  it('decodes to the source records', () => {
    const decodedRecords = records.map(({ zip }) =>
      bundledZipLookup.findByZip(zip),
    );

    expect(decodedRecords).toEqual(records);
  });

  it('finds the same nearest distance as a scan of every record', () => {
    const offset = fc.double({ min: -0.9, max: 0.9, noNaN: true });
    const index = fc.nat(records.length - 1);

    fc.assert(
      fc.property(
        index,
        offset,
        offset,
        (recordIndex, latOffset, lonOffset) => {
          const { lat, lon } = records[recordIndex];
          const point = { lat: lat + latOffset, lon: lon + lonOffset };
          const expectedMiles = Math.min(
            ...records.map((record) => getDistanceMiles(point, record)),
          );

          const nearestRecord = bundledZipLookup.findNearest(point);

          expect(getDistanceMiles(point, nearestRecord)).toBe(expectedMiles);
        },
      ),
      { numRuns: 30 },
    );
  });
});
