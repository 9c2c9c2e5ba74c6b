import { groupBy } from 'es-toolkit';

import { getDistanceMiles } from '@/lib/geo/distance';
import type { ZipRecord } from '@/lib/geo/types';
import {
  FIELD_SEPARATOR,
  ROW_SEPARATOR,
  UNITS_PER_DEGREE,
  ZIP_PREFIX_LENGTH,
  type ZipGroup,
} from '@/lib/geo/zipTableFormat';

function convertToUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

function getMidpoint(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

function getPrefix({ zip }: ZipRecord): string {
  return zip.slice(0, ZIP_PREFIX_LENGTH);
}

function encodeZipGroup(groupKey: string, records: ZipRecord[]): ZipGroup {
  const [prefix = '', state = ''] = groupKey.split(' ');
  const centerLat = convertToUnits(getMidpoint(records.map(({ lat }) => lat)));
  const centerLon = convertToUnits(getMidpoint(records.map(({ lon }) => lon)));
  const center = {
    lat: centerLat / UNITS_PER_DEGREE,
    lon: centerLon / UNITS_PER_DEGREE,
  };
  const radiusMiles = Math.ceil(
    Math.max(...records.map((record) => getDistanceMiles(center, record))),
  );
  const rows = records
    .map(({ zip, lat, lon, city }) =>
      [
        zip.slice(ZIP_PREFIX_LENGTH),
        convertToUnits(lat) - centerLat,
        convertToUnits(lon) - centerLon,
        city,
      ].join(FIELD_SEPARATOR),
    )
    .join(ROW_SEPARATOR);
  return [prefix, state, centerLat, centerLon, radiusMiles, rows];
}

/** Returns the table's JSON text, with one group a line. */
export function generateZipTable(zipRecords: ZipRecord[]): string {
  const groups = groupBy(
    zipRecords,
    (record) => `${getPrefix(record)} ${record.state}`,
  );
  const lines = Object.entries(groups).map(([groupKey, records]) =>
    JSON.stringify(encodeZipGroup(groupKey, records)),
  );
  return `[\n${lines.join(',\n')}\n]\n`;
}
