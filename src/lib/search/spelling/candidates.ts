import { distance } from 'fastest-levenshtein';

import type { Word } from '../normalizeQuery';
import { getSoundKey, type Grammar, listBaseForms } from '../text/grammar';
import {
  type Lexicon,
  type LexiconWord,
  listComparableWords,
  MAX_CANDIDATE_COUNT,
} from '../vocabulary/lexicon';

/** How close a typed word is to a vocabulary word. A minor typo sounds right or swaps two letters. */
export const SCORE_BY_KIND = {
  exact: 2,
  inflection: 1,
  completion: 0,
  minorTypo: -1,
  likelyTypo: -2,
  possibleTypo: -3,
};

/** A vocabulary word that the user may have meant by `word`. */
export interface Candidate extends LexiconWord {
  word: Word;
  kind: keyof typeof SCORE_BY_KIND;
}

/** A word in this many keywords is typed often, and so is misspelled often. */
export const COMMON_WORD_USE_COUNT = 10;

/** A word this long is rarely one edit away from an unrelated word. */
export const DISTINCTIVE_WORD_LENGTH = 6;

export function sortCandidates(candidates: Candidate[]): Candidate[] {
  const compareCandidates = (first: Candidate, second: Candidate): number =>
    SCORE_BY_KIND[second.kind] - SCORE_BY_KIND[first.kind] ||
    second.useCount - first.useCount;
  return [...candidates].sort(compareCandidates).slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns true if `text` is `word` with two letters swapped. */
export function isTransposition(text: string, word: string): boolean {
  const hasSameLetters = [...text].sort().join() === [...word].sort().join();
  return hasSameLetters && distance(text, word) === 2;
}

function classifyTypo(
  text: string,
  soundKey: string,
  word: LexiconWord,
): Candidate['kind'] | null {
  const editCount = distance(text, word.text);
  const isSwap = editCount === 2 && isTransposition(text, word.text);
  if (isSwap || (editCount <= 3 && word.soundKey === soundKey)) {
    return 'minorTypo';
  }
  const isDistinctive = text.length >= DISTINCTIVE_WORD_LENGTH;
  if (editCount === 1) {
    const isCommon = word.useCount >= COMMON_WORD_USE_COUNT;
    return isDistinctive || isCommon ? 'likelyTypo' : 'possibleTypo';
  }
  const isNear = isDistinctive && editCount <= 3;
  return isNear && distance(soundKey, word.soundKey) < 2
    ? 'possibleTypo'
    : null;
}

/** Returns the vocabulary words that `word` or one of its base forms may misspell. */
export function listCorrections(
  { lexicon, grammar }: { lexicon: Lexicon; grammar: Grammar },
  word: Word,
): Candidate[] {
  return listBaseForms(grammar, word.text).flatMap((form) => {
    const soundKey = getSoundKey(grammar, form);
    const entries = listComparableWords(lexicon, form.length, soundKey);
    return entries.flatMap((entry) => {
      const kind = classifyTypo(form, soundKey, entry);
      return kind === null ? [] : { ...entry, word, kind };
    });
  });
}
