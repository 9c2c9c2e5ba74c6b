import { STATE_NAME_BY_CODE } from '@/lib/geo/states';
import { findTowns } from '@/lib/geo/townSearch';
import type { Town } from '@/lib/geo/types';

import type { SpelledQuery, SpelledWord } from '../spelling/correctSpelling';
import { listUnprefixedForms } from '../text/grammar';
import { isStopRole } from '../vocabulary/lexiconFile';

const MAX_NAME_WORD_COUNT = 4;

export interface TownName {
  /** The towns and states that `words` name, the largest first. */
  towns: Town[];
  words: SpelledWord[];
}

/** Returns the ways to read `word` in a name: as typed, without an attached preposition, or corrected. */
export function listSpellings(
  { readings }: SpelledQuery,
  word: SpelledWord,
): string[] {
  const spellings = readings.flatMap(({ lexicon, tokens }) => {
    const [candidate] =
      tokens.find((token) => token.word === word)?.candidates ?? [];
    const isTownTypo =
      candidate?.word.role === 'name' &&
      (candidate.kind === 'minorTypo' || candidate.kind === 'likelyTypo');
    return [
      ...listUnprefixedForms(lexicon.grammar, word.text),
      ...(isTownTypo ? [candidate.word.text] : []),
    ];
  });
  return [...new Set(spellings)];
}

/** Returns the names that begin at `startIndex`, the longest first. */
export function listTownNames(
  words: SpelledWord[],
  spellings: string[][],
  startIndex: number,
): TownName[] {
  const matches = [];
  let names = [''];
  for (const [offset, wordSpellings] of spellings
    .slice(startIndex, startIndex + MAX_NAME_WORD_COUNT)
    .entries()) {
    names = names.flatMap((name) =>
      wordSpellings.map((text) => `${name} ${text}`),
    );
    const townLists = names.map(findTowns);
    // "Huston" is a post office with no population, and a typo for Houston.
    const towns =
      townLists.find(([largest]) => largest?.population) ??
      townLists.find(({ length }) => length > 0);
    if (towns !== undefined) {
      matches.unshift({
        towns,
        words: words.slice(startIndex, startIndex + offset + 1),
      });
    }
  }
  return matches;
}

/** Matches the name or code of a state at `index`. */
export function matchState(
  words: SpelledWord[],
  spellings: string[][],
  index: number,
): { code: string; words: SpelledWord[] } | null {
  const word = words[index];
  if (word === undefined) {
    return null;
  }

  const code = word.text.toUpperCase();
  // "In", "me" and "la" are also words.
  const isWrittenAsCode =
    !isStopRole(word.role) ||
    words[index - 1]?.spelling.endsWith(',') ||
    (index === words.length - 1 &&
      (word.spelling === code || words[index - 1]?.role !== 'content'));
  if (STATE_NAME_BY_CODE.has(code) && isWrittenAsCode) {
    return { code, words: [word] };
  }

  const [name] = listTownNames(words, spellings, index);
  const state = name?.towns.find(({ kind }) => kind === 'state');
  return name && state ? { code: state.state, words: name.words } : null;
}
