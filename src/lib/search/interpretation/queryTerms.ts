import { isSubset, partition } from 'es-toolkit/array';

import {
  isGuess,
  type Keyword,
  listWords,
  type Match,
  matchPhrases,
  sharesWord,
} from './matchPhrases';
import { isSearchable, type Word } from '../normalizeQuery';
import type { Candidate } from '../spelling/candidates';
import type { SpelledQuery } from '../spelling/correctSpelling';
import { isKeyword, isStopWord } from '../vocabulary/lexicon';

/** A query and its vocabulary phrases. */
export interface Terms extends SpelledQuery {
  keywords: Keyword[];
  /** The terms of concepts, and the names of languages and large towns. */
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
export function findConcept({ concepts }: Terms, conceptId: string): Word[] {
  const terms = concepts.filter(({ id }) => id === conceptId);
  return listWords(terms.filter(({ repairs }) => repairs.length === 0));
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
  const isCovered =
    sharesWord(match, other.words) && isSubset(other.words, match.contentWords);
  const isWeaker =
    match.contentWords.length === other.contentWords.length
      ? match.score < other.score
      : match.contentWords.length < other.contentWords.length;
  return isCovered && !isGuess(other) && (isWeaker || isGuess(match));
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
  const isLikely = (match: Match): boolean =>
    !isGuess(match) ||
    match.kind === 'town' ||
    match.repairs.every((repair) => isPlausible(repair, words));
  const matches = readings.flatMap(matchPhrases).filter(isOwnWord);
  const [phrases, concepts] = partition(matches.filter(isLikely), isKeyword);
  const keywords = (phrases as Keyword[]).filter(
    (match) => !phrases.some((other) => isSupersededBy(match, other)),
  );
  return { words, readings, keywords, concepts };
}
