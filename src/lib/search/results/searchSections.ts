import { sortBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';

import type { ListedResource, QueryArea } from '@/lib/catalog/queryTypes';

import type { Matches } from './findMatches';
import type { SearchPlan } from '../searchPlan';
import { TOPICS } from '../vocabulary/topics';

/** `hotlines` are made for the query's danger. `top` has what the query names, and the line that answers it. */
export type SearchSectionId =
  'hotlines' | 'top' | 'local' | 'statewide' | 'farther' | 'nationwide';

/** No resource is in two sections. */
export type SearchSections = Record<SearchSectionId, ListedResource[]>;

/** Returns the sections in screen order. With no location, phone lines come first. */
export function listSectionIds(area: QueryArea): SearchSectionId[] {
  return (area.origin ?? area.stateCode)
    ? ['hotlines', 'top', 'local', 'statewide', 'farther', 'nationwide']
    : ['hotlines', 'top', 'nationwide', 'statewide', 'local'];
}

/** Returns how early the line lists one of `topicIds`. In a feed with no topics, its service types stand for them. */
function getRank({ resource }: ListedResource, topicIds: string[]): number {
  const ids: string[] = resource.topicIds ?? resource.serviceTypeIds ?? [];
  const index = ids.findIndex((id) => topicIds.includes(id));
  // A government's own detention line is no independent help.
  const isDetentionLine = ids[0] === 'detention_information';
  return index === -1 || isDetentionLine ? Infinity : index;
}

export function groupIntoSections(
  { local, statewide, nationwide, wider }: Matches,
  namedItems: ListedResource[],
  { isDanger, topicIds }: SearchPlan,
): SearchSections {
  const lines = [...nationwide, ...statewide];
  const listLinesMadeFor = (ids: string[]): ListedResource[] =>
    ids.flatMap((id) => lines.filter((line) => getRank(line, [id]) === 0));
  const dangerIds = topicIds.filter((id) => isDanger && TOPICS[id].isDanger);
  const answeredIds = topicIds.filter((id) => TOPICS[id].isAnsweredRemotely);
  const widerOffices = wider.filter((item) => item.distanceMiles !== null);
  const sections = {
    hotlines: listLinesMadeFor(dangerIds),
    top: [...namedItems, ...listLinesMadeFor(answeredIds)],
    local,
    statewide: sortBy(statewide, [(line) => getRank(line, topicIds)]),
    nationwide: sortBy(nationwide, [(line) => getRank(line, topicIds)]),
    // The lines of other states show only if no line serves the user's own.
    farther: lines.length > 0 ? widerOffices : wider,
  };

  // A resource stays in the first of these sections that has it.
  const seenIds = new Set<string>();
  return mapValues(sections, (items) =>
    items.filter(({ resource: { id } }) => !seenIds.has(id) && seenIds.add(id)),
  );
}
