/** Words that one list has in an organization's name and another leaves out. */
const OPTIONAL_NAME_WORDS = new Set(
  'and at corp corporation inc incorporated llc of the'.split(' '),
);

/**
 * Returns the words of `text` in lower case, without accents or apostrophes.
 * It does not use the search's folding, so that tuning the search changes no id.
 */
export function splitWords(text: string): string[] {
  const baseLetters = text.normalize('NFD').replace(/[\p{M}'’`]/gu, '');
  return baseLetters.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the words that identify an organization. */
export function getNameWords(name: string): string[] {
  return splitWords(name).filter((word) => !OPTIONAL_NAME_WORDS.has(word));
}
