import { distance } from 'fastest-levenshtein';

import {
  getSoundKey,
  listBaseForms,
  listUnprefixedForms,
} from '../text/grammar';
import {
  type Lexicon,
  listComparableWords,
  listLongerWords,
} from '../vocabulary/lexicon';
import { type LexiconWord, ROOT_MARK } from '../vocabulary/lexiconFile';

/** From the likeliest to the least likely. A minor typo sounds right or swaps two letters. */
export const CANDIDATE_KINDS = [
  'completion',
  'minorTypo',
  'likelyTypo',
  'possibleTypo',
] as const;

type CandidateKind = (typeof CANDIDATE_KINDS)[number];

/** A vocabulary word that the user may have meant. */
export interface Candidate {
  word: LexiconWord;
  kind: CandidateKind;
}

const MAX_COMPLETION_COUNT = 12;
const MAX_CORRECTION_COUNT = 6;
const MIN_CORRECTED_LENGTH = 3;

/** A word in this many keywords is typed often, and so is misspelled often. */
export const COMMON_WORD_USE_COUNT = 10;

/** A word this long is rarely one edit away from an unrelated word. */
const DISTINCTIVE_WORD_LENGTH = 6;

/** A word this long is still recognizable after two edits. */
const LONG_WORD_LENGTH = 8;

/** Orders candidates by kind, then by how many keywords have them, then by length. */
export function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    CANDIDATE_KINDS.indexOf(left.kind) - CANDIDATE_KINDS.indexOf(right.kind) ||
    right.word.useCount - left.word.useCount ||
    left.word.text.length - right.word.text.length
  );
}

/** Returns each word that differs from `word` by a swap of two adjacent letters. */
export function listTranspositions(word: string): string[] {
  return Array.from(
    word.slice(1),
    (letter, index) =>
      word.slice(0, index) +
      letter +
      word.charAt(index) +
      word.slice(index + 2),
  );
}

/** Returns the vocabulary words that begin with `text`, the likeliest first. */
export function listCompletions(lexicon: Lexicon, text: string): Candidate[] {
  for (const prefix of listUnprefixedForms(lexicon.grammar, text)) {
    const completions = listLongerWords(lexicon, prefix)
      .filter((word) => !word.text.endsWith(ROOT_MARK))
      .map((word): Candidate => ({ word, kind: 'completion' }));
    if (completions.length > 0) {
      return completions.sort(compareCandidates).slice(0, MAX_COMPLETION_COUNT);
    }
  }
  return [];
}

function listTypoCandidates(lexicon: Lexicon, text: string): Candidate[] {
  const soundKey = getSoundKey(lexicon.grammar, text);
  const transpositions = listTranspositions(text);

  function classifyTypo(word: LexiconWord): CandidateKind | null {
    if (word.soundKey === soundKey || transpositions.includes(word.text)) {
      return 'minorTypo';
    }
    const isDistinctive = text.length >= DISTINCTIVE_WORD_LENGTH;
    const isCommon = word.useCount >= COMMON_WORD_USE_COUNT;
    const editCount = distance(text, word.text);
    if (editCount === 1 && text.length > MIN_CORRECTED_LENGTH) {
      return isDistinctive || isCommon ? 'likelyTypo' : 'possibleTypo';
    }
    const isPossible =
      (editCount === 1 && isCommon) ||
      (editCount === 2 && text.length >= LONG_WORD_LENGTH) ||
      (editCount <= 3 &&
        isDistinctive &&
        distance(soundKey, word.soundKey) === 1);
    return isPossible ? 'possibleTypo' : null;
  }

  return listComparableWords(lexicon, text, soundKey).flatMap((word) => {
    const kind = word.text.endsWith(ROOT_MARK) ? null : classifyTypo(word);
    return kind === null ? [] : [{ word, kind }];
  });
}

/** Returns the vocabulary words that `text` or one of its base forms may misspell, the likeliest first. */
export function listCorrections(lexicon: Lexicon, text: string): Candidate[] {
  return listBaseForms(lexicon.grammar, text)
    .filter((form) => form.length >= MIN_CORRECTED_LENGTH)
    .flatMap((form) => listTypoCandidates(lexicon, form))
    .sort(compareCandidates)
    .slice(0, MAX_CORRECTION_COUNT);
}
