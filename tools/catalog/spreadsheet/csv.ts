import { parse, unparse } from 'papaparse';

import { decodeText } from '../decodeText';
import { InputError } from '../problems';
import { cleanCell } from './cleanCell';
import { assertLimit } from './limits';
import type { HeaderPredicate, Sheet, TableRow } from './types';

const MAX_HEADER_ROW_NUMBER = 100;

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

function assertLineLimits(file: string, text: string): void {
  let lineCount = 0;
  for (const [line] of text.matchAll(/[^\r\n]*(?:\r\n?|\n|$)/g)) {
    lineCount += 1;
    assertLimit(file, 'lines', lineCount);
    assertLimit(file, 'characters in one line', line.length);
  }
}

function parseRows(file: string, text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let cellCount = 0;
  parse<string[]>(text, {
    delimiter,
    step({ data, errors }) {
      rowNumber += 1;
      // Every row after an unmatched quotation mark would be misread.
      if (errors.length > 0) {
        const message =
          'A quotation mark (") is not closed at the end of its cell. Remove it, or save the file again from Excel.';
        throw new InputError([{ file, rowNumber, message }]);
      }
      const cells = data.map((cell) => cell && cleanCell(unescapeCell(cell)));
      if (cells.some(Boolean)) {
        rows.push({ rowNumber, cells });
        cellCount += cells.length;
        assertLimit(file, 'filled rows', rows.length);
        assertLimit(file, 'cells', cellCount);
      }
    },
  });
  return rows;
}

/** Returns the one sheet of a delimited text file, or none if no line passes `isHeader`. */
export function parseCsv(
  file: string,
  bytes: Buffer,
  isHeader: HeaderPredicate,
): Sheet[] {
  const decodedText = decodeText(bytes);
  assertLineLimits(file, decodedText);
  const text = decodedText.replace(/\r\n?/g, '\n');

  // Only the header shows the delimiter: titles have none, and cells hold commas and semicolons.
  for (const line of text.split('\n', MAX_HEADER_ROW_NUMBER)) {
    const { data, meta } = parse<string[]>(line);
    if (data.some(isHeader)) {
      const rows = parseRows(file, text, meta.delimiter);
      return [{ file, rows, problems: [] }];
    }
  }
  return [];
}

/** Returns CSV text that Excel opens with its accents intact and no live formula. */
export function formatCsv(rows: string[][]): string {
  return `${BYTE_ORDER_MARK}${unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
