import { detect } from 'chardet';
import { decode } from 'iconv-lite';
import { parse, unparse } from 'papaparse';

import { MAX_RESOURCE_COUNT } from '@/lib/catalog/feedLimits';

import { createFileError, InputError } from '../problems';
import { formatNumber } from '../text';
import type { HeaderPredicate, Sheet } from './types';

const MAX_HEADER_ROW_NUMBER = 100;

/** Above MAX_RESOURCE_COUNT, because a cell can hold line breaks. */
const MAX_LINE_COUNT = 2 * MAX_RESOURCE_COUNT;

/** Without it, Excel reads a UTF-8 file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that Excel would run as a formula, other than a negative number. Text
 * that already looks escaped matches too, so that `unescapeCell` restores it.
 */
const FORMULA_PATTERN = /^(?!-\d+(?:\.\d+)?$)'*[=+\-@\t\r]/;

/** Removes the apostrophe that disarms a formula, and the `="…"` that keeps leading zeros. */
function unescapeCell(text: string): string {
  return text.replace(/^="(.*)"$/, '$1').replace(/^'(?='*[=+\-@\t\r])/, '');
}

/** Refuses an oversized file before its encoding is detected, which takes seconds. */
function assertLineCount(file: string, bytes: Buffer): void {
  const lineCount = bytes.toString('latin1').match(/\w.*/g)?.length ?? 0;
  if (lineCount > MAX_LINE_COUNT) {
    throw createFileError(
      file,
      `This file has ${formatNumber(lineCount)} lines of text, and the app accepts at most ${formatNumber(MAX_RESOURCE_COUNT)} resources. Remove some rows.`,
    );
  }
}

/** Returns the one sheet of a delimited text file, or none if no line passes `isHeader`. */
export function parseCsv(
  file: string,
  bytes: Buffer,
  isHeader: HeaderPredicate,
): Sheet[] {
  assertLineCount(file, bytes);
  const text = decode(bytes, detect(bytes) ?? 'utf8');
  const lines = text.split(/\r\n?|\n/);

  // Only the header shows the delimiter: titles have none, and cells hold commas and semicolons.
  const header = lines
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map((line) => parse<string[]>(line))
    .find(({ data }) => data.some(isHeader));
  if (!header) {
    return [];
  }

  const { data, errors } = parse<string[]>(lines.join('\n'), {
    delimiter: header.meta.delimiter,
    transform: unescapeCell,
  });
  // Every row after an unmatched quotation mark is misread, so only the first error counts.
  const [quoteError] = errors;
  if (quoteError) {
    throw new InputError([
      {
        file,
        rowNumber: (quoteError.row ?? 0) + 1,
        message:
          'A quotation mark (") is not closed at the end of its cell. Remove it, or save the file again from Excel.',
      },
    ]);
  }
  return [{ file, rows: data }];
}

/** Returns CSV text that Excel opens with its accents intact and no live formula. */
export function formatCsv(rows: string[][]): string {
  return `${BYTE_ORDER_MARK}${unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
