import readExcelFile, { type CellValue } from 'read-excel-file/node';

import { createFileError } from '../problems';
import { readSheetXml, restoreOmittedCells } from './omittedCells';
import type { Sheet } from './types';

/** A date cell arrives as a Date in UTC; it becomes `YYYY-MM-DD`. */
function convertCellToText(value: CellValue | null): string {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  return value === null ? '' : String(value);
}

export async function parseWorkbook(
  file: string,
  bytes: Buffer,
): Promise<Sheet[]> {
  const sheets = await readExcelFile(bytes).catch(() => {
    throw createFileError(
      file,
      'This is not a readable .xlsx workbook. Open it in Excel and save it as "Excel Workbook", with no password.',
    );
  });
  return sheets.map(({ sheet, data }, sheetIndex) => {
    const rows = data.map((row) => row.map(convertCellToText));
    restoreOmittedCells(rows, readSheetXml(bytes, sheetIndex));
    return {
      file: sheets.length > 1 ? `${file}, sheet "${sheet}"` : file,
      rows,
    };
  });
}
