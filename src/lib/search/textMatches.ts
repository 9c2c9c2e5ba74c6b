import { FIELD_SEPARATOR } from './catalogText';
import type { QueryWord } from './queryWords';
import type { SearchEntry } from './searchIndex';
import { createWordMatcher } from './text/wordMatcher';

/** Returns the entries whose `field` has every one of `words`, in any order. */
export function filterByWords(
  entries: readonly SearchEntry[],
  words: readonly QueryWord[],
  field: 'nameText' | 'fullText',
): readonly SearchEntry[] {
  return words.reduce((remainingEntries, word) => {
    const matchesText = createWordMatcher(word.text, word.isPrefix);
    return remainingEntries.filter((entry) => matchesText(entry[field]));
  }, entries);
}

function joinWords(words: readonly QueryWord[]): string {
  return words.map((word) => word.text).join(' ');
}

/** Returns the entries with a name that has `words` as typed and in sequence. */
export function filterByNamePhrase(
  entries: readonly SearchEntry[],
  words: readonly QueryWord[],
): SearchEntry[] {
  const isPrefix = words.some((word) => word.isPrefix);
  const phrase = ` ${joinWords(words)}${isPrefix ? '' : ' '}`;
  return entries.filter((entry) => entry.nameText.includes(phrase));
}

/** Returns the entries with a name that consists of `words`. */
export function filterByExactName(
  entries: readonly SearchEntry[],
  words: readonly QueryWord[],
): SearchEntry[] {
  const name = joinWords(words);
  const onlyName = ` ${name} `;
  const firstName = ` ${name}${FIELD_SEPARATOR}`;
  const lastName = `${FIELD_SEPARATOR}${name} `;
  return entries.filter(
    ({ nameText }) =>
      nameText === onlyName ||
      nameText.startsWith(firstName) ||
      nameText.endsWith(lastName),
  );
}
