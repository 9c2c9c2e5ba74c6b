import { mergeDuplicates } from './duplicates';
import type { ParsedFiles } from '../rows/parseFiles';
import type { ParsedRow } from '../rows/parseRow';

/**
 * Returns the imported rows that would have been merged with a closed row, and
 * would otherwise list its site again. A row with a correction is never one.
 */
export function findCopiesOfClosedRows({
  files,
  closedRows,
  correctedRows,
}: ParsedFiles): ParsedRow[] {
  const closedIds = new Set(closedRows.map(({ resource }) => resource.id));
  const states = new Set(closedRows.map(({ address }) => address.state));
  const candidateRows = files
    .filter(({ isImported }) => isImported)
    .flatMap(({ rows }) => rows)
    .filter((row) => states.has(row.address.state) && !correctedRows.has(row));
  return mergeDuplicates([{ rows: closedRows }, { rows: candidateRows }])
    .duplicates.filter(({ keptRow }) => closedIds.has(keptRow.resource.id))
    .map(({ skippedRow }) => skippedRow);
}
