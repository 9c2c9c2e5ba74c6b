import { isSubset, partition } from 'es-toolkit/array';

import {
  isCoveredBy,
  type Keyword,
  listWords,
  type Match,
  matchPhrases,
} from './matchPhrases';
import { isSearchable, type Word } from '../normalizeQuery';
import type { Candidate } from '../spelling/candidates';
import type { SpelledQuery } from '../spelling/correctSpelling';
import { isStopWord } from '../vocabulary/lexicon';

/** A query and its vocabulary phrases. */
export interface Terms extends SpelledQuery {
  keywords: Keyword[];
  /** The terms of concepts, and the names of languages. */
  concepts: Match[];
}

/** A sentence has incidental words, whereas every word of a list of terms is deliberate. */
export function isSentence(words: Word[]): boolean {
  return words.filter(isStopWord).length >= 2;
}

export function hasConjunction({ readings }: Terms, { text }: Word): boolean {
  return readings.some(({ grammar }) => grammar.conjunctionPattern.test(text));
}

/** Returns the words that, as typed, are in a term of `conceptId`. */
export function listConceptWords(terms: Terms, conceptId: string): Word[] {
  const matches = terms.concepts.filter(({ id }) => id === conceptId);
  return listWords(matches.filter(({ repairs }) => repairs.length === 0));
}

/** The vocabulary is not a dictionary, and an unknown word in a sentence is often spelled right. */
function isPlausible({ word, kind }: Candidate, words: Word[]): boolean {
  if (kind === 'completion') {
    return !word.role && isSearchable(word);
  }
  const hasOneUnknownWord = words.filter(({ role }) => !role).length === 1;
  const isLikely = kind === 'likelyTypo' || !isSentence(words);
  return kind === 'minorTypo' || (hasOneUnknownWord && isLikely);
}

function isSupersededBy(match: Match, other: Match): boolean {
  const isCovered = isCoveredBy(match, other.words);
  const isWeaker =
    match.contentWords.length === other.contentWords.length
      ? match.score < other.score
      : match.contentWords.length < other.contentWords.length;
  return isCovered && !other.isGuess && (isWeaker || match.isGuess);
}

/** Returns the phrases of `query`, except the keywords inside a longer or more exact one. */
export function findTerms({ words, readings }: SpelledQuery): Terms {
  // Words that a primary language knows keep that meaning, so French "pain" is not in "I have pain".
  const primaryWords = readings
    .filter(({ isPrimary }) => isPrimary && readings[0]?.isPrimary)
    .flatMap(({ tokens }) => tokens.filter(({ role }) => role))
    .map(({ word }) => word);
  const isOwnWord = (match: Match): boolean =>
    match.reading.isPrimary || !isSubset(primaryWords, match.words);
  const isLikely = ({ isGuess, repairs }: Match): boolean =>
    !isGuess || repairs.every((repair) => isPlausible(repair, words));
  const [concepts, phrases] = partition(
    readings.flatMap(matchPhrases).filter(isOwnWord).filter(isLikely),
    ({ kind }) => kind === 'concept' || kind === 'language',
  );
  const keywords = (phrases as Keyword[]).filter(
    (match) => !phrases.some((other) => isSupersededBy(match, other)),
  );
  return { words, readings, keywords, concepts };
}
