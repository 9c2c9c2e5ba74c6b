import { isSubset, partition } from 'es-toolkit/array';

import {
  listWords,
  isGuess,
  type Keyword,
  type Match,
  matchPhrases,
  sharesWord,
} from './matchPhrases';
import { isSearchable } from '../normalizeQuery';
import type { SpelledQuery, Word } from '../spelling/correctSpelling';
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

/** Returns the terms of `conceptId` that the query has as typed. */
export function findConcept({ concepts }: Terms, conceptId: string): Match[] {
  return concepts.filter(({ id, repairs }) => id === conceptId && !repairs[0]);
}

/** The vocabulary is not a dictionary, and an unknown word in a sentence is often spelled right. */
function isPlausible(match: Match, words: Word[]): boolean {
  if (!isGuess(match) || match.kind === 'town') {
    return true;
  }
  const hasOneUnknownWord = words.filter(({ role }) => !role).length === 1;
  return match.repairs.every(({ token: { word }, candidate }) => {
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
    .filter((match) => isPlausible(match, words));
  const [phrases, concepts] = partition(matches, isKeyword);
  const keywords = (phrases as Keyword[]).filter(
    (match) => !phrases.some((other) => isSupersededBy(match, other)),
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

/** Returns the `usableConcepts` that satisfy `rule`, joined as one keyword, or else nothing. */
export function matchRule(
  rule: Rule,
  concepts: Match[],
  usableConcepts = concepts,
): Keyword[] {
  const parts: Match[] = [];
  for (const conceptId of rule.conceptIds) {
    const part = usableConcepts.find(
      (match) => match.id === conceptId && !sharesWord(match, listWords(parts)),
    );
    if (part === undefined) {
      return [];
    }
    parts.push(part);
  }
  if (!parts[0] || concepts.some(({ id }) => rule.unless?.includes(id))) {
    return [];
  }
  const id = rule.topicId as TopicId;
  const contentWords = parts.flatMap((part) => part.contentWords);
  const repairs = parts.flatMap((part) => part.repairs);
  return [{ ...parts[0], id, words: listWords(parts), contentWords, repairs }];
}
