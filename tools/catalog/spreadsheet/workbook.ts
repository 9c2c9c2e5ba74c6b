import { isValid } from 'date-fns';
import {
  type Cell,
  type CellValue,
  type Row,
  ValueType,
  type Worksheet,
} from 'exceljs';

import type { Problem } from '../problems';
import { cleanCell } from './cleanCell';
import { loadWorkbook } from './loadWorkbook';
import type { Sheet } from './types';

/** A time with no date falls on the day before Excel's calendar starts. */
const TIME_ONLY_YEAR = 1899;

/** Returns `YYYY-MM-DD`, `HH:mm`, or what Excel shows for a number that is too large for a date. */
function formatDateValue(date: Date): string {
  if (!isValid(date) || date.getUTCFullYear() > 9999) {
    return '########';
  }
  const timestamp = date.toISOString();
  return date.getUTCFullYear() === TIME_ONLY_YEAR
    ? timestamp.slice(11, 16)
    : timestamp.slice(0, 10);
}

function formatValue(value: CellValue): string {
  if (value === null || typeof value !== 'object') {
    return String(value ?? '');
  }
  if (value instanceof Date) {
    return formatDateValue(value);
  }
  return 'richText' in value
    ? value.richText.map(({ text }) => text).join('')
    : '#N/A';
}

/** A merged cell counts for each of its rows, but only for its first column. */
function getCellText({ col, master }: Cell): string {
  if (col !== master.col) {
    return '';
  }
  const isFormula = master.type === ValueType.Formula;
  return cleanCell(formatValue(isFormula ? master.result : master.value));
}

function listFilledCells(row: Row): Cell[] {
  const cells: Cell[] = [];
  row.eachCell((cell) => cells.push(cell));
  return cells;
}

function getRowTexts(row: Row): string[] {
  const texts: string[] = [];
  row.eachCell((cell, columnNumber) => {
    texts[columnNumber - 1] = getCellText(cell);
  });
  return Array.from(texts, (text = '') => text);
}

function isStruckThrough({ style, value }: Cell): boolean {
  const runs =
    value && typeof value === 'object' && 'richText' in value
      ? value.richText
      : [];
  return [style, ...runs].some(({ font }) => font?.strike);
}

/** Neither guess is safe for such a row: a filter hides rows too. */
function describeUnclearRow(row: Row): string | null {
  if (row.hidden) {
    return 'This row is hidden. Clear the filter or unhide the row to publish it, or else delete it.';
  }
  const struckCell = listFilledCells(row).find(isStruckThrough);
  return struckCell
    ? `Text in cell ${struckCell.address} is struck through. Remove the line to publish it, or else delete the text or the row.`
    : null;
}

/** exceljs has no result for a formula that gives empty text either, so one result vouches for the sheet. */
function findUncalculatedCell(rows: Row[]): Cell | undefined {
  const formulaCells = rows
    .flatMap(listFilledCells)
    .filter(({ type }) => type === ValueType.Formula);
  return formulaCells.every(({ result }) => result === undefined)
    ? formulaCells[0]
    : undefined;
}

function findSheetProblems(
  file: string,
  worksheet: Worksheet,
  rows: Row[],
): Problem[] {
  const problems: Problem[] = [];
  if (worksheet.state === 'hidden' || worksheet.state === 'veryHidden') {
    problems.push({
      file,
      message:
        'This sheet is hidden. Unhide it to publish its rows, or else delete it.',
    });
  }
  const uncalculatedCell = findUncalculatedCell(rows);
  if (uncalculatedCell) {
    problems.push({
      file,
      rowNumber: uncalculatedCell.fullAddress.row,
      message: `The formula in cell ${uncalculatedCell.address} has no saved value. Open the workbook in Excel and save it again, or replace the formulas with their values.`,
    });
  }
  return problems;
}

function convertWorksheet(file: string, worksheet: Worksheet): Sheet {
  const rows: Row[] = [];
  worksheet.eachRow((row) => rows.push(row));

  const problems = findSheetProblems(file, worksheet, rows);
  const sheet: Sheet = { file, rows: [], problems };
  for (const row of rows) {
    const cells = getRowTexts(row);
    if (cells.some(Boolean)) {
      sheet.rows.push({ rowNumber: row.number, cells });
      const message = describeUnclearRow(row);
      if (message) {
        problems.push({ file, rowNumber: row.number, message });
      }
    }
  }
  return sheet;
}

export async function parseWorkbook(
  file: string,
  bytes: Buffer,
): Promise<Sheet[]> {
  const { worksheets } = await loadWorkbook(file, bytes);
  return worksheets.map((worksheet) =>
    convertWorksheet(
      worksheets.length > 1 ? `${file}, sheet "${worksheet.name}"` : file,
      worksheet,
    ),
  );
}
