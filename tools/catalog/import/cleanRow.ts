import type { Resource } from '@/lib/catalog/types';
import { parsePhone } from '@/lib/format/phone';

import type { SkipReason } from './types';
import type { Column } from '../rows/columns';
import { parseRow } from '../rows/parseRow';
import { type RowCells, RowReader } from '../rows/rowReader';

/** A site is still worth listing without these. */
const OPTIONAL_COLUMNS: Column[] = ['zip', 'phone', 'website', 'source_date'];

/** Returns the cells that have a shorter or more readable form than the publisher's. */
function formatParsedCells({
  zip,
  lat,
  lon,
  phone,
  website,
  updatedAt,
}: Resource): RowCells {
  const { displayText, extension } = parsePhone(phone ?? '') ?? {};
  return {
    zip,
    lat: String(lat),
    lon: String(lon),
    // Excel would turn bare digits into a number.
    phone: extension ? `${displayText} ext. ${extension}` : displayText,
    website,
    source_date: updatedAt?.slice(0, 10),
  };
}

/**
 * Passes `cells` through the checks of `build`, so that an imported file always
 * builds. Returns them with faulty optional cells emptied, or why they are unusable.
 */
export function cleanRow(
  cells: RowCells,
  parseSourceDate: (text: string) => string,
): RowCells | SkipReason {
  const row = new RowReader({ file: '' }, cells);
  if (!row.hasValue('street') || !row.hasValue('lat') || !row.hasValue('lon')) {
    return 'no public address or coordinates';
  }
  const parsedRow = parseRow(row, parseSourceDate);
  if (parsedRow?.isConfidential) {
    return 'no public address or coordinates';
  }
  if (parsedRow) {
    return { ...cells, ...formatParsedCells(parsedRow.resource) };
  }

  const faultyColumns = row.problems.map(({ column }) => column);
  const optionalColumn = OPTIONAL_COLUMNS.find((column) =>
    faultyColumns.includes(column),
  );
  if (optionalColumn) {
    return cleanRow({ ...cells, [optionalColumn]: '' }, parseSourceDate);
  }
  return faultyColumns.includes('lat') || faultyColumns.includes('lon')
    ? 'coordinates far from the ZIP code'
    : 'unreadable id, name or address';
}
