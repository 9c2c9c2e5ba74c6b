import { getDistanceMiles } from '@/lib/geo/distance';
import { resolveZipLocation } from '@/lib/userData/currentLocation';

const MAX_NEAREST_ZIP_MILES = 100;

const ZIP_RECORDS = [
  { zip: '60601', city: 'Chicago', state: 'IL', lat: 41.88, lon: -87.63 },
  { zip: '48126', city: 'Dearborn', state: 'MI', lat: 42.33, lon: -83.18 },
  { zip: '68850', city: 'Lexington', state: 'NE', lat: 40.78, lon: -99.74 },
  { zip: '10001', city: 'New York', state: 'NY', lat: 40.75, lon: -74 },
  { zip: '02108', city: 'Boston', state: 'MA', lat: 42.36, lon: -71.06 },
  { zip: '00901', city: 'San Juan', state: 'PR', lat: 18.47, lon: -66.1 },
];

/** A GPS fix near ZIP 02108. Its digits occur in no ZIP record. */
export const BOSTON = { lat: 42.3512, lon: -71.0534 };

/** Returns the location that a user gets by typing `zip`. */
export function createZipLocation(zip) {
  return resolveZipLocation(ZIP_RECORDS.find((record) => record.zip === zip));
}

export function createFakeZipLookup(zipRecords = ZIP_RECORDS) {
  const zipLookup = {
    requestedZips: [],

    findByZip(zip) {
      zipLookup.requestedZips.push(zip);
      return zipRecords.find((record) => record.zip === zip) ?? null;
    },
    findNearest(coordinates) {
      const getMiles = (record) => getDistanceMiles(coordinates, record);
      const [nearestRecord = null] = zipRecords
        .filter((record) => getMiles(record) <= MAX_NEAREST_ZIP_MILES)
        .sort((first, second) => getMiles(first) - getMiles(second));
      return nearestRecord;
    },
  };
  return zipLookup;
}

export function createFakeLocationProvider() {
  const pendingFixes = [];
  const provider = {
    permission: 'undetermined',
    /** What the user answers to the next prompt. */
    promptAnswer: 'precise',
    promptCount: 0,
    areServicesEnabled: true,
    /** Null keeps each fix pending until `resolveFix`. An Error rejects it. */
    position: { lat: 41.88, lon: -87.63 },

    resolveFix(coordinates) {
      pendingFixes.splice(0).forEach((resolve) => resolve(coordinates));
    },

    getPermission: async () => provider.permission,
    hasServicesEnabled: async () => provider.areServicesEnabled,
    async requestPermission() {
      provider.promptCount += 1;
      provider.permission = provider.promptAnswer;
      return provider.permission;
    },
    async getPosition() {
      if (provider.position instanceof Error) {
        throw provider.position;
      }
      return (
        provider.position ??
        new Promise((resolve) => pendingFixes.push(resolve))
      );
    },
  };
  return provider;
}
