import type { Resource } from '@/lib/catalog/types';
import { bundledZipLookup } from '@/lib/geo/zipTable';

import { createDateParser } from '../cells/date';
import type { Problem } from '../problems';
import type { Column } from '../rows/columns';
import { parseRow } from '../rows/parseRow';
import { type RowCells, RowReader } from '../rows/rowReader';
import { createLookupKey } from '../text';
import type { ImportedRow } from './types';

/** A resource is still worth listing without these. */
const OPTIONAL_COLUMNS: Column[] = [
  'zip',
  'lat',
  'lon',
  'phone',
  'text_number',
  'website',
  'description',
  'languages',
  'cost',
  'hours',
  'source_date',
];

const parseSourceDate = createDateParser('monthFirst');

interface CleanedRow {
  /** Null if a required cell is faulty. */
  cells: RowCells | null;
  /** The faults of the emptied cells, or of the required cells if `cells` is null. */
  problems: Problem[];
}

/** Excel would turn the bare digits of `dialString` into a number. */
function formatNumberCell(dialString?: string): string | undefined {
  return dialString?.replace(/^\+1(\d{3})(\d{3})/, '($1) $2-');
}

/** Returns the cells that have a shorter or more readable form than the publisher's. */
function formatParsedCells({
  street,
  zip,
  lat,
  lon,
  isLocationApproximate,
  phone,
  textNumber,
  textKeyword,
  website,
  updatedAt,
}: Resource): RowCells {
  return {
    // A confidential resource has none of these four, so no spreadsheet keeps them.
    street,
    zip,
    lat: isLocationApproximate ? undefined : lat?.toString(),
    lon: isLocationApproximate ? undefined : lon?.toString(),
    phone: formatNumberCell(phone),
    text_number: formatNumberCell(textNumber),
    text_keyword: textKeyword,
    website,
    source_date: updatedAt?.slice(0, 10),
  };
}

function areCoordinatesInCity({ lat, lon, city = '' }: RowCells): boolean {
  const nearestZip = bundledZipLookup.findNearest({
    lat: Number(lat) || 0,
    lon: Number(lon) || 0,
  });
  return (
    nearestZip !== null &&
    createLookupKey(nearestZip.city) === createLookupKey(city)
  );
}

/** If the coordinates and the ZIP code disagree, the city decides which of them is wrong. */
function omitFaultyCell(cells: RowCells, column: Column): RowCells {
  if (column !== 'lat' && column !== 'lon') {
    return { ...cells, [column]: '' };
  }
  return cells.zip && areCoordinatesInCity(cells)
    ? { ...cells, zip: '' }
    : { ...cells, lat: '', lon: '' };
}

function isOmittable(cells: RowCells, column: Column): boolean {
  const isCoordinate = column === 'lat' || column === 'lon';
  return Boolean(isCoordinate ? cells.lat || cells.lon : cells[column]);
}

/**
 * Passes a row through the checks of `build`, so that an imported file always
 * builds. Empties faulty optional cells one at a time until the row passes.
 */
export function cleanRow({ position, cells }: ImportedRow): CleanedRow {
  const row = new RowReader(position, cells);
  const parsedRow = parseRow(row, parseSourceDate);
  if (parsedRow) {
    return {
      cells: { ...cells, ...formatParsedCells(parsedRow.resource) },
      problems: [],
    };
  }

  for (const column of OPTIONAL_COLUMNS) {
    const problem = row.problems.find((item) => item.column === column);
    if (problem && isOmittable(cells, column)) {
      const cleanedRow = cleanRow({
        position,
        cells: omitFaultyCell(cells, column),
      });
      return { ...cleanedRow, problems: [problem, ...cleanedRow.problems] };
    }
  }
  return { cells: null, problems: row.problems };
}
