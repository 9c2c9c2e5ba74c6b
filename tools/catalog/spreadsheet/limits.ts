import { MAX_RESOURCE_COUNT } from '@/lib/catalog/feedLimits';

import { createFileError } from '../problems';
import { BYTES_PER_MEGABYTE, formatNumber } from '../text';

export const MAX_FILE_BYTES = 64 * BYTES_PER_MEGABYTE;

/** exceljs needs about ten times this in memory. One value in each of a sheet's rows exceeds it. */
export const MAX_WORKBOOK_XML_BYTES = 40 * BYTES_PER_MEGABYTE;

const CSV_LIMIT_BY_UNIT = {
  // Excel may save all 1,048,576 rows of a sheet, empty or not.
  lines: 2_000_000,
  'characters in one line': 1_000_000,
  'filled rows': MAX_RESOURCE_COUNT + 1000,
  cells: 8_000_000,
};

/** Throws an InputError that names the limit if `count` exceeds it. */
export function assertCsvLimit(
  file: string,
  unit: keyof typeof CSV_LIMIT_BY_UNIT,
  count: number,
): void {
  const limit = CSV_LIMIT_BY_UNIT[unit];
  if (count > limit) {
    throw createFileError(
      file,
      `This file is over the limit of ${formatNumber(limit)} ${unit}. Delete the rows and columns beyond the end of your list. The app accepts at most ${formatNumber(MAX_RESOURCE_COUNT)} resources.`,
    );
  }
}
