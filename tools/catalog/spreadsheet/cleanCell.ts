import { removeFormatCharacters } from '@/lib/format/invisibleCharacters';

/** Excludes the C1 controls, which `assertUndamagedText` reports. */
const SPACING_PATTERN = /[\s\0-\x1F\x7F\p{Cs}]+/gu;

/** Anything but printable ASCII with single spaces, which most cells are. */
const IRREGULAR_TEXT_PATTERN = /[^ -~]| {2}/;

/** Returns `text` trimmed and in NFC, with single spaces and no invisible characters. */
export function cleanCell(text: string): string {
  if (!IRREGULAR_TEXT_PATTERN.test(text)) {
    return text.trim();
  }
  return removeFormatCharacters(text)
    .replace(SPACING_PATTERN, ' ')
    .trim()
    .normalize('NFC');
}
