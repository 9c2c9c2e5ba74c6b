import { getExtension, readInputFile } from '../files';
import { createFileError } from '../problems';
import { BYTES_PER_MEGABYTE } from '../text';
import { parseCsv } from './csv';
import type { HeaderPredicate, Sheet, Spreadsheet, Table } from './types';
import { parseWorkbook } from './workbook';

const MAX_CSV_BYTES = 64 * BYTES_PER_MEGABYTE;
const MAX_WORKBOOK_BYTES = 16 * BYTES_PER_MEGABYTE;

const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.xlsm', '.ods', '.numbers'];

/** Soft hyphens, zero-width spaces and direction marks, which text pasted from the web carries. */
const INVISIBLE_PATTERN =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

function cleanCell(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

async function readSheets(
  filePath: string,
  isHeader: HeaderPredicate,
): Promise<Sheet[]> {
  const extension = getExtension(filePath);
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw createFileError(
      filePath,
      `${extension} files cannot be read. Save the file as "Excel Workbook (.xlsx)" or "CSV UTF-8".`,
    );
  }
  if (extension === '.xlsx') {
    return parseWorkbook(
      filePath,
      await readInputFile(filePath, MAX_WORKBOOK_BYTES),
    );
  }
  const bytes = await readInputFile(filePath, MAX_CSV_BYTES);
  return parseCsv(filePath, bytes, isHeader);
}

/** Returns the part of `sheet` from the first row that passes `isHeader`, or null if none does. */
function findTable(sheet: Sheet, isHeader: HeaderPredicate): Table | null {
  const rows = sheet.rows.map((cells, index) => ({
    rowNumber: index + 1,
    cells: cells.map(cleanCell),
  }));
  const header = rows.find(({ cells }) => isHeader(cells));
  if (!header) {
    return null;
  }
  const dataRows = rows
    .slice(header.rowNumber)
    .filter(({ cells }) =>
      cells.some((cell, index) => cell !== '' && cell !== header.cells[index]),
    );
  return { file: sheet.file, header, rows: dataRows };
}

/** Reads the table of each sheet of a .xlsx or CSV file. */
export async function readTables(
  filePath: string,
  isHeader: HeaderPredicate,
): Promise<Spreadsheet> {
  const tables: Table[] = [];
  const ignoredSheets: string[] = [];
  for (const sheet of await readSheets(filePath, isHeader)) {
    const table = findTable(sheet, isHeader);
    if (table) {
      tables.push(table);
    } else if (sheet.rows.length > 0) {
      ignoredSheets.push(sheet.file);
    }
  }
  return { tables, ignoredSheets };
}
