import { getExtension, readInputFile } from '../files';
import { createFileError } from '../problems';
import { parseCsv } from './csv';
import { MAX_FILE_BYTES } from './limits';
import type { HeaderPredicate, Sheet, Spreadsheet, Table } from './types';
import { parseWorkbook } from './workbook';

const SUPPORTED_EXTENSIONS = ['.csv', '.tsv', '.xlsx'];
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.xlsm', '.ods', '.numbers'];

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/** Also true for a format that `readTables` refuses, so that such a file is never passed over. */
export function hasSpreadsheetExtension(filePath: string): boolean {
  return [...SUPPORTED_EXTENSIONS, ...UNSUPPORTED_EXTENSIONS].includes(
    getExtension(filePath),
  );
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
  const bytes = await readInputFile(filePath, MAX_FILE_BYTES);
  const isZip = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  return isZip || extension === '.xlsx'
    ? parseWorkbook(filePath, bytes)
    : parseCsv(filePath, bytes, isHeader);
}

/** Returns the part of `sheet` from the first row that passes `isHeader`, or null if none does. */
function findTable(sheet: Sheet, isHeader: HeaderPredicate): Table | null {
  const header = sheet.rows.find(({ cells }) => isHeader(cells));
  if (!header) {
    return null;
  }
  const rows = sheet.rows.filter(
    ({ rowNumber, cells }) =>
      rowNumber > header.rowNumber &&
      cells.some((cell, index) => cell !== '' && cell !== header.cells[index]),
  );
  return { ...sheet, header, rows };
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
