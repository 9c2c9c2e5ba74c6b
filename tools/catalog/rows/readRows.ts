import { MAX_RESOURCE_COUNT } from '@/lib/catalog/feedLimits';

import {
  createDateParser,
  inferDateOrder,
  isAmbiguousDate,
} from '../cells/date';
import {
  collectProblems,
  createFileError,
  formatPosition,
  type Problem,
  type SourcePosition,
} from '../problems';
import { readTables } from '../spreadsheet/readTables';
import type { Table, TableRow } from '../spreadsheet/types';
import { formatNumber } from '../text';
import { type HeaderMapping, isEditorHeader, mapHeader } from './columns';
import { type ParsedRow, parseRow } from './parseRow';
import { type RowCells, RowReader } from './rowReader';

export interface ParsedTable {
  file: string;
  /** Only the rows that have no problem. */
  rows: ParsedRow[];
  /** Tell the editor how an unclear part of the table was read. */
  notices: string[];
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
      column: String(unlabeledIndex + 1),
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

function parseTable(
  table: Table,
  positionsById: Map<string, SourcePosition>,
  problems: Problem[],
): ParsedTable {
  const header = mapHeader(table);
  const readers = table.rows.map((row) => createRowReader(table, header, row));
  const dateTexts = readers.map((row) => row.getText('source_date') ?? '');
  const dateOrder = inferDateOrder(dateTexts, table.hasForeignLocale);
  const parseSourceDate = createDateParser(dateOrder);

  // A faulty heading is reported once, not again for the empty cell of each row.
  function isCausedByHeader(problem: Problem): boolean {
    return (
      header.problems.length > 0 &&
      !header.columns.some((column) => column === problem.column)
    );
  }

  problems.push(...header.problems);
  const rows = readers.flatMap((row) => {
    checkUniqueId(row, positionsById);
    const parsedRow = parseRow(row, parseSourceDate);
    problems.push(
      ...row.problems.filter((problem) => !isCausedByHeader(problem)),
    );
    return parsedRow ?? [];
  });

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
  return { file: table.file, rows, notices };
}

async function readEditorTables(filePath: string): Promise<Table[]> {
  const tables = await readTables(filePath, isEditorHeader);
  if (tables.length === 0) {
    throw createFileError(
      filePath,
      'No header row was found. Put the headings id, name and service_types in a row above the resources. A federal file must go through "import" first.',
    );
  }
  if (tables.every(({ rows }) => rows.length === 0)) {
    throw createFileError(
      filePath,
      'There are no rows below the header. Add resources, or leave this file out.',
    );
  }
  return tables;
}

/** Parses the editor's spreadsheets in order, and returns every problem in any of them. */
export async function readRows(
  filePaths: string[],
): Promise<{ tables: ParsedTable[]; problems: Problem[] }> {
  const problems: Problem[] = [];
  const tables: Table[] = [];
  for (const filePath of filePaths) {
    tables.push(
      ...((await collectProblems(readEditorTables(filePath), problems)) ?? []),
    );
    const rowCount = tables.reduce((sum, { rows }) => sum + rows.length, 0);
    if (rowCount > MAX_RESOURCE_COUNT) {
      throw createFileError(
        filePath,
        `With this file there are ${formatNumber(rowCount)} rows, and the app accepts at most ${formatNumber(MAX_RESOURCE_COUNT)}. Remove some rows.`,
      );
    }
  }

  const positionsById = new Map<string, SourcePosition>();
  return {
    tables: tables.map((table) => parseTable(table, positionsById, problems)),
    problems,
  };
}
