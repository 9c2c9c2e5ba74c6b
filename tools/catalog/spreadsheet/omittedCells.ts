import { strFromU8, unzipSync } from 'fflate';

import { formatColumnLetters } from './columnLetters';

/** Captures the column letters and the row number. */
const ERROR_CELL_PATTERN = /<c r="([A-Z]+)(\d+)"[^>]* t="e"/g;

/** Captures the first column's letters, and the first and last row numbers. */
const MERGED_RANGE_PATTERN = /<mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

/** Spreadsheet programs number a workbook's sheet files in the order of its tabs. */
export function readSheetXml(
  workbookBytes: Buffer,
  sheetIndex: number,
): string {
  const entryName = `xl/worksheets/sheet${sheetIndex + 1}.xml`;
  const entries = unzipSync(workbookBytes, {
    filter: ({ name }) => name === entryName,
  });
  return strFromU8(entries[entryName] ?? new Uint8Array());
}

/**
 * Fills in the cells of `rows` that read-excel-file returns as empty although
 * Excel shows a value: formula errors, and merged cells below their first row.
 * An `is_confidential` cell that reads as empty would publish an address.
 */
export function restoreOmittedCells(rows: string[][], sheetXml: string): void {
  const columnLetters = (rows[0] ?? []).map((_, index) =>
    formatColumnLetters(index),
  );

  for (const match of sheetXml.matchAll(ERROR_CELL_PATTERN)) {
    const [, letters = '', rowNumber] = match;
    const columnIndex = columnLetters.indexOf(letters);
    const cells = rows[Number(rowNumber) - 1];
    if (cells && columnIndex >= 0) {
      cells[columnIndex] = '#N/A';
    }
  }

  for (const match of sheetXml.matchAll(MERGED_RANGE_PATTERN)) {
    const [, letters = '', firstRowNumber, lastRowNumber] = match;
    const columnIndex = columnLetters.indexOf(letters);
    const mergedRows = rows.slice(
      Number(firstRowNumber) - 1,
      Number(lastRowNumber),
    );
    const text = mergedRows[0]?.[columnIndex];
    if (text !== undefined) {
      for (const cells of mergedRows) {
        cells[columnIndex] = text;
      }
    }
  }
}
