import type { LocationMatch } from './locationMatch';
import type { ParsedQuery } from './parseQuery';
import { isSentence } from './queryWords';
import { isInArea, type SearchEntry } from './searchIndex';
import { filterByWords } from './textMatches';
import {
  createCombinedTopicPredicate,
  listTopicCategoryIds,
} from './topicMatches';

/** A keyword in the text of so few resources is part of a name, not an accident. */
const MAX_RARE_MATCH_COUNT = 2;

function filterByLocation(
  entries: readonly SearchEntry[],
  { name, isCity, stateCode }: LocationMatch,
): SearchEntry[] {
  const phrase = ` ${name} `;
  return entries.filter(({ resource, fullText }) => {
    const isInState =
      stateCode === null ||
      resource.state === stateCode ||
      resource.serviceStates?.includes(stateCode) === true;
    return isCity
      ? isInState && fullText.includes(phrase)
      : isInState || fullText.includes(phrase);
  });
}

/** Returns the entries that have every one of the query's other words that any entry has. */
function findWordMatches(
  entries: readonly SearchEntry[],
  { otherWords, location }: ParsedQuery,
): readonly SearchEntry[] {
  const knownWords = otherWords.filter(
    (word) => filterByWords(entries, [word], 'fullText').length > 0,
  );
  return knownWords.length > 0 || location !== null
    ? filterByWords(entries, knownWords, 'fullText')
    : [];
}

/** Narrows "catholic charities food" to that name, but not "food for the whole week". */
function narrowByName(
  matches: readonly SearchEntry[],
  { words, otherWords }: ParsedQuery,
): readonly SearchEntry[] {
  const namedMatches = filterByWords(matches, otherWords, 'nameText');
  const isName =
    otherWords.length > 1
      ? namedMatches.length > 0
      : !isSentence(words) && namedMatches.some(isInArea);
  return isName ? namedMatches : matches;
}

function findTopicMatches(
  entries: readonly SearchEntry[],
  query: ParsedQuery,
  textMatches: readonly SearchEntry[],
): readonly SearchEntry[] {
  const servesTopics = createCombinedTopicPredicate(entries, query.topics);
  const categoryIds = listTopicCategoryIds(query.topics);
  // "dental" in a clinic's name is a match; "work" in a law office's name is not.
  const relevantTextMatches = new Set(
    textMatches.filter(
      (entry) =>
        !servesTopics(entry) &&
        (textMatches.length <= MAX_RARE_MATCH_COUNT ||
          entry.resource.categoryIds.some((id) => categoryIds.includes(id))),
    ),
  );
  return narrowByName(
    entries.filter(
      (entry) => servesTopics(entry) || relevantTextMatches.has(entry),
    ),
    query,
  );
}

/**
 * Returns the entries that answer the meaning of `query`, in index order.
 * `textMatches` are the entries whose text has every word of the query.
 */
export function findMatches(
  entries: readonly SearchEntry[],
  query: ParsedQuery,
  textMatches: readonly SearchEntry[],
): readonly SearchEntry[] {
  const { location, topics } = query;
  const candidates =
    location === null ? entries : filterByLocation(entries, location);
  if (topics.length === 0) {
    return findWordMatches(candidates, query);
  }

  const matches = findTopicMatches(candidates, query, textMatches);
  if (matches.length > 0) {
    return matches;
  }
  return textMatches.length > 0 || location === null
    ? textMatches
    : findTopicMatches(entries, query, textMatches);
}
