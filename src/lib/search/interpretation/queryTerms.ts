import { isSubset } from 'es-toolkit/array';

import { isGuess, type Match, matchPhrases } from './matchPhrases';
import { isSearchable } from '../normalizeQuery';
import type { SpelledQuery, Word } from '../spelling/correctSpelling';
import { isStopWord } from '../vocabulary/lexicon';
import type { TopicId } from '../vocabulary/topics';

export type Keyword = Match<TopicId>;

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

export function sharesWord(match: Match, words: Word[]): boolean {
  return match.words.some((word) => words.includes(word));
}

export function listWords(matches: { words: Word[] }[]): Word[] {
  return matches.flatMap(({ words }) => words);
}

/** Returns the terms of `conceptId` that the query has as typed. */
export function findConcept({ concepts }: Terms, conceptId: string): Match[] {
  return concepts.filter(({ id, repairs }) => id === conceptId && !repairs[0]);
}

export function endsTerm(
  terms: Terms,
  conceptId: string,
  index: number,
): boolean {
  return findConcept(terms, conceptId).some(
    ({ words }) => words.at(-1) === terms.words[index],
  );
}

/** The vocabulary is not a dictionary, and an unknown word in a sentence is often spelled right. */
function isPlausibleGuess({ repairs }: Match, words: Word[]): boolean {
  const hasOneUnknownWord = words.filter(({ role }) => !role).length === 1;
  return repairs.every(({ token: { word }, candidate }) => {
    const isPlausibleByKind = {
      completion: word.role === null && isSearchable(word),
      minorTypo: true,
      likelyTypo: hasOneUnknownWord,
      possibleTypo: hasOneUnknownWord && !isSentence(words),
    };
    return isPlausibleByKind[candidate.kind];
  });
}

function isSupersededBy(match: Match, other: Match): boolean {
  const isCovered =
    sharesWord(match, other.words) && isSubset(other.words, match.contentWords);
  const isWeaker =
    match.contentWords.length === other.contentWords.length
      ? match.exactness < other.exactness
      : match.contentWords.length < other.contentWords.length;
  return isCovered && !isGuess(other) && (isWeaker || isGuess(match));
}

/** Returns the phrases of `query`, except the keywords inside a longer or more exact one. */
export function findTerms({ words, readings }: SpelledQuery): Terms {
  // Words that a primary language knows keep that meaning, so French "pain" is not in "I have pain".
  const primaryWords = readings
    .filter(({ isPrimary }) => isPrimary && readings[0]?.isPrimary)
    .flatMap(({ tokens }) => tokens.filter(({ role }) => role !== null))
    .map(({ word }) => word);
  const matches = readings
    .flatMap(matchPhrases)
    .filter(
      (match) =>
        match.reading.isPrimary || !isSubset(primaryWords, match.words),
    )
    .filter((match) => !isGuess(match) || isPlausibleGuess(match, words));
  const concepts = matches.filter(
    ({ kind }) => kind === 'concept' || kind === 'language',
  );
  const keywords = matches
    .filter((match): match is Keyword => !concepts.includes(match))
    .filter(
      (match, _, all) => !all.some((other) => isSupersededBy(match, other)),
    );
  return { words, readings, keywords, concepts };
}

interface Rule {
  topicId: string;
  /** A query needs a term of each concept, in any order and at any distance. */
  conceptIds: string[];
  /** A term of any of these cancels the rule. */
  unless?: string[];
}

/** Returns the `usableConcepts` that satisfy `rule`, joined as one keyword; otherwise null. */
export function matchRule(
  rule: Rule,
  concepts: Match[],
  usableConcepts = concepts,
): Keyword | null {
  const parts: Match[] = [];
  for (const conceptId of rule.conceptIds) {
    const part = usableConcepts.find(
      (match) => match.id === conceptId && !sharesWord(match, listWords(parts)),
    );
    if (part === undefined) {
      return null;
    }
    parts.push(part);
  }
  if (!parts[0] || concepts.some(({ id }) => rule.unless?.includes(id))) {
    return null;
  }
  return {
    ...parts[0],
    id: rule.topicId as TopicId,
    words: listWords(parts),
    contentWords: parts.flatMap(({ contentWords }) => contentWords),
    repairs: parts.flatMap(({ repairs }) => repairs),
  };
}
