import {
  createDateParser,
  inferDateOrder,
  isAmbiguousDate,
} from '../cells/date';
import { formatPosition, type Problem, type SourcePosition } from '../problems';
import { type HeaderMapping, mapHeader } from './columns';
import { type ParsedRow, parseRow } from './parseRow';
import { type RowCells, RowReader } from './rowReader';
import { formatColumnLetters } from '../spreadsheet/columnLetters';
import type { Table, TableRow } from '../spreadsheet/types';

export interface ParsedTable {
  /** Only the rows that have no problem. */
  rows: ParsedRow[];
  /** Tell the editor how an unclear part of the table was read. */
  notices: string[];
  problems: Problem[];
}

function createRowReader(
  { file, header }: Table,
  { columns }: HeaderMapping,
  { rowNumber, cells }: TableRow,
): RowReader {
  const rowCells: RowCells = {};
  columns.forEach((column, index) => {
    if (column) {
      rowCells[column] = cells[index];
    }
  });
  const row = new RowReader({ file, rowNumber }, rowCells);

  const unlabeledIndex = cells.findIndex(
    (cell, index) => cell !== '' && !header.cells[index],
  );
  if (unlabeledIndex >= 0) {
    row.problems.push({
      ...row.position,
      column: formatColumnLetters(unlabeledIndex),
      message: `"${cells[unlabeledIndex]}" is in a column with no heading. Give the column a heading, or move the cells of this row back under theirs.`,
    });
  }
  return row;
}

function checkUniqueId(
  row: RowReader,
  positionsById: Map<string, SourcePosition>,
): void {
  const id = row.getText('id');
  if (id === undefined) {
    return;
  }
  const firstPosition = positionsById.get(id.toLowerCase());
  if (firstPosition) {
    row.reportProblem(
      'id',
      `The id "${id}" is already used in ${formatPosition(firstPosition)}. Give the newer row its own id, or delete the duplicate.`,
    );
  } else {
    positionsById.set(id.toLowerCase(), row.position);
  }
}

/** `positionsById` holds the ids of earlier tables, and gains those of this one. */
export function parseTable(
  table: Table,
  positionsById: Map<string, SourcePosition>,
): ParsedTable {
  const header = mapHeader(table);
  const readers = table.rows.map((row) => createRowReader(table, header, row));
  const dateTexts = readers.map((row) => row.getText('source_date') ?? '');
  const dateOrder = inferDateOrder(dateTexts);
  const parseSourceDate = createDateParser(dateOrder);

  // A faulty heading is reported once, not again for the empty cell of each row.
  function isCausedByHeader(problem: Problem): boolean {
    return (
      header.problems.length > 0 &&
      !header.columns.some((column) => column === problem.column)
    );
  }

  const rows = readers.flatMap((row) => {
    checkUniqueId(row, positionsById);
    return parseRow(row, parseSourceDate) ?? [];
  });
  const rowProblems = readers
    .flatMap((row) => row.problems)
    .filter((problem) => !isCausedByHeader(problem));

  const notices = header.ignoredHeadings.map(
    (heading) => `The column "${heading}" is not published.`,
  );
  const ambiguousDate = dateTexts.find(isAmbiguousDate);
  if (ambiguousDate) {
    const firstPart = dateOrder === 'dayFirst' ? 'day' : 'month';
    notices.push(
      `Dates such as ${ambiguousDate} were read with the ${firstPart} first.`,
    );
  }
  return { rows, notices, problems: [...header.problems, ...rowProblems] };
}
