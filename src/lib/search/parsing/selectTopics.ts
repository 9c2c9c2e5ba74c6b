import type { CategoryId } from '@/lib/catalog/categories';
import { CATEGORY_ID_BY_SERVICE_TYPE } from '@/lib/catalog/serviceTypes';

import { type KeywordMatch, listContentWords } from './keywordMatches';
import type { QueryWord } from './queryWords';
import { TOPIC_IDS, TOPICS } from '../vocabulary/topics';
import type { Topic } from '../vocabulary/types';

const CONJUNCTIONS = ['and', 'or', 'y', 'e', 'o', 'ni', 'و', 'او', 'ولا'];

/** What "need" or "busco" adds to the keyword that follows it, in words. */
const REQUEST_WEIGHT = 2.5;

export function getTopic({ id }: KeywordMatch): Topic {
  return TOPICS[id];
}

export function listCategoryIds({
  categoryIds = [],
  serviceTypeIds = [],
}: Topic): CategoryId[] {
  return [
    ...categoryIds,
    ...serviceTypeIds.map((id) => CATEGORY_ID_BY_SERVICE_TYPE[id]),
  ];
}

function getCategoryId(match: KeywordMatch): CategoryId | undefined {
  return listCategoryIds(getTopic(match))[0];
}

/** Returns the words before `match`, the nearest first. */
function listPrecedingWords(
  match: KeywordMatch,
  words: readonly QueryWord[],
): QueryWord[] {
  return words
    .slice(
      0,
      words.findIndex((word) => match.words.includes(word)),
    )
    .reverse();
}

function getWeight(match: KeywordMatch, words: readonly QueryWord[]): number {
  const previousWord = listPrecedingWords(match, words).find(
    (word) => word.isRequest || !word.isFiller,
  );
  const isRequested = [previousWord, ...match.words].some(
    (word) => word?.isRequest,
  );
  return listContentWords(match).length + (isRequested ? REQUEST_WEIGHT : 0);
}

/** Returns true if a conjunction alone joins two of `matches`, as in "food and English classes". */
function isList(
  matches: readonly KeywordMatch[],
  words: readonly QueryWord[],
): boolean {
  return matches.some((match) => {
    const precedingWords = listPrecedingWords(match, words);
    const hasConjunction =
      CONJUNCTIONS.includes(precedingWords[0]?.text ?? '') ||
      match.words[0]?.text.startsWith('و');
    const previousWord = precedingWords.find(
      (word) => !CONJUNCTIONS.includes(word.text),
    );
    return (
      hasConjunction &&
      matches.some(
        (other) =>
          getCategoryId(other) !== getCategoryId(match) &&
          other.words.some((word) => word === previousWord),
      )
    );
  });
}

/** Keeps the category with the most weight, so that "my stomach hurts after eating" is not about food. */
function selectMainNeeds(
  matches: readonly KeywordMatch[],
  words: readonly QueryWord[],
): readonly KeywordMatch[] {
  if (isList(matches, words)) {
    return matches;
  }

  const weightByCategory = new Map<CategoryId | undefined, number>();
  for (const categoryId of new Set(matches.map(getCategoryId))) {
    // A keyword that several topics or languages list counts once.
    const weightByFirstWord = new Map(
      matches
        .filter((match) => getCategoryId(match) === categoryId)
        .map((match) => [match.words[0], getWeight(match, words)]),
    );
    weightByCategory.set(
      categoryId,
      Array.from(weightByFirstWord.values()).reduce(
        (sum, weight) => sum + weight,
      ),
    );
  }

  const maxWeight = Math.max(...weightByCategory.values());
  return matches.filter(
    (match) => weightByCategory.get(getCategoryId(match)) === maxWeight,
  );
}

function listTopicsByPrecedence(matches: readonly KeywordMatch[]): Topic[] {
  return Array.from(new Set(matches.map((match) => match.id)))
    .sort(
      (first, second) => TOPIC_IDS.indexOf(first) - TOPIC_IDS.indexOf(second),
    )
    .map((id) => TOPICS[id]);
}

/** Returns the topics of danger; if there are none, the main needs; if there are none, one context topic. */
export function selectTopics(
  matches: readonly KeywordMatch[],
  words: readonly QueryWord[],
): Topic[] {
  const needs = matches.filter((match) => !getTopic(match).isContext);
  const dangers = needs.filter((match) => getTopic(match).isDanger);
  if (dangers.length > 0) {
    return listTopicsByPrecedence(dangers);
  }
  if (needs.length > 0) {
    return Array.from(new Set(selectMainNeeds(needs, words).map(getTopic)));
  }
  return listTopicsByPrecedence(matches).slice(0, 1);
}
