import { sortBy } from 'es-toolkit/array';
import { distance } from 'fastest-levenshtein';

import { getSoundKey, type Grammar, listBaseForms } from '../text/grammar';
import {
  type Lexicon,
  type LexiconWord,
  listComparableWords,
  listLongerWords,
} from '../vocabulary/lexicon';

/** The likeliest first. A minor typo sounds right or swaps two letters. */
export const CANDIDATE_KINDS = [
  'completion',
  'minorTypo',
  'likelyTypo',
  'possibleTypo',
] as const;

/** A vocabulary word that the user may have meant. */
export interface Candidate extends LexiconWord {
  kind: (typeof CANDIDATE_KINDS)[number];
}

/** A word in this many keywords is typed often, and so is misspelled often. */
export const COMMON_WORD_USE_COUNT = 10;

/** A word this long is rarely one edit away from an unrelated word. */
export const DISTINCTIVE_WORD_LENGTH = 6;

const MAX_CANDIDATE_COUNT = 16;

export function sortCandidates(candidates: Candidate[]): Candidate[] {
  return sortBy(candidates, [
    ({ kind }) => CANDIDATE_KINDS.indexOf(kind),
    ({ useCount }) => -useCount,
  ]).slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns true if `text` is `word` with two letters swapped. */
export function isTransposition(text: string, word: string): boolean {
  return (
    distance(text, word) === 2 &&
    [...text].sort().join() === [...word].sort().join()
  );
}

export function listCompletions(lexicon: Lexicon, text: string): Candidate[] {
  const words = listLongerWords(lexicon, text);
  return words.map((word) => ({ ...word, kind: 'completion' }));
}

function classifyTypo(
  text: string,
  soundKey: string,
  word: LexiconWord,
): Candidate['kind'] | null {
  const editCount = distance(text, word.text);
  if (editCount > 3) {
    return null;
  }
  if (word.soundKey === soundKey || isTransposition(text, word.text)) {
    return 'minorTypo';
  }
  const isDistinctive = text.length >= DISTINCTIVE_WORD_LENGTH;
  if (editCount === 1) {
    const isCommon = word.useCount >= COMMON_WORD_USE_COUNT;
    return isDistinctive || isCommon ? 'likelyTypo' : 'possibleTypo';
  }
  const soundsSimilar = isDistinctive && distance(soundKey, word.soundKey) < 2;
  return soundsSimilar ? 'possibleTypo' : null;
}

/** Returns the vocabulary words that `text` or one of its base forms may misspell. */
export function listCorrections(
  lexicon: Lexicon,
  grammar: Grammar,
  text: string,
): Candidate[] {
  return listBaseForms(grammar, text).flatMap((form) => {
    const soundKey = getSoundKey(grammar, form);
    return listComparableWords(lexicon, form, soundKey).flatMap((word) => {
      const kind = classifyTypo(form, soundKey, word);
      return kind === null ? [] : { ...word, kind };
    });
  });
}
