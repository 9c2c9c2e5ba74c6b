import type { ListedResource } from '@/lib/query/types';

import type { EntrySection, SearchEntry } from './indexing/searchEntry';
import { listTopicResourceIds } from './matching/topicMatches';
import {
  hasDanger,
  isHotlineFirst,
  type ParsedQuery,
} from './parsing/parseQuery';

/** The results in screen order. No resource is in two sections. */
export interface SearchSections {
  /** The resources that the query names, then the hotlines for words of danger or a court date. */
  top: ListedResource[];
  /** Within the radius, by distance. With no origin, all local matches by name. */
  local: ListedResource[];
  statewide: ListedResource[];
  /** The resources made for the query's topics come first. */
  nationwide: ListedResource[];
  /** Beyond the radius, by distance. */
  farther: ListedResource[];
}

/** Returns the `nationwideEntries` that are made for the topics of `query`. */
function listLeadingEntries(
  nationwideEntries: readonly SearchEntry[],
  query: ParsedQuery,
): readonly SearchEntry[] {
  const resourceIds = listTopicResourceIds(query.topics);
  const entries = resourceIds.flatMap((id) =>
    nationwideEntries.filter(({ resource }) => resource.id === id),
  );
  // A feed may give its hotlines other ids than the bundled catalog does.
  const lacksHotline =
    hasDanger(query) && resourceIds.length > 0 && entries.length === 0;
  return lacksHotline ? nationwideEntries : entries;
}

export function groupIntoSections(
  matches: readonly SearchEntry[],
  namedEntries: readonly SearchEntry[],
  query: ParsedQuery,
): SearchSections {
  const entriesBySection: Record<EntrySection, SearchEntry[]> = {
    local: [],
    statewide: [],
    nationwide: [],
    farther: [],
    otherState: [],
  };
  const namedEntrySet = new Set(namedEntries);
  for (const entry of matches) {
    if (namedEntries.length === 0 || !namedEntrySet.has(entry)) {
      entriesBySection[entry.section].push(entry);
    }
  }

  const { local, statewide, nationwide, farther } = entriesBySection;
  const leadingEntries = listLeadingEntries(nationwide, query);
  const otherEntries = nationwide.filter(
    (entry) => !leadingEntries.includes(entry),
  );
  const isPromoted = isHotlineFirst(query);

  return {
    top: [...namedEntries, ...(isPromoted ? leadingEntries : [])],
    local,
    statewide,
    nationwide: [...(isPromoted ? [] : leadingEntries), ...otherEntries],
    farther,
  };
}

/** Returns the resources of all sections in screen order. */
export function listSearchResults({
  top,
  local,
  statewide,
  nationwide,
  farther,
}: SearchSections): ListedResource[] {
  return top.concat(local, statewide, nationwide, farther);
}
