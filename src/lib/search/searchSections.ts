import type { ListedResource } from '@/lib/query/types';

import type { EntrySection, SearchEntry } from './indexing/searchEntry';
import { listTopicResourceIds } from './matching/topicMatches';
import { hasDanger, type ParsedQuery } from './parsing/parseQuery';

/** The results in screen order. No resource is in two sections. */
export interface SearchSections {
  /** The resources that the query names, then the hotlines for words of danger. */
  top: ListedResource[];
  /** Within the radius, by distance. With no origin, all local matches by name. */
  local: ListedResource[];
  statewide: ListedResource[];
  /** The resources made for the query's topics come first. */
  nationwide: ListedResource[];
  /** Beyond the radius, by distance. */
  farther: ListedResource[];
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
  const leadingEntries = listTopicResourceIds(query.topics).flatMap((id) =>
    nationwide.filter(({ resource }) => resource.id === id),
  );
  const otherEntries = nationwide.filter(
    (entry) => !leadingEntries.includes(entry),
  );
  const isDanger = hasDanger(query);

  return {
    top: [...namedEntries, ...(isDanger ? leadingEntries : [])],
    local,
    statewide,
    nationwide: [...(isDanger ? [] : leadingEntries), ...otherEntries],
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
