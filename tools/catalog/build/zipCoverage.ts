import { isLocalResource } from '@/lib/catalog/resourceScope';
import type { Resource } from '@/lib/catalog/types';
import { type Coordinates, getDistanceMiles } from '@/lib/geo/distance';
import { DEFAULT_RADIUS_MILES } from '@/lib/geo/radius';
import { listZipRecords } from '@/lib/geo/zipTable';

// A cell spans over DEFAULT_RADIUS_MILES each way, even in northern Alaska.
const CELL_HEIGHT_DEGREES = 0.4;
const CELL_WIDTH_DEGREES = 1.2;
const CELLS_PER_ROW = 360 / CELL_WIDTH_DEGREES;

/** From a cell's index to its own and to those of the eight cells around it. */
const CELL_INDEX_OFFSETS = [0, -1, 1].flatMap((columnOffset) =>
  [0, -1, 1].map((rowOffset) => rowOffset * CELLS_PER_ROW + columnOffset),
);

function getCellIndex({ lat, lon }: Coordinates): number {
  return (
    Math.floor(lat / CELL_HEIGHT_DEGREES) * CELLS_PER_ROW +
    Math.floor(lon / CELL_WIDTH_DEGREES)
  );
}

/** Returns a test for whether a point has one of the local `resources` within DEFAULT_RADIUS_MILES. */
export function createCoverageTest(
  resources: Resource[],
): (point: Coordinates) => boolean {
  const locationsByCellIndex = new Map<number, Coordinates[]>();
  for (const { lat, lon } of resources.filter(isLocalResource)) {
    const cellIndex = getCellIndex({ lat, lon });
    const locations = locationsByCellIndex.get(cellIndex) ?? [];
    locations.push({ lat, lon });
    locationsByCellIndex.set(cellIndex, locations);
  }

  return (point) => {
    const cellIndex = getCellIndex(point);
    return CELL_INDEX_OFFSETS.some((offset) =>
      locationsByCellIndex
        .get(cellIndex + offset)
        ?.some(
          (location) =>
            getDistanceMiles(point, location) <= DEFAULT_RADIUS_MILES,
        ),
    );
  };
}

/** Returns the share of ZIP codes, from 0 to 1, that have a local resource within DEFAULT_RADIUS_MILES. */
export function getZipCoverage(resources: Resource[]): number {
  const zipRecords = listZipRecords();
  return (
    zipRecords.filter(createCoverageTest(resources)).length / zipRecords.length
  );
}
