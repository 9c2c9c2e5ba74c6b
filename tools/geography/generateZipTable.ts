import path from 'node:path';

import { getDistanceMiles } from '@/lib/geo/distance';
import type { ZipRecord } from '@/lib/geo/types';
import {
  FIELD_SEPARATOR,
  ROW_SEPARATOR,
  UNITS_PER_DEGREE,
  ZIP_PREFIX_LENGTH,
  type ZipGroup,
} from '@/lib/geo/zipTableFormat';

import { loadZipRecords } from './zipRecords';

export const ZIP_TABLE_PATH = path.join(
  __dirname,
  '../../assets/data/zipTable.json',
);

interface RecordGroup {
  prefix: string;
  state: string;
  records: ZipRecord[];
}

function convertToUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

function getMidpoint(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

function groupRecords(records: ZipRecord[]): RecordGroup[] {
  const groupsByKey = new Map<string, RecordGroup>();
  for (const record of records) {
    const { state } = record;
    const prefix = record.zip.slice(0, ZIP_PREFIX_LENGTH);
    const key = `${prefix}${state}`;
    const group = groupsByKey.get(key) ?? { prefix, state, records: [] };
    group.records.push(record);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

function encodeZipGroup({ prefix, state, records }: RecordGroup): ZipGroup {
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
export function generateZipTable(): string {
  const lines = groupRecords(loadZipRecords()).map((group) =>
    JSON.stringify(encodeZipGroup(group)),
  );
  return `[\n${lines.join(',\n')}\n]\n`;
}
