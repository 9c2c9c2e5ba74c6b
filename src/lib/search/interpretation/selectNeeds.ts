import type { CategoryId } from '@/lib/catalog/categories';

import {
  hasConcept,
  type KeywordMatch,
  matchRule,
  type QueryTerms,
  sharesWord,
} from './queryTerms';
import { compareCandidates } from '../spelling/candidates';
import type { SpelledWord } from '../spelling/correctSpelling';
import { isStopRole } from '../vocabulary/lexiconFile';
import { NEED_RULES } from '../vocabulary/needRules';
import {
  compareTopicIds,
  getTopic,
  isNeed,
  listTopicCategoryIds,
} from '../vocabulary/topics';

/** What "need" or "busco" adds to the keyword that follows it, in words. */
const REQUEST_WEIGHT = 2.5;

function getCategoryId({ id }: KeywordMatch): CategoryId | undefined {
  return listTopicCategoryIds(id)[0];
}

/** Returns the words before `match`, the nearest first. */
function listPrecedingWords(
  match: KeywordMatch,
  words: SpelledWord[],
): SpelledWord[] {
  const startIndex = words.findIndex((word) => match.words.includes(word));
  return words.slice(0, startIndex).reverse();
}

function getWeight(match: KeywordMatch, words: SpelledWord[]): number {
  const previousWord = listPrecedingWords(match, words).find(
    ({ role }) => role === 'request' || !isStopRole(role),
  );
  const isRequested = [previousWord, ...match.words].some(
    (word) => word?.role === 'request',
  );
  return match.contentWords.length + (isRequested ? REQUEST_WEIGHT : 0);
}

/** Returns true if a conjunction alone joins two of `needs`, as in "food and English classes". */
function isList(needs: KeywordMatch[], words: SpelledWord[]): boolean {
  const needWords = needs.flatMap((need) => need.words);
  const isNeedWord = (word?: SpelledWord): boolean =>
    word !== undefined && needWords.includes(word);
  return words.some(
    (word, index) =>
      word.hasConjunction &&
      isNeedWord(words[index - 1]) &&
      (isNeedWord(word) || isNeedWord(words[index + 1])),
  );
}

/** Keeps the category with the most weight, so that "my stomach hurts after eating" is not about food. */
function selectMainCategory(
  needs: KeywordMatch[],
  words: SpelledWord[],
): KeywordMatch[] {
  const weightByCategory = new Map<CategoryId | undefined, number>();
  for (const categoryId of new Set(needs.map(getCategoryId))) {
    // A keyword that several topics or languages list counts once.
    const weightByFirstWord = new Map(
      needs
        .filter((need) => getCategoryId(need) === categoryId)
        .map((need) => [need.words[0], getWeight(need, words)]),
    );
    const weights = [...weightByFirstWord.values()];
    weightByCategory.set(
      categoryId,
      weights.reduce((sum, weight) => sum + weight),
    );
  }

  const maxWeight = Math.max(...weightByCategory.values());
  return needs.filter(
    (need) => weightByCategory.get(getCategoryId(need)) === maxWeight,
  );
}

/** Drops the general needs beside a specific one of their category: "clinic for my teeth" asks for a dentist. */
function removeGeneralNeeds(needs: KeywordMatch[]): KeywordMatch[] {
  const specificCategoryIds = needs
    .filter(({ id }) => !getTopic(id).isGeneral)
    .map(getCategoryId);
  return needs.filter(
    (need) =>
      !getTopic(need.id).isGeneral ||
      !specificCategoryIds.includes(getCategoryId(need)),
  );
}

/** Returns the keywords of the likeliest candidate among `guesses`. */
function selectLikeliestGuess(guesses: KeywordMatch[]): KeywordMatch[] {
  const [likeliest] = guesses
    .flatMap(({ candidates }) => [...candidates.values()])
    .sort(compareCandidates);
  return guesses.filter(({ candidates }) =>
    [...candidates.values()].some((candidate) => candidate === likeliest),
  );
}

/** Returns the first of NEED_RULES that the query satisfies. */
function matchNeedRule({ concepts }: QueryTerms): KeywordMatch | undefined {
  const terms = concepts.filter(({ candidates }) =>
    [...candidates.values()].every(
      ({ kind }) => kind === 'minorTypo' || kind === 'likelyTypo',
    ),
  );
  return NEED_RULES.filter(({ unless = [] }) => !hasConcept(terms, unless))
    .flatMap((rule) => matchRule(rule, terms) ?? [])
    .at(0);
}

function selectKeywords(terms: QueryTerms): KeywordMatch[] {
  const needs = terms.keywords.filter(
    ({ id, isGuess }) => isNeed(id) && !isGuess,
  );
  const primaryNeeds = needs.filter(({ isPrimary }) => isPrimary);
  const ownNeeds = primaryNeeds.length > 0 ? primaryNeeds : needs;
  return isList(ownNeeds, terms.words)
    ? ownNeeds
    : removeGeneralNeeds(selectMainCategory(ownNeeds, terms.words));
}

/**
 * Returns what the query asks for: its situation and main needs; if it has
 * none, one completed or corrected need; if it has none, one context topic.
 */
export function selectNeeds(terms: QueryTerms): KeywordMatch[] {
  const situation = matchNeedRule(terms);
  const needs = selectKeywords(terms);
  if (situation !== undefined) {
    const isPartOfSituation = (need: KeywordMatch): boolean =>
      sharesWord(need, situation.contentWords) &&
      getCategoryId(need) !== getCategoryId(situation);
    return [situation, ...needs.filter((need) => !isPartOfSituation(need))];
  }
  if (needs.length > 0) {
    return needs;
  }

  const guesses = selectLikeliestGuess(
    terms.keywords.filter(
      ({ id, isGuess }) => isGuess && !getTopic(id).isDanger,
    ),
  );
  const guessedNeeds = guesses.filter(({ id }) => isNeed(id));
  if (guessedNeeds.length > 0) {
    return guessedNeeds;
  }

  const contexts = terms.keywords.filter(
    ({ id, isGuess }) => !isGuess && !getTopic(id).isDanger,
  );
  return [...contexts, ...guesses]
    .sort((left, right) => compareTopicIds(left.id, right.id))
    .slice(0, 1);
}
