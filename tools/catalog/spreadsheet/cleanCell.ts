/** Soft hyphens, zero-width spaces and direction marks, which text pasted from the web carries. */
const INVISIBLE_PATTERN =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Excludes the C1 controls, which `assertUndamagedText` reports. */
const SPACING_PATTERN = /[\s\0-\x1F\x7F\p{Cs}]+/gu;

/** Anything but printable ASCII with single spaces, which most cells are. */
const IRREGULAR_TEXT_PATTERN = /[^ -~]| {2}/;

/** Returns `text` trimmed and in NFC, with single spaces and no invisible characters. */
export function cleanCell(text: string): string {
  if (!IRREGULAR_TEXT_PATTERN.test(text)) {
    return text.trim();
  }
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(SPACING_PATTERN, ' ')
    .trim()
    .normalize('NFC');
}
