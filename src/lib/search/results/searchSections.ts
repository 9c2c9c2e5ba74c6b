import { differenceBy, sortBy, uniqBy } from 'es-toolkit/array';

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

function getId({ resource }: ListedResource): string {
  return resource.id;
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
  { local, remote, wider }: Matches,
  namedItems: ListedResource[],
  { isDanger, topicIds }: SearchPlan,
): SearchSections {
  const listLinesMadeFor = (topicId: string): ListedResource[] =>
    remote.filter((line) => getRank(line, [topicId]) === 0);
  const dangerIds = topicIds.filter((id) => isDanger && TOPICS[id].isDanger);
  const hotlines = dangerIds.flatMap(listLinesMadeFor);
  const answeredIds = topicIds.filter((id) => TOPICS[id].isAnsweredRemotely);
  const answers = [...namedItems, ...answeredIds.flatMap(listLinesMadeFor)];
  const top = differenceBy(uniqBy(answers, getId), hotlines, getId);
  const lines = sortBy(differenceBy(remote, [...hotlines, ...top], getId), [
    (line) => getRank(line, topicIds),
  ]);

  return {
    hotlines,
    top,
    local: differenceBy(local, top, getId),
    statewide: lines.filter(({ resource }) => !resource.nationwide),
    farther: differenceBy(wider, [...top, ...local, ...remote], getId),
    nationwide: lines.filter(({ resource }) => resource.nationwide),
  };
}
