import type { SearchArea } from '@/lib/catalog/database/searchQueries';
import type { ListedResource } from '@/lib/catalog/queryTypes';
import type { Resource } from '@/lib/catalog/types';

import { type Matches, removeItems } from './findMatches';
import type { SearchPlan } from '../searchPlan';
import { getTopic, type TopicId } from '../vocabulary/topics';

/** No resource is in two sections. */
export interface SearchSections {
  /** The lines made for the query's danger. */
  hotlines: ListedResource[];
  /** The resources that the query names, and the line that answers it. */
  top: ListedResource[];
  /** In the area, by distance. With no origin, by name. */
  local: ListedResource[];
  statewide: ListedResource[];
  farther: ListedResource[];
  nationwide: ListedResource[];
}

export type SearchSectionId = keyof SearchSections;

/** Returns the sections in screen order. With no location, phone lines come first. */
export function listSectionIds({
  origin,
  stateCode,
}: SearchArea): SearchSectionId[] {
  return origin !== null || stateCode !== null
    ? ['hotlines', 'top', 'local', 'statewide', 'farther', 'nationwide']
    : ['hotlines', 'top', 'nationwide', 'statewide', 'local'];
}

/** In a feed that lists no topics, a line is made for its service types. */
function listPurposes(resource: Resource): readonly string[] {
  return resource.topicIds ?? resource.serviceTypeIds ?? [];
}

/** A government's own detention line is no independent help. */
function isDetentionLine({ resource }: ListedResource): boolean {
  return (
    resource.phone !== undefined &&
    resource.serviceTypeIds?.[0] === 'detention_information'
  );
}

/** Puts the lines first that list one of `topicIds` earliest, and a detention line last. */
function sortByPurpose(
  items: ListedResource[],
  topicIds: readonly string[],
): ListedResource[] {
  const getRank = ({ resource }: ListedResource): number => {
    const index =
      resource.topicIds?.findIndex((id) => topicIds.includes(id)) ?? -1;
    return index === -1 ? Number.MAX_SAFE_INTEGER : index;
  };
  return [...items].sort(
    (left, right) =>
      Number(isDetentionLine(left)) - Number(isDetentionLine(right)) ||
      getRank(left) - getRank(right),
  );
}

/** Returns the lines whose main purpose is one of `topicIds`, in that order and the nationwide first. */
function listLinesMadeFor(
  lines: ListedResource[],
  topicIds: TopicId[],
): ListedResource[] {
  return topicIds.flatMap((topicId) =>
    lines
      .filter(({ resource }) => listPurposes(resource)[0] === topicId)
      .sort(
        (left, right) =>
          Number(right.resource.nationwide) - Number(left.resource.nationwide),
      ),
  );
}

export function groupIntoSections(
  { local, remote, farther }: Matches,
  namedItems: ListedResource[],
  { isDanger, topicIds }: SearchPlan,
): SearchSections {
  const hotlines = listLinesMadeFor(
    remote,
    topicIds.filter((id) => isDanger && getTopic(id).isDanger),
  );
  const answers = listLinesMadeFor(
    remote,
    topicIds.filter((id) => getTopic(id).isAnsweredRemotely),
  );
  const top = removeItems(
    [...namedItems, ...removeItems(answers, namedItems)],
    hotlines,
  );
  const lines = sortByPurpose(
    removeItems(remote, [...hotlines, ...top]),
    topicIds,
  );

  return {
    hotlines,
    top,
    local: removeItems(local, top),
    statewide: lines.filter(({ resource }) => !resource.nationwide),
    farther: removeItems(farther, top),
    nationwide: lines.filter(({ resource }) => resource.nationwide),
  };
}
