import type { LiteralMatches } from './literalMatches';
import {
  filterByNameWords,
  findTextMatches,
  getTextFrequency,
} from './textMatches';
import { filterByTopics } from './topicMatches';
import {
  isInArea,
  isNationwide,
  mergeEntries,
  type SearchEntry,
} from '../indexing/searchEntry';
import { createServiceMask, masksOverlap } from '../indexing/serviceMask';
import { inferTopics } from '../parsing/inferTopics';
import type { LocationMatch } from '../parsing/locationMatch';
import {
  hasDanger,
  hasNeed,
  isHotlineFirst,
  type ParsedQuery,
} from '../parsing/parseQuery';
import { isSentence } from '../parsing/queryWords';
import { listCategoryIds } from '../parsing/selectTopics';
import type { SearchIndex } from '../searchIndex';

/** A keyword in the text of so few resources is part of a name, not an accident. */
const MAX_RARE_MATCH_COUNT = 2;

function filterByLocation(
  entries: readonly SearchEntry[],
  { name, isCity, stateCode }: LocationMatch,
): SearchEntry[] {
  const phrase = ` ${name} `;
  return entries.filter(({ resource, foldedText }) => {
    const isInState =
      stateCode === null ||
      resource.state === stateCode ||
      resource.serviceStates?.includes(stateCode) === true;
    return isCity
      ? isInState && foldedText.includes(phrase)
      : isInState || foldedText.includes(phrase);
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
  { words, otherWords, unusedWords }: ParsedQuery,
): readonly SearchEntry[] {
  if (otherWords.length === 0) {
    return matches;
  }

  for (const nameWords of [unusedWords, otherWords]) {
    const namedMatches =
      nameWords.length > 1 || !isSentence(words)
        ? filterByNameWords(matches, nameWords)
        : [];
    // One word alone is often in some distant name by chance.
    if (namedMatches.some((entry) => nameWords.length > 1 || isInArea(entry))) {
      return namedMatches;
    }
  }
  return matches;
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
  return textMatches.filter((entry) =>
    masksOverlap(entry.serviceMask, categoryMask),
  );
}

function findMatchesWithoutTopic(
  index: SearchIndex,
  { otherWords, location }: ParsedQuery,
): readonly SearchEntry[] {
  const knownWords = otherWords.filter(
    (word) => getTextFrequency(index, word) !== 'absent',
  );
  return knownWords.length === 0 && location !== null
    ? filterByLocation(index.entries, location)
    : narrowByLocation(findTextMatches(index, knownWords), location);
}

function findTopicMatches(
  { entries }: SearchIndex,
  query: ParsedQuery,
  textMatches: readonly SearchEntry[],
): readonly SearchEntry[] {
  const matches = mergeEntries(
    filterByTopics(entries, query.topics),
    removeAccidentalMatches(textMatches, query),
  );
  if (matches.length === 0) {
    return textMatches;
  }

  const narrowedMatches = narrowByName(
    narrowByLocation(matches, query.location),
    query,
  );
  // A name or a city must never remove a hotline that comes first.
  const hotlines = isHotlineFirst(query) ? matches.filter(isNationwide) : [];
  return mergeEntries(narrowedMatches, hotlines);
}

/** Returns true for "jewish family", of which only a part is a keyword. */
function isPartialName(
  query: ParsedQuery,
  { isCommonNamePart }: LiteralMatches,
): boolean {
  return (
    isCommonNamePart &&
    !hasDanger(query) &&
    (query.otherWords.some((word) => word.text.length > 2) ||
      (query.words.length > 2 && !hasNeed(query)))
  );
}

/** Returns the entries that answer `query`, in index order. `literalMatches` are those of the query as typed. */
export function findMatches(
  index: SearchIndex,
  query: ParsedQuery,
  literalMatches: LiteralMatches,
): readonly SearchEntry[] {
  const { textMatches, strongMatches } = literalMatches;
  const isPlainText = query.topics.length === 0 && query.location === null;
  if (
    isPlainText ? textMatches.length > 0 : isPartialName(query, literalMatches)
  ) {
    return textMatches;
  }

  const topics =
    query.topics.length === 0 && textMatches.length === 0
      ? inferTopics(index.lexicon, query.otherWords)
      : query.topics;
  const matches =
    topics.length === 0
      ? findMatchesWithoutTopic(index, query)
      : findTopicMatches(index, { ...query, topics }, textMatches);
  return mergeEntries(matches, strongMatches);
}
