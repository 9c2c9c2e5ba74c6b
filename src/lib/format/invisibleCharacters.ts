/** Soft hyphens, zero-width spaces and direction marks, which text pasted from the web carries. */
const FORMAT_CHARACTER_PATTERN =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;

/** Joiners and variation selectors, which shape Persian words and emoji. */
const SHAPING_CHARACTER_PATTERN = /\u200c|\u200d|[\ufe00-\ufe0f]/g;

/** Removes the invisible characters that no spelling needs. */
export function removeFormatCharacters(text: string): string {
  return text.replace(FORMAT_CHARACTER_PATTERN, '');
}

/** Removes every character that has no width. The result is for comparison, not for display. */
export function removeZeroWidthCharacters(text: string): string {
  return removeFormatCharacters(text).replace(SHAPING_CHARACTER_PATTERN, '');
}
