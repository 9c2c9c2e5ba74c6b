import { MAX_RESOURCE_COUNT } from '@/lib/catalog/feedLimits';

import { createFileError } from '../problems';
import { BYTES_PER_MEGABYTE, formatNumber } from '../text';

export const MAX_FILE_BYTES = 64 * BYTES_PER_MEGABYTE;

export const MAX_WORKBOOK_XML_BYTES = 64 * BYTES_PER_MEGABYTE;

/** Allows for titles and headers. */
const MAX_ROW_COUNT = MAX_RESOURCE_COUNT + 1000;

const LIMIT_BY_UNIT = {
  // Excel may save all 1,048,576 rows of a sheet, empty or not.
  lines: 2_000_000,
  'characters in one line': 1_000_000,
  'filled rows': MAX_ROW_COUNT,
  cells: 8_000_000,
  // exceljs needs about 400 bytes for each row and cell, even one that is only formatted.
  'workbook rows': MAX_ROW_COUNT,
  'workbook cells': 850_000,
};

/** Throws an InputError that names the limit if `count` exceeds it. */
export function assertLimit(
  file: string,
  unit: keyof typeof LIMIT_BY_UNIT,
  count: number,
): void {
  const limit = LIMIT_BY_UNIT[unit];
  if (count > limit) {
    throw createFileError(
      file,
      `This file is over the limit of ${formatNumber(limit)} ${unit}. Delete the rows and columns beyond the end of your list, or split it. The app accepts at most ${formatNumber(MAX_RESOURCE_COUNT)} resources.`,
    );
  }
}
