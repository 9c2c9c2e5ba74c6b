import { capitalize } from 'es-toolkit';

import type { Script } from '@/lib/i18n/locales/types';

import { CellError } from './cellError';

const EXCEL_ERROR_PATTERN =
  /^#(?:N\/A|NAME\?|(?:DIV\/0|NULL|NUM|REF|SPILL|VALUE)!)$/;

const UNDISPLAYABLE_VALUE_PATTERN = /^#{2,}$/;

/** Decoded as Windows-1252, the accents of Mac Roman and DOS code pages are C1 controls, or symbols inside a word. */
const LEGACY_ACCENT_PATTERN =
  /[\u0080-\u009F]|\p{L}[‚ƒ†‡ˆ‰‹¢£¤]\p{L}|\p{Ll}[ŽŸ]|(?:[cs]i—n|[aeiou]–[ao][ls]?)\b/u;

/** Windows-1252 shows a word of another script as a run of accented Latin letters. */
const ACCENTED_RUN_PATTERN = /[À-ÿ]{2}/;

/** A legacy encoding saves each letter that it lacks as a question mark. */
const LOST_LETTERS_PATTERN = /\?{3}|\?{2} \?{2}|\uFFFD/;

/** UTF-8 accents, punctuation and Arabic as Windows-1252 shows them, and ñ as Latin-2 does. */
const MOJIBAKE_PATTERN =
  /Ã[\u00A1-\u00BF]|â€|Ø[\u00A1-\u00BA]|ń[aeiouáéíóú]|Ń[AEIOU]/;

/** Returns true if `text` was saved or opened in the wrong encoding. */
export function hasDamagedLetters(text: string): boolean {
  return [LOST_LETTERS_PATTERN, MOJIBAKE_PATTERN, LEGACY_ACCENT_PATTERN].some(
    (pattern) => pattern.test(text),
  );
}

/** Throws a CellError if a spreadsheet program damaged `text`. */
export function assertUndamagedText(text: string): void {
  if (EXCEL_ERROR_PATTERN.test(text)) {
    throw new CellError(
      'The cell holds an Excel error, such as #N/A. Type the value itself.',
    );
  }
  if (UNDISPLAYABLE_VALUE_PATTERN.test(text)) {
    throw new CellError(
      'Excel shows the cell as ####, as it does for a phone number that is formatted as a date. Set its format to Text and type the value again.',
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
  if (LEGACY_ACCENT_PATTERN.test(text)) {
    throw new CellError(
      'An accent, dash or quotation mark cannot be read in the format that the file was saved in. Save it as .xlsx or "CSV UTF-8".',
    );
  }
}

/** Returns true if `text` should be in `script`, but holds the bytes of a legacy encoding decoded as Windows-1252. */
export function isMisdecodedScript(text: string, script: Script): boolean {
  const hasOtherScript = /[^\P{L}\p{Script=Latin}]/u.test(text);
  return (
    script !== 'latin' && !hasOtherScript && ACCENTED_RUN_PATTERN.test(text)
  );
}

/** Returns the `text` of a translation into a language of `script`, unless its letters were replaced. */
export function parseTranslation(text: string, script: Script): string {
  if (isMisdecodedScript(text, script)) {
    throw new CellError(
      `The cell holds no ${capitalize(script)} letters, because the file was saved in an old format. Save it as .xlsx or "CSV UTF-8".`,
    );
  }
  return text;
}
