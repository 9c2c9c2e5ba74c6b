import { isSubset } from 'es-toolkit/array';

import {
  isCoveredBy,
  type Keyword,
  type Match,
  sharesWord,
} from './matchPhrases';
import { matchRule } from './matchRule';
import { hasConjunction, listConceptWords, type Terms } from './queryTerms';
import { isSearchable, type Word } from '../normalizeQuery';
import { type Candidate, COMMON_WORD_USE_COUNT } from '../spelling/candidates';
import dangerRules from '../tables/dangerRules.json';
import { findWord } from '../vocabulary/lexicon';
import { TOPICS } from '../vocabulary/topics';

/** How long a word must be for each repair to make it a word of danger: "tire" is not "fire". */
const MIN_LENGTH_BY_KIND: Partial<Record<Candidate['kind'], number>> = {
  completion: 4,
  minorTypo: 3,
  likelyTypo: 5,
};

/** Returns false if `match` needs a word to be another than it most likely is. */
function hasLikelySpelling(match: Match): boolean {
  return match.repairs.every(({ word, kind, text }) => {
    if (kind !== 'completion' && !match.isGuess) {
      return true;
    }
    // "Traff" is on the way to "traffic" before it is on the way to "trafficking".
    const { candidates = [] } = match.reading.tokens[word.index] ?? {};
    const hasShorterCompletion = candidates.some(
      (other) => other.kind === 'completion' && other.text.length < text.length,
    );
    const isLong = word.text.length >= (MIN_LENGTH_BY_KIND[kind] ?? Infinity);
    return !word.role && isLong && !hasShorterCompletion;
  });
}

/** Returns true if `match` is one unfinished word that more likely begins another: "er", or "اطفا" of "اطفال". */
function beginsOtherWord({ words: [word], reading, isGuess }: Match): boolean {
  if (!word?.isPrefix || isGuess) {
    return false;
  }
  const useCount = findWord(reading.lexicon, word.text)?.useCount ?? 0;
  const otherUseCount = reading.tokens.at(-1)?.candidates[0]?.useCount ?? 0;
  const isRarer = useCount + COMMON_WORD_USE_COUNT <= otherUseCount;
  return isRarer || !isSearchable(word);
}

/** Returns the first rule of danger that `terms` satisfy. */
function matchDangerRule({ keywords, concepts }: Terms): Keyword[] {
  // "Kicked me out", "hit by a car" and "heart attack" are not violence.
  const phrases = keywords.filter(
    ({ kind, id }) => kind === 'need' || id === 'medical_emergency',
  );
  const isInside = (term: Match, { words }: Match): boolean =>
    words.length > term.words.length && isSubset(words, term.words);
  const usableConcepts = concepts.filter(
    (term) => !phrases.some((phrase) => isInside(term, phrase)),
  );
  const needs = keywords.filter(
    ({ kind, id, isGuess }) =>
      kind === 'need' && !isGuess && !TOPICS[id].accompaniesDanger,
  );
  const coversNeeds = (match: Match): boolean =>
    needs.every((need) => sharesWord(need, match.words));
  const matches = dangerRules.flatMap((rule) =>
    matchRule(rule, concepts, usableConcepts).filter(
      (match) => !rule.isWeak || coversNeeds(match),
    ),
  );
  return matches.slice(0, 1);
}

/** `hasNeed` makes the context words of danger figurative: "danger of eviction". */
export function findDangers(terms: Terms, hasNeed: boolean): Keyword[] {
  const idiomWords = listConceptWords(terms, 'idiom');
  const isLiteral = (match: Match): boolean =>
    hasLikelySpelling(match) && !isCoveredBy(match, idiomWords);
  const keywords = terms.keywords.filter(isLiteral);
  // "Poison for rats" is harmless until someone swallows it.
  const concepts = terms.concepts.filter(
    (term) => isLiteral(term) || (term.id === 'toxin' && !term.isGuess),
  );

  return keywords
    .filter((match) => match.kind === 'danger' && !beginsOtherWord(match))
    .filter(({ id }) => !(TOPICS[id].isContext && hasNeed))
    .concat(matchDangerRule({ ...terms, keywords, concepts }));
}

/** Returns the words of the clauses that `match` is in. */
function listClauseWords(match: Match, terms: Terms): Word[] {
  const clauses: Word[][] = [[]];
  for (const word of terms.words) {
    const previousText = terms.words[word.index - 1]?.spelling ?? '';
    if (hasConjunction(terms, word) || /[,.;!?،؟]$/.test(previousText)) {
      clauses.push([]);
    }
    clauses.at(-1)?.push(word);
  }
  return clauses.filter((clause) => sharesWord(match, clause)).flat();
}

/** Returns false if the clause of `danger` has a past time ("years ago"), or a purpose beside it ("firefighter training"). */
export function isUrgent(danger: Keyword, terms: Terms): boolean {
  // A wish to die is urgent whenever its cause happened.
  if (
    danger.id === 'self_harm' ||
    listConceptWords(terms, 'present').length > 0
  ) {
    return true;
  }
  const clauseWords = listClauseWords(danger, terms);
  const adjacentWords = clauseWords
    .filter(({ role }) => role !== 'stop')
    .filter(
      (word, index, words) =>
        !danger.words.includes(word) &&
        sharesWord(danger, words.slice(Math.max(0, index - 1), index + 2)),
    );
  const hasTerm = (conceptId: string, words: Word[]): boolean =>
    listConceptWords(terms, conceptId).some((word) => words.includes(word));
  return !hasTerm('past', clauseWords) && !hasTerm('purpose', adjacentWords);
}
