import {
  type Coordinates,
  createRadiusPredicate,
  getDistanceMiles,
} from './distance';
import { isInUnitedStates } from './nationalBorder';
import type { ZipLookup, ZipRecord } from './types';
import {
  decodeZipGroup,
  UNITS_PER_DEGREE,
  ZIP_PREFIX_LENGTH,
  type ZipGroup,
} from './zipTableFormat';

/** A point farther than this from every ZIP code is at sea or in a wilderness. */
const MAX_NEAREST_DISTANCE_MILES = 100;

/** The border's polygon is simplified, and leaves out the centers of a few border towns. */
const BORDER_TOLERANCE_MILES = 0.5;

interface ZipArea extends Coordinates {
  radiusMiles: number;
  /** Returns false if no record of the area can be within MAX_NEAREST_DISTANCE_MILES of `point`. */
  isInRange: (point: Coordinates) => boolean;
  group: ZipGroup;
  /** Null until a lookup needs the group's rows. */
  records: ZipRecord[] | null;
}

interface ZipIndex {
  areas: ZipArea[];
  areasByPrefix: Map<string, ZipArea[]>;
}

let cachedIndex: ZipIndex | null = null;

function createIndex(): ZipIndex {
  // An import would evaluate the table at launch.
  const groups: ZipGroup[] = require('@assets/data/zipTable.json');
  const areasByPrefix = new Map<string, ZipArea[]>();
  const areas = groups.map((group) => {
    const [prefix, , centerLat, centerLon, radiusMiles] = group;
    const lat = centerLat / UNITS_PER_DEGREE;
    const lon = centerLon / UNITS_PER_DEGREE;
    const rangeMiles = radiusMiles + MAX_NEAREST_DISTANCE_MILES;
    const area: ZipArea = {
      lat,
      lon,
      radiusMiles,
      isInRange: createRadiusPredicate({ lat, lon }, rangeMiles),
      group,
      records: null,
    };
    areasByPrefix.set(prefix, (areasByPrefix.get(prefix) ?? []).concat(area));
    return area;
  });
  return { areas, areasByPrefix };
}

function getIndex(): ZipIndex {
  cachedIndex ??= createIndex();
  return cachedIndex;
}

function getRecords(area: ZipArea): ZipRecord[] {
  area.records ??= decodeZipGroup(area.group);
  return area.records;
}

function findByZip(zip: string): ZipRecord | null {
  const areas = getIndex().areasByPrefix.get(zip.slice(0, ZIP_PREFIX_LENGTH));
  for (const area of areas ?? []) {
    const match = getRecords(area).find((record) => record.zip === zip);
    if (match) {
      return match;
    }
  }
  return null;
}

/** Returns the areas in range of `coordinates`, each with a lower bound on the distance to its records, nearest first. */
function findCandidateAreas(
  coordinates: Coordinates,
): { area: ZipArea; minDistanceMiles: number }[] {
  return getIndex()
    .areas.filter((area) => area.isInRange(coordinates))
    .map((area) => ({
      area,
      minDistanceMiles: getDistanceMiles(coordinates, area) - area.radiusMiles,
    }))
    .sort((left, right) => left.minDistanceMiles - right.minDistanceMiles);
}

function findNearest(coordinates: Coordinates): ZipRecord | null {
  let nearestRecord: ZipRecord | null = null;
  let nearestDistanceMiles = isInUnitedStates(coordinates)
    ? MAX_NEAREST_DISTANCE_MILES
    : BORDER_TOLERANCE_MILES;

  for (const { area, minDistanceMiles } of findCandidateAreas(coordinates)) {
    if (minDistanceMiles > nearestDistanceMiles) {
      break;
    }
    for (const record of getRecords(area)) {
      const distanceMiles = getDistanceMiles(coordinates, record);
      if (distanceMiles < nearestDistanceMiles) {
        nearestRecord = record;
        nearestDistanceMiles = distanceMiles;
      }
    }
  }
  return nearestRecord;
}

/** Decodes the whole table, which is too slow for the app. */
export function listZipRecords(): ZipRecord[] {
  return getIndex().areas.flatMap(getRecords);
}

/** Looks ZIP codes up in the bundled table, which loads on first use. */
export const bundledZipLookup: ZipLookup = { findByZip, findNearest };
