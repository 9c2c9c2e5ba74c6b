import { createSiteIndex } from './siteIndex';
import type { ParsedRow } from '../rows/parseRow';

export interface Duplicate {
  skippedRow: ParsedRow;
  keptRow: ParsedRow;
}

/**
 * Skips each row that repeats an earlier file's organization at the same
 * address. Rows of one file are all kept: they are that site's programs.
 */
export function removeDuplicates(files: { rows: ParsedRow[] }[]): {
  rows: ParsedRow[];
  duplicates: Duplicate[];
} {
  const earlierSites = createSiteIndex();
  const duplicates: Duplicate[] = [];
  const rows = files.flatMap((file) => {
    const newRows: ParsedRow[] = [];
    for (const row of file.rows) {
      // Skipping a confidential row would leave only the public copy of its address.
      const keptRow = row.isConfidential
        ? undefined
        : earlierSites.findSameSite(row);
      if (keptRow) {
        duplicates.push({ skippedRow: row, keptRow });
      } else {
        newRows.push(row);
      }
    }
    newRows.forEach(earlierSites.addRow);
    return newRows;
  });
  return { rows, duplicates };
}
