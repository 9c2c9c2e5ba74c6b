import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getDistanceMiles } from '@/lib/geo/distance';
import { isInUnitedStates } from '@/lib/geo/nationalBorder';
import { findTowns } from '@/lib/geo/townSearch';
import { bundledZipLookup } from '@/lib/geo/zipTable';

import { TOWN_TABLE_DIRECTORY, ZIP_TABLE_PATH } from './assetPaths';
import { generateTownTable } from './generateTownTable';
import { generateZipTable } from './generateZipTable';
import { loadPopulatedPlaces } from './populatedPlaces';
import { listTowns } from './towns';
import { loadZipRecords } from './zipRecords';

const places = loadPopulatedPlaces();
const records = loadZipRecords(places);

describe('the bundled town table', () => {
  it('equals the output of `npm run generate:geography`', () => {
    const textByFileName = generateTownTable(listTowns(places, records));

    const staleFileNames = [...textByFileName.keys()].filter(
      (fileName) =>
        readFileSync(path.join(TOWN_TABLE_DIRECTORY, fileName), 'utf8') !==
        textByFileName.get(fileName),
    );

    expect(staleFileNames).toEqual([]);
  });

  it('has the town of every ZIP code', () => {
    const missingRecords = records.filter(
      ({ city, state }) =>
        !findTowns(city).some((town) => town.state === state),
    );

    expect(missingRecords).toEqual([]);
  });
});

describe('the bundled ZIP table', () => {
  it('equals the output of `npm run generate:geography`', () => {
    const isCurrent =
      readFileSync(ZIP_TABLE_PATH, 'utf8') === generateZipTable(records);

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
          fc.pre(isInUnitedStates(point));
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
