import { type CategoriesById, CATEGORY_IDS } from '@/lib/catalog/categories';
import type { ZipLookup } from '@/lib/geo/types';

import { findDangers } from './findDangers';
import { findLocation } from './findLocation';
import { isUrgent } from './isUrgent';
import { planText } from './planText';
import {
  findQueryTerms,
  type KeywordMatch,
  type QueryTerms,
} from './queryTerms';
import { selectNeeds } from './selectNeeds';
import type { SearchPlan } from '../searchPlan';
import type { SpelledQuery, SpelledWord } from '../spelling/correctSpelling';
import { foldText } from '../text/foldText';
import { findGuideId } from '../vocabulary/guideTopics';
import { isStopRole } from '../vocabulary/lexiconFile';
import {
  compareTopicIds,
  getTopic,
  isNeed,
  type TopicId,
} from '../vocabulary/topics';

export interface InterpretationContext {
  /** Chooses among the towns of one name. */
  userState: string | null;
  zipLookup: ZipLookup;
  /** The feed's labels are keywords too. */
  categories: CategoriesById;
}

const MIN_LABEL_PREFIX_LENGTH = 5;

/** Returns `terms` without the phrases that consist of `words`. */
function removeTerms(terms: QueryTerms, words: SpelledWord[]): QueryTerms {
  const isKept = (match: { words: SpelledWord[] }): boolean =>
    !match.words.every((word) => words.includes(word));
  return {
    words: terms.words,
    keywords: terms.keywords.filter(isKept),
    concepts: terms.concepts.filter(isKept),
    languages: terms.languages.filter(isKept),
  };
}

function findCategoryIds(
  words: SpelledWord[],
  categories: CategoriesById,
): TopicId[] {
  const text = words.map((word) => word.text).join(' ');
  return CATEGORY_IDS.filter(
    (id) =>
      text.length >= MIN_LABEL_PREFIX_LENGTH &&
      Object.values(categories[id].label).some((label) =>
        foldText(label).startsWith(text),
      ),
  );
}

/** Returns the query with the typos of `matches` corrected, or null if they have none. */
function getCorrectedQuery(
  words: SpelledWord[],
  matches: KeywordMatch[],
): string | null {
  const corrections = new Map(
    matches
      .flatMap(({ candidates }) => [...candidates])
      .filter(([, { kind }]) => kind !== 'completion'),
  );
  return corrections.size === 0
    ? null
    : words
        .map((word) => (corrections.get(word)?.word ?? word).spelling)
        .join(' ');
}

export function interpretQuery(
  query: SpelledQuery,
  context: InterpretationContext,
): SearchPlan {
  const { words } = query;
  const allTerms = findQueryTerms(query);
  const location = findLocation(query, allTerms, context);
  // "College Park" and "in Socorro" ask for neither a college nor rescue.
  const terms = removeTerms(allTerms, location?.words ?? []);

  const dangers = findDangers(query, terms).sort((left, right) =>
    compareTopicIds(left.id, right.id),
  );
  const isDanger = dangers.some((danger) => isUrgent(danger, terms));
  const needTerms = removeTerms(
    terms,
    dangers.flatMap((match) => match.words),
  );
  const needs = selectNeeds(needTerms).filter(
    ({ id, isGuess }) => !isDanger || (isNeed(id) && !isGuess),
  );
  const matches = [...dangers, ...needs];
  const topicIds = [...new Set(matches.map(({ id }) => id))];
  const typedKeywords = needTerms.keywords.filter(({ isGuess }) => !isGuess);

  const freeTerm = terms.concepts.find(
    ({ id, isGuess }) => id === 'free' && !isGuess,
  );
  const language = terms.languages.find(
    ({ id, isGuess }) => id !== 'en' && !isGuess,
  );
  const speechTerm = terms.concepts.find(({ id }) => id === 'speech');
  // Beside no need, a language is a part of a name: "Somali community".
  const isLanguageFilter = needs.some(({ id }) => !getTopic(id).isContext);
  const usedMatches = [
    location,
    freeTerm,
    ...(language && isLanguageFilter ? [language, speechTerm] : []),
  ];

  return {
    isDanger,
    topicIds:
      topicIds.length > 0
        ? topicIds
        : findCategoryIds(words, context.categories),
    isNeedCertain: matches.some(
      ({ id, isGuess }) => !isGuess && !getTopic(id).isContext,
    ),
    guideId:
      findGuideId(
        isDanger ? topicIds.filter((id) => !getTopic(id).isGeneral) : topicIds,
      ) ??
      findGuideId(
        typedKeywords
          .map(({ id }) => id)
          .filter((id) => isNeed(id) && !getTopic(id).isGeneral),
      ),
    locations: location?.locations ?? [],
    isLocationCertain: location?.certainty !== 'possible',
    hasUnknownZip: location?.locations.length === 0,
    filters: {
      isFree: freeTerm !== undefined,
      spokenLanguageCode: language?.id ?? null,
    },
    text: planText(
      query,
      [...matches, ...typedKeywords],
      usedMatches.flatMap((match) => match?.words ?? []),
    ),
    correctedQuery: getCorrectedQuery(words, matches),
    isUnfinished:
      words.length > 0 &&
      matches.length === 0 &&
      location === null &&
      words.every(
        ({ role, isPrefix, text }) =>
          isStopRole(role) || (isPrefix && text.length <= 2),
      ),
  };
}
