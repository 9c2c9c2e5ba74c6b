import { createDateParser } from '../../cells/date';
import { findExposedRows } from '../../confidential/exposedRows';
import { parseRow } from '../../rows/parseRow';
import { RowReader } from '../../rows/rowReader';
import type { ImportResult } from '../types';

/** Skips the rows whose address `release` would withhold, so that the output neither keeps it nor stops `build`. */
export function skipExposedRows(result: ImportResult): ImportResult {
  if (!result.rows.some(({ cells }) => cells.is_confidential === 'yes')) {
    return result;
  }
  const parseDate = createDateParser('monthFirst');
  const rows = result.rows.flatMap(
    ({ position, cells }) =>
      parseRow(new RowReader(position, cells), parseDate) ?? [],
  );
  const { withheldRows } = findExposedRows(
    [{ title: '', isImported: true, rows, notices: [] }],
    rows.filter(({ isConfidential }) => isConfidential),
    new Set(),
  );
  const positions = new Set(withheldRows.map(({ row }) => row.position));
  return {
    ...result,
    rows: result.rows.filter(({ position }) => !positions.has(position)),
    skippedRows: result.skippedRows.concat(
      [...positions].map((position) => ({
        position,
        reason: 'possibly part of a shelter',
        problems: [],
      })),
    ),
  };
}
