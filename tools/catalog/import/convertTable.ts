import { createDateParser } from '../cells/date';
import type { RowCells } from '../rows/rowReader';
import { getBuildingWords } from '../rows/streetWords';
import type { Table } from '../spreadsheet/types';
import { createLookupKey } from '../text';
import { cleanRow } from './cleanRow';
import type { Importer, SkipReason } from './types';

const SHELTER_REASON: SkipReason = 'domestic-violence site or shelter';

interface Conversion {
  /** In the order of their ids. */
  rows: RowCells[];
  skipCounts: Map<SkipReason, number>;
}

function createAddressKey({ street = '', city, state }: RowCells): string {
  return createLookupKey([...getBuildingWords(street), city, state].join(' '));
}

function compareIds(left: RowCells, right: RowCells): number {
  return (left.id ?? '') < (right.id ?? '') ? -1 : 1;
}

/** Converts a publisher's rows into an editor's, and counts those that it skips. */
export function convertTable(importer: Importer, table: Table): Conversion {
  const parseSourceDate = createDateParser('monthFirst');
  const skipCounts = new Map<SkipReason, number>();
  function countSkip(reason: SkipReason): void {
    skipCounts.set(reason, (skipCounts.get(reason) ?? 0) + 1);
  }

  const usableRows: RowCells[] = [];
  const shelterAddressKeys = new Set<string>();
  for (const { cells } of table.rows) {
    const getCell = (heading: string): string =>
      cells[table.header.cells.indexOf(heading)] ?? '';
    const result =
      importer.findSkipReason(getCell) ??
      cleanRow(importer.convertRow(getCell), parseSourceDate);
    if (result === SHELTER_REASON) {
      shelterAddressKeys.add(createAddressKey(importer.convertRow(getCell)));
    }
    if (typeof result === 'string') {
      countSkip(result);
    } else {
      usableRows.push(result);
    }
  }

  const rowsBySiteKey = new Map<string, RowCells>();
  // The lowest id of a repeated site wins, whatever order the publisher's next file has.
  for (const row of usableRows.sort(compareIds)) {
    const addressKey = createAddressKey(row);
    const siteKey = `${createLookupKey(row.name ?? '')}|${addressKey}`;
    if (shelterAddressKeys.has(addressKey)) {
      countSkip(SHELTER_REASON);
    } else if (rowsBySiteKey.has(siteKey)) {
      countSkip('repeats a name and address');
    } else {
      rowsBySiteKey.set(siteKey, row);
    }
  }
  return { rows: [...rowsBySiteKey.values()], skipCounts };
}
