import { parseZip } from '@/lib/geo/zipInput';

import { findMatches } from './findMatches';
import { type ParsedQuery, parseQuery } from './parseQuery';
import { splitQueryWords } from './queryWords';
import { hasDanger, repairQuery } from './repairQuery';
import { isInArea, type SearchEntry, type SearchIndex } from './searchIndex';
import {
  groupIntoSections,
  listSearchResults,
  type SearchSections,
} from './searchSections';
import {
  filterByExactName,
  filterByNamePhrase,
  filterByWords,
} from './textMatches';

/** Longer than any name or sentence that people type. The rest of a paste is ignored. */
const MAX_QUERY_LENGTH = 200;

/** A phrase in more names than this describes a kind of resource, not one organization. */
const MAX_PARTIAL_NAME_COUNT = 2;

export interface SearchResult {
  sections: SearchSections;
  resultCount: number;
  /** What was searched, if a typo was corrected. */
  correctedQuery: string | null;
  /** True for words of danger or self-harm: 911 comes before the results. */
  isDanger: boolean;
  /** The query as ASCII digits, if it consists of five digits. */
  zip: string | null;
}

/** Returns the entries that the query names, in full or nearly so. */
function findNamedEntries(
  phraseMatches: readonly SearchEntry[],
  { words, otherWords, location }: ParsedQuery,
  isOneKeyword: boolean,
): readonly SearchEntry[] {
  const exactMatches = filterByExactName(phraseMatches, words);
  if (isOneKeyword) {
    // "Dental Clinic" is the name of a clinic in another state, too.
    return exactMatches.filter(isInArea);
  }
  if (exactMatches.length > 0) {
    return exactMatches;
  }

  const isSpecific =
    words.length > 2 ||
    (words.length === 2 && (otherWords.length > 0 || location !== null));
  return isSpecific && phraseMatches.length <= MAX_PARTIAL_NAME_COUNT
    ? phraseMatches
    : [];
}

function mergeMatches(
  entries: readonly SearchEntry[],
  firstMatches: readonly SearchEntry[],
  secondMatches: readonly SearchEntry[],
): readonly SearchEntry[] {
  if (secondMatches.length === 0) {
    return firstMatches;
  }
  const matches = new Set(firstMatches.concat(secondMatches));
  return entries.filter((entry) => matches.has(entry));
}

export function searchResources(
  searchIndex: SearchIndex,
  queryText: string,
): SearchResult {
  const { entries, lexicon } = searchIndex;
  const text = queryText.trimStart().slice(0, MAX_QUERY_LENGTH);
  const words = splitQueryWords(lexicon, text);
  const typedQuery = parseQuery(searchIndex, words);
  const { query, isCorrected } = repairQuery(searchIndex, typedQuery);

  const contentWords = words.filter((word) => !word.isFiller);
  const textWords = contentWords.length > 0 ? contentWords : words;
  const isOneKeyword = typedQuery.keywordMatches.some(
    (match) => match.words.length === words.length,
  );
  const textMatches =
    words.length === 0
      ? []
      : filterByWords(
          entries,
          isOneKeyword
            ? textWords.map((word) => ({ ...word, isPrefix: false }))
            : textWords,
          'fullText',
        );
  const phraseMatches = filterByNamePhrase(textMatches, words);

  let matches = textMatches;
  if (
    query.topics.length > 0 ||
    query.location !== null ||
    textMatches.length === 0
  ) {
    matches = mergeMatches(
      entries,
      findMatches(entries, query, textMatches),
      typedQuery.topics.length === 0
        ? textMatches
        : isOneKeyword
          ? []
          : phraseMatches,
    );
  }

  const sections = groupIntoSections(
    matches,
    findNamedEntries(phraseMatches, typedQuery, isOneKeyword),
    query.topics,
  );
  return {
    sections,
    resultCount: listSearchResults(sections).length,
    correctedQuery: isCorrected
      ? query.words.map((word) => word.spelling).join(' ')
      : null,
    isDanger: hasDanger(query),
    zip: parseZip(text),
  };
}
