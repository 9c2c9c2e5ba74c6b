import { distance } from 'fastest-levenshtein';

import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';

import type { Reading } from './correctSpelling';
import type { Word } from '../normalizeQuery';
import {
  getSoundKey,
  listBaseForms,
  listUnprefixedForms,
} from '../text/grammar';
import {
  type LexiconWord,
  listComparableWords,
  listLongerWords,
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
const DISTINCTIVE_WORD_LENGTH = 6;

export function sortCandidates(candidates: Candidate[]): Candidate[] {
  const compareCandidates = (first: Candidate, second: Candidate): number =>
    SCORE_BY_KIND[second.kind] - SCORE_BY_KIND[first.kind] ||
    second.useCount - first.useCount;
  return [...candidates].sort(compareCandidates).slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns true if `text` is `word` with two letters swapped. */
function isTransposition(text: string, word: string): boolean {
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
function listCorrections(reading: Reading, word: Word): Candidate[] {
  return listBaseForms(reading.grammar, word.text).flatMap((form) => {
    const soundKey = getSoundKey(reading.grammar, form);
    const entries = listComparableWords(reading.lexicon, form.length, soundKey);
    return entries.flatMap((entry) => {
      const kind = classifyTypo(form, soundKey, entry);
      return kind === null ? [] : { ...entry, word, kind };
    });
  });
}

/** Only a long word whose first letter is right is corrected to a word of the catalog. */
export async function findCatalogText(
  { text, isPrefix }: Word,
  listSimilarWords: CatalogRepository['listSimilarWords'],
): Promise<string | null> {
  const isLong = text.length >= DISTINCTIVE_WORD_LENGTH;
  const words = await listSimilarWords(text, isLong ? text.charAt(0) : text);
  const isTypo = (word: string): boolean =>
    isLong && (distance(text, word) === 1 || isTransposition(text, word));
  const isListed = isPrefix ? words[0]?.startsWith(text) : words[0] === text;
  return isListed ? text : (words.find(isTypo) ?? null);
}

export function addCandidates(reading: Reading, unknownWords: Word[]): void {
  const { lexicon, grammar } = reading;
  for (const token of reading.tokens) {
    const { word } = token;
    const { text, isPrefix, catalogText } = word;
    const isCompletable = isPrefix && text.length > 1 && token.role !== 'stop';
    const prefixes = isCompletable ? listUnprefixedForms(grammar, text) : [];
    const completions = prefixes
      .flatMap((prefix) => listLongerWords(lexicon, prefix))
      .map((entry): Candidate => ({ ...entry, word, kind: 'completion' }));
    const isUnknown = unknownWords.includes(word);
    const corrections = (isUnknown ? listCorrections(reading, word) : [])
      // A word that a record has is a name, unless it sounds like a vocabulary word.
      .filter(({ kind }) => catalogText !== text || kind === 'minorTypo');
    token.candidates = sortCandidates([...completions, ...corrections]).filter(
      (candidate) => !candidate.text.endsWith('*'),
    );
  }
}
