import type { ZipRecord } from './types';

/**
 * The ZIP codes of one state that share a prefix, with a circle that contains
 * them. `rows` stays one string until a lookup needs it, so that loading the
 * table allocates about a thousand arrays instead of 42,000 objects.
 *
 * A row is `suffix|latOffset|lonOffset|city`, with offsets from the circle's
 * center. Centers and offsets are integers in 1 / UNITS_PER_DEGREE degrees.
 */
export type ZipGroup = [
  prefix: string,
  state: string,
  centerLat: number,
  centerLon: number,
  radiusMiles: number,
  rows: string,
];

export const ZIP_PREFIX_LENGTH = 3;
export const UNITS_PER_DEGREE = 10_000;
export const ROW_SEPARATOR = ';';
export const FIELD_SEPARATOR = '|';

export function decodeZipGroup(group: ZipGroup): ZipRecord[] {
  const [prefix, state, centerLat, centerLon, , rows] = group;
  return rows.split(ROW_SEPARATOR).map((row) => {
    const [suffix, latOffset, lonOffset, city = ''] =
      row.split(FIELD_SEPARATOR);
    return {
      zip: `${prefix}${suffix}`,
      city,
      state,
      lat: (centerLat + Number(latOffset)) / UNITS_PER_DEGREE,
      lon: (centerLon + Number(lonOffset)) / UNITS_PER_DEGREE,
    };
  });
}
