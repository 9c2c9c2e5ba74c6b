import type { SearchEntry } from '../indexing/searchEntry';
import { getNameText, listNames } from '../indexing/searchText';
import type { QueryWord } from '../parsing/queryWords';
import type { SearchIndex } from '../searchIndex';
import { createWordMatcher, type TextMatcher } from '../text/wordMatcher';

function createTextMatcher(words: readonly QueryWord[]): TextMatcher {
  const [firstMatcher, ...otherMatchers] = words.map((word) =>
    createWordMatcher(word.text, word.isPrefix),
  );
  return otherMatchers.reduce(
    (first, second) => (text) => first(text) && second(text),
    firstMatcher ?? (() => false),
  );
}

/** Returns how often names, cities and descriptions have `word`. `rare` means in one block only. */
export function getTextFrequency(
  { blocks }: SearchIndex,
  word: QueryWord,
): 'absent' | 'rare' | 'frequent' {
  const matchesText = createTextMatcher([word]);
  let isFound = false;
  for (const block of blocks) {
    if (matchesText(block.foldedText)) {
      if (isFound) {
        return 'frequent';
      }
      isFound = true;
    }
  }
  return isFound ? 'rare' : 'absent';
}

/** Returns the entries whose name, city and description have all `words`; none if `words` is empty. */
export function findTextMatches(
  { blocks }: SearchIndex,
  words: readonly QueryWord[],
): SearchEntry[] {
  const matchesText = createTextMatcher(words);
  const matches: SearchEntry[] = [];
  for (const block of blocks.filter(({ foldedText }) =>
    matchesText(foldedText),
  )) {
    for (const entry of block.entries) {
      if (matchesText(entry.foldedText)) {
        matches.push(entry);
      }
    }
  }
  return matches;
}

/** Returns the entries whose name has all `words` in any order; none if `words` is empty. */
export function filterByNameWords(
  entries: readonly SearchEntry[],
  words: readonly QueryWord[],
): SearchEntry[] {
  const matchesText = createTextMatcher(words);
  return entries.filter((entry) => matchesText(getNameText(entry.foldedText)));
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
  return entries.filter(({ foldedText }) =>
    getNameText(foldedText).includes(phrase),
  );
}

/** Returns the entries with a name that consists of `words`. */
export function filterByExactName(
  entries: readonly SearchEntry[],
  words: readonly QueryWord[],
): SearchEntry[] {
  const name = ` ${joinWords(words)} `;
  return entries.filter(({ foldedText }) =>
    listNames(foldedText).includes(name),
  );
}
