import type { LocationMatch } from './locationMatch';
import type { ParsedQuery } from './parseQuery';
import { isSentence } from './queryWords';
import { isInArea, mergeEntries, type SearchEntry } from './searchEntry';
import type { SearchIndex } from './searchIndex';
import { listCategoryIds } from './selectTopics';
import { createServiceMask, masksOverlap } from './serviceMask';
import {
  filterByNameWords,
  findTextMatches,
  hasTextMatch,
} from './textMatches';
import { filterByTopics } from './topicMatches';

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

/** A location in which nothing matches does not empty the results. */
function narrowByLocation(
  matches: readonly SearchEntry[],
  location: LocationMatch | null,
): readonly SearchEntry[] {
  const narrowedMatches = location ? filterByLocation(matches, location) : [];
  return narrowedMatches.length > 0 ? narrowedMatches : matches;
}

/** Narrows "catholic charities food" to that name, but not "food for the whole month". */
function narrowByName(
  matches: readonly SearchEntry[],
  { words, otherWords }: ParsedQuery,
): readonly SearchEntry[] {
  if (
    otherWords.length === 0 ||
    (otherWords.length === 1 && isSentence(words))
  ) {
    return matches;
  }

  const namedMatches = filterByNameWords(matches, otherWords);
  const isName =
    otherWords.length > 1
      ? namedMatches.length > 0
      : namedMatches.some(isInArea);
  return isName ? namedMatches : matches;
}

/** "dental" in a clinic's name is a match; "work" in a law office's name is not. */
function removeAccidentalMatches(
  textMatches: readonly SearchEntry[],
  { topics }: ParsedQuery,
): readonly SearchEntry[] {
  if (textMatches.length <= MAX_RARE_MATCH_COUNT) {
    return textMatches;
  }
  const categoryMask = createServiceMask(topics.flatMap(listCategoryIds), []);
  return textMatches.filter((entry) => masksOverlap(entry, categoryMask));
}

function findMatchesWithoutTopic(
  index: SearchIndex,
  { otherWords, location }: ParsedQuery,
): readonly SearchEntry[] {
  const knownWords = otherWords.filter((word) => hasTextMatch(index, word));
  return knownWords.length === 0 && location !== null
    ? filterByLocation(index.entries, location)
    : narrowByLocation(findTextMatches(index, knownWords), location);
}

/**
 * Returns the entries that answer the meaning of `query`, in index order.
 * `textMatches` are the entries whose text has every word that was typed.
 */
export function findMatches(
  index: SearchIndex,
  query: ParsedQuery,
  textMatches: readonly SearchEntry[],
): readonly SearchEntry[] {
  const { location, topics } = query;
  if (topics.length === 0) {
    return textMatches.length > 0 && location === null
      ? textMatches
      : findMatchesWithoutTopic(index, query);
  }

  const matches = mergeEntries(
    index.entries,
    filterByTopics(index.entries, topics),
    removeAccidentalMatches(textMatches, query),
  );
  return matches.length === 0
    ? textMatches
    : narrowByName(narrowByLocation(matches, location), query);
}
