import { parseZip } from '@/lib/geo/zipInput';
import type { ResourceFilter } from '@/lib/query/types';

import { isDangerInName } from './matching/dangerInName';
import { findMatches } from './matching/findMatches';
import { findLiteralMatches } from './matching/literalMatches';
import { hasDanger, parseQuery, removeDanger } from './parsing/parseQuery';
import { isUnfinished, splitQueryWords } from './parsing/queryWords';
import type { SearchIndex } from './searchIndex';
import { groupIntoSections, type SearchSections } from './searchSections';
import { repairQuery } from './spelling/repairQuery';
import { getTopicFilter } from './topicFilter';

/** Longer than any name or sentence that people type. The rest of a paste is ignored. */
const MAX_QUERY_LENGTH = 300;

export interface SearchResult {
  sections: SearchSections;
  resultCount: number;
  /** What was searched, if a typo was corrected. */
  correctedQuery: string | null;
  /** True for words of danger or self-harm: 911 comes before the results. */
  isDanger: boolean;
  /** True if the query names nothing yet, so that no results is no failure. */
  isUnfinished: boolean;
  /** The query as ASCII digits, if it consists of five digits. */
  zip: string | null;
  /** The categories and service types that the query asks for, for a row to lead with. */
  emphasis: ResourceFilter;
}

export function searchResources(
  searchIndex: SearchIndex,
  queryText: string,
): SearchResult {
  const text = queryText.trimStart().slice(0, MAX_QUERY_LENGTH);
  const typedQuery = parseQuery(
    searchIndex,
    splitQueryWords(searchIndex.lexicon, text),
  );
  const literalMatches = findLiteralMatches(searchIndex, typedQuery);
  const { query, isCorrected } = isDangerInName(typedQuery, literalMatches)
    ? { query: removeDanger(searchIndex, typedQuery), isCorrected: false }
    : repairQuery(searchIndex, typedQuery);

  const sections = groupIntoSections(
    findMatches(searchIndex, query, literalMatches),
    literalMatches.namedEntries,
    query,
  );

  return {
    sections,
    resultCount: Object.values(sections).reduce(
      (count, { length }) => count + length,
      0,
    ),
    correctedQuery: isCorrected
      ? query.words.map((word) => word.spelling).join(' ')
      : null,
    isDanger: hasDanger(query),
    isUnfinished: isUnfinished(typedQuery.words),
    zip: parseZip(text),
    emphasis: getTopicFilter(query.topics),
  };
}
