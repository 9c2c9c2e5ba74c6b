import {
  createDateParser,
  inferDateOrder,
  isAmbiguousDate,
} from '../cells/date';
import type { Problem } from '../problems';
import { type Column, type HeaderMapping, mapHeader } from './columns';
import type { RowCells } from './rowReader';
import type { SourceRow } from './types';
import { formatColumnLetters } from '../spreadsheet/columnLetters';
import type { Table } from '../spreadsheet/types';

interface MappedTable {
  /** Empty if the header has a problem, which each row would repeat. */
  rows: SourceRow[];
  notices: string[];
  problems: Problem[];
}

function mapCells({ columns }: HeaderMapping, cells: string[]): RowCells {
  const rowCells: RowCells = {};
  columns.forEach((column, index) => {
    if (column) {
      rowCells[column] = cells[index];
    }
  });
  return rowCells;
}

function findUnlabeledCells({ file, header, rows }: Table): Problem[] {
  return rows.flatMap(({ rowNumber, cells }) => {
    const columnIndex = cells.findIndex(
      (cell, index) => cell !== '' && !header.cells[index],
    );
    if (columnIndex < 0) {
      return [];
    }
    return {
      file,
      rowNumber,
      column: formatColumnLetters(columnIndex),
      message:
        'The cell is in a column with no heading. Give the column a heading, or move the cells of this row back under theirs.',
    };
  });
}

/** Assigns the cells of `table` to the columns that its headings name. */
export function mapTable(table: Table, requiredColumns: Column[]): MappedTable {
  const header = mapHeader(table, requiredColumns);
  if (header.problems.length > 0) {
    const problems = [...header.problems, ...table.problems];
    return { rows: [], notices: [], problems };
  }

  const dateIndex = header.columns.indexOf('source_date');
  const dateTexts = table.rows.map(({ cells }) => cells[dateIndex] ?? '');
  const dateOrder = inferDateOrder(dateTexts);
  const parseSourceDate = createDateParser(dateOrder);
  const rows = table.rows.map(({ rowNumber, cells }) => ({
    position: { file: table.file, rowNumber },
    cells: mapCells(header, cells),
    parseSourceDate,
  }));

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
  const problems = [...table.problems, ...findUnlabeledCells(table)];
  return { rows, notices, problems };
}
