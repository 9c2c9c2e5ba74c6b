/** Whitespace, controls, the soft hyphen, direction marks and zero-width characters. */
const INVISIBLE_CHARACTER_PATTERN =
  /[\s\u0000-\u001f\u007f-\u009f\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe00-\ufe0f]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

/** Returns `text` in NFC and trimmed, or '' if nothing in it is visible. */
export function normalizeUserText(text: string): string {
  return removeInvisibleCharacters(text) === ''
    ? ''
    : text.normalize('NFC').trim();
}

/** Returns the number of code points in `text` after `normalizeUserText`. */
export function countCharacters(text: string): number {
  return Array.from(normalizeUserText(text)).length;
}
