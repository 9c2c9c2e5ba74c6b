import { uniq } from 'es-toolkit/array';

import { CATEGORY_IDS } from '@/lib/catalog/categories';

import { findDangers, isUrgent } from './findDangers';
import { findLocation } from './findLocation';
import { isCoveredBy, listWords, type Match } from './matchPhrases';
import { planText } from './planText';
import { findTerms, listConceptWords, type Terms } from './queryTerms';
import { guessNeed, selectNeeds, sortByTopic } from './selectNeeds';
import { isSearchable, type Word } from '../normalizeQuery';
import type { PlanContext, SearchPlan } from '../searchPlan';
import type { SpelledQuery } from '../spelling/correctSpelling';
import guideTopics from '../tables/guideTopics.json';
import { foldText } from '../text/foldText';
import { isStopWord } from '../vocabulary/lexicon';
import { type TopicId, TOPICS } from '../vocabulary/topics';

/** Returns `terms` without the phrases that consist of `words`. */
function removeTerms(terms: Terms, words: Word[]): Terms {
  const isKept = (match: Match): boolean => !isCoveredBy(match, words);
  const keywords = terms.keywords.filter(isKept);
  return { ...terms, keywords, concepts: terms.concepts.filter(isKept) };
}

function matchLabels(words: Word[], { categories }: PlanContext): TopicId[] {
  const text = words.map((word) => word.text).join(' ');
  const isLabel = (label: string): boolean =>
    text.length > label.length / 2 && foldText(label).startsWith(text);
  return CATEGORY_IDS.filter((id) =>
    Object.values(categories[id].label).some(isLabel),
  );
}

/** A general need brings no guide under the 911 card. */
function findGuideId(topicIds: TopicId[], isDanger: boolean): string | null {
  const ids = topicIds.filter((id) => !isDanger || !TOPICS[id].isGeneral);
  const entry = guideTopics.find((guide) =>
    ids.some((id) => guide.topicIds.includes(id)),
  );
  return entry?.guideId ?? null;
}

/** Returns the query with the typos of `matches` corrected, or null if they have none. */
function getCorrectedQuery(words: Word[], matches: Match[]): string | null {
  const repairs = matches.flatMap((match) => match.repairs);
  const corrections = repairs.filter(({ kind }) => kind !== 'completion');
  const getSpelling = (word: Word): string =>
    (corrections.find((repair) => repair.word === word) ?? word).spelling;
  return corrections.length > 0 ? words.map(getSpelling).join(' ') : null;
}

export function interpretQuery(
  query: SpelledQuery,
  context: PlanContext,
): SearchPlan {
  const { words } = query;
  const allTerms = findTerms(query);
  const location = findLocation(allTerms, context);
  // "College Park" and "in Socorro" ask for neither a college nor rescue.
  const terms = removeTerms(allTerms, location.words);

  // A town's name can complete a danger: "my child fell in Crystal Lake".
  const dangers = findDangers(allTerms, selectNeeds(terms).length > 0).filter(
    (danger) => !isCoveredBy(danger, location.words),
  );
  const isDanger = dangers.some((danger) => isUrgent(danger, terms));
  const needTerms = removeTerms(terms, listWords(dangers));
  const needs = selectNeeds(needTerms);
  const guesses = isDanger || needs.length > 0 ? [] : guessNeed(needTerms);
  const matches = [...sortByTopic(dangers), ...needs, ...guesses];
  const topicIds = uniq(matches.map(({ id }) => id));
  const keywords = matches.concat(
    needTerms.keywords.filter((match) => !match.isGuess),
  );

  const freeWords = listConceptWords(terms, 'free');
  const isFree = freeWords.length > 0;
  const language = terms.concepts.find(
    ({ kind, id }) => kind === 'language' && id !== 'en',
  );
  // Beside no need, a language is a part of a name: "Somali center".
  const filterWords =
    language && needs.length > 0
      ? [...freeWords, ...language.words, ...listConceptWords(terms, 'speech')]
      : freeWords;
  const hasContent =
    matches.length + location.words.length > 0 ||
    words.some((word) => !isStopWord(word) && isSearchable(word));

  return {
    isDanger,
    topicIds: topicIds.length > 0 ? topicIds : matchLabels(words, context),
    isNeedCertain: dangers.length + needs.length > 0,
    guideId: findGuideId(topicIds, isDanger),
    locations: location.locations,
    isLocationCertain: location.isCertain,
    hasUnknownZip: location.words.length > 0 && !location.locations[0],
    filters: { isFree, spokenLanguageCode: language?.id ?? null },
    text: planText({ ...terms, keywords }, location, filterWords),
    correctedQuery: getCorrectedQuery(words, matches),
    isUnfinished: words.length > 0 && !hasContent,
  };
}
