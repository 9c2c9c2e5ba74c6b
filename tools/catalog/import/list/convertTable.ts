import { createDateParser, inferDateOrder } from '../../cells/date';
import { RowReader } from '../../rows/rowReader';
import type { Table, TableRow } from '../../spreadsheet/types';
import type { PartnerRow } from '../partner/types';
import type { SkipReason } from '../types';
import { convertRecord } from './convertRecord';
import { type ListLayout, ListRecord } from './listRecords';

/** Row numbers start at 0, 1 or 2, or a little later once the first rows are deleted. */
const MAX_FIRST_ROW_NUMBER = 10;

/** The next edition may give a row number to another site, so it cannot be an id. */
function areRowNumbers(ids: string[]): boolean {
  return (
    ids.every((id) => /^\d+$/.test(id)) &&
    ids.some((id) => Number(id) <= MAX_FIRST_ROW_NUMBER)
  );
}

/** Applies what only a whole column shows: whether its ids are row numbers, and the order of its dates. */
function resolveColumns(rows: PartnerRow[]): PartnerRow[] {
  const hasRowNumbers = areRowNumbers(
    rows.flatMap(({ cells }) => cells.id || []),
  );
  const parseDate = createDateParser(
    inferDateOrder(rows.map(({ cells }) => cells.source_date ?? '')),
  );
  return rows.map((row) => {
    const reader = new RowReader(row.position, row.cells);
    const timestamp = reader.readCell('source_date', parseDate);
    return {
      ...row,
      problems: [...row.problems, ...reader.problems],
      cells: {
        ...row.cells,
        id: hasRowNumbers ? '' : row.cells.id,
        source_date: timestamp?.slice(0, 10),
      },
    };
  });
}

export function convertTable(
  { file, header, rows, problems }: Table,
  layout: ListLayout,
  serviceTypeIds: string[],
): PartnerRow[] {
  // A problem with no row number applies to the whole sheet.
  const unclearRowNumbers = new Set(problems.map(({ rowNumber }) => rowNumber));

  function findSkipReason({
    rowNumber,
    cells,
  }: TableRow): SkipReason | undefined {
    if (unclearRowNumbers.has(rowNumber) || unclearRowNumbers.has(undefined)) {
      return 'hidden, struck through or not calculated';
    }
    return cells.slice(header.cells.length).some(Boolean)
      ? 'more cells than headings'
      : undefined;
  }

  return resolveColumns(
    rows.map((tableRow) => {
      const { rowNumber, cells } = tableRow;
      const row = convertRecord(
        new ListRecord({ file, rowNumber }, cells, layout),
        serviceTypeIds,
      );
      return { ...row, skipReason: findSkipReason(tableRow) ?? row.skipReason };
    }),
  );
}
