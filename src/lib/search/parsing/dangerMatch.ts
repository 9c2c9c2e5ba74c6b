import type { KeywordMatch } from './keywordMatches';
import { findPhraseMatches, type PhraseMatch } from './phraseMatches';
import type { QueryWord } from './queryWords';
import { getTopic } from './selectTopics';
import {
  type ConceptId,
  DANGER_RELATED_TOPIC_IDS,
  DANGER_RULES,
} from '../vocabulary/dangerRules';
import type { Lexicon } from '../vocabulary/lexicon';

/** Returns true for "kicked" in "kicked me out". */
function isPartOfKeyword(
  term: PhraseMatch<ConceptId>,
  keyword: KeywordMatch,
): boolean {
  return (
    keyword.words.length > term.words.length &&
    term.words.every((word) => keyword.words.includes(word))
  );
}

/** Returns the words of one term for each of `conceptIds`, or null if a concept has none. */
function matchConcepts(
  conceptIds: readonly ConceptId[],
  terms: readonly PhraseMatch<ConceptId>[],
): QueryWord[] | null {
  const words: QueryWord[] = [];
  for (const conceptId of conceptIds) {
    const term = terms.find(
      (term) =>
        term.id === conceptId &&
        !term.words.some((word) => words.includes(word)),
    );
    if (term === undefined) {
      return null;
    }
    words.push(...term.words);
  }
  return words;
}

/** Returns the first of DANGER_RULES that `queryWords` satisfy, as the match of a keyword. */
export function findDangerMatch(
  lexicon: Lexicon,
  queryWords: readonly QueryWord[],
  keywordMatches: readonly KeywordMatch[],
): KeywordMatch | null {
  const needs = keywordMatches.filter(
    (match) => !getTopic(match).isContext && !getTopic(match).isDanger,
  );
  // "Hit by a car" and "heart attack" are not violence.
  const emergencies = keywordMatches.filter(
    ({ id }) => id === 'medical_emergency',
  );
  const terms = findPhraseMatches(lexicon.dangerTermsByStem, queryWords).filter(
    (term) =>
      ![...needs, ...emergencies].some((match) => isPartOfKeyword(term, match)),
  );

  for (const { topicId, conceptIds, isWeak } of DANGER_RULES) {
    const words = matchConcepts(conceptIds, terms);
    if (words === null) {
      continue;
    }
    const hasOtherNeed = needs.some(
      (need) =>
        !DANGER_RELATED_TOPIC_IDS.includes(need.id) &&
        !need.words.some((word) => words.includes(word)),
    );
    if (!isWeak || !hasOtherNeed) {
      return { id: topicId, words, exactness: 0 };
    }
  }
  return null;
}
