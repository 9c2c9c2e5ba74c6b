import type { FileLayout } from './types';
import {
  createFileError,
  InputError,
  type SourcePosition,
} from '../../problems';
import type { Table } from '../../spreadsheet/types';
import { formatCount, formatNumber } from '../../text';

/** A complete edition has at least this share of the typical row count. */
const MIN_ROW_SHARE = 0.8;

/** A file this short, with a whole last row, is a sample that someone made to try the importer. */
const MAX_SAMPLE_ROW_COUNT = 500;

export function createIncompleteError(
  position: SourcePosition,
  { downloadUrl }: FileLayout,
): InputError {
  return new InputError([
    {
      ...position,
      message: `The file ends in the middle of this row, so the download was cut short. Download it again from ${downloadUrl}`,
    },
  ]);
}

/** Throws an InputError if the download of `table` stopped before its end. */
export function assertComplete(
  { file, rows }: Table,
  layout: FileLayout,
): void {
  const lastRow = rows.at(-1);
  const earlierRows = rows.slice(0, -1);
  if (
    lastRow &&
    earlierRows.length > 0 &&
    earlierRows.every(({ cells }) => cells.length > lastRow.cells.length)
  ) {
    throw createIncompleteError({ file, rowNumber: lastRow.rowNumber }, layout);
  }

  if (
    rows.length > MAX_SAMPLE_ROW_COUNT &&
    rows.length < MIN_ROW_SHARE * layout.typicalRowCount
  ) {
    throw createFileError(
      file,
      `This file has ${formatCount(rows.length, 'row')}, and a complete one has about ${formatNumber(layout.typicalRowCount)}, so it was cut short. Download it again from ${layout.downloadUrl}`,
    );
  }
}
