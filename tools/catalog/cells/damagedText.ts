import { CellError } from './cellError';

const EXCEL_ERROR_PATTERN =
  /^#(?:N\/A|NAME\?|(?:DIV\/0|NULL|NUM|REF|SPILL|VALUE)!|#+)$/;

/** A legacy encoding saves each letter that it lacks as a question mark. */
const LOST_LETTERS_PATTERN = /\?{3}|\?{2} \?{2}|\uFFFD/;

/** UTF-8 accents, punctuation and Arabic as Windows-1252 shows them, and ñ as Latin-2 does. */
const MOJIBAKE_PATTERN =
  /Ã[\u00A1-\u00BF]|â€|Ø[\u00A1-\u00BA]|ń[aeiouáéíóú]|Ń[AEIOU]/;

/** Returns true if `text` was saved or opened in the wrong encoding. */
export function hasDamagedLetters(text: string): boolean {
  return LOST_LETTERS_PATTERN.test(text) || MOJIBAKE_PATTERN.test(text);
}

/** Throws a CellError if a spreadsheet program damaged `text`. */
export function assertUndamagedText(text: string): void {
  if (EXCEL_ERROR_PATTERN.test(text)) {
    throw new CellError(
      'The cell holds an Excel error, such as #N/A. Type the value itself.',
    );
  }
  if (LOST_LETTERS_PATTERN.test(text)) {
    throw new CellError(
      'Letters were turned into "????" when the file was saved in a format that has no Arabic or accents. Copy the text from an earlier version, and save as .xlsx or "CSV UTF-8".',
    );
  }
  const [mojibake] = MOJIBAKE_PATTERN.exec(text) ?? [];
  if (mojibake) {
    throw new CellError(
      `Letters were turned into signs such as "${mojibake}" when the file was opened in the wrong encoding. Type them again if Excel shows those signs too, and save as .xlsx or "CSV UTF-8".`,
    );
  }
}
