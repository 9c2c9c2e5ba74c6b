import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import type {
  SearchArea,
  SearchCriteria,
  SearchNeed,
} from '@/lib/catalog/database/searchQueries';
import type { ListedResource } from '@/lib/catalog/queryTypes';

import type { SearchPlan } from '../searchPlan';
import { getTopic, listServiceTypeIds } from '../vocabulary/topics';

/** Nobody travels farther for a need. A name is found at any distance. */
const MAX_DISTANCE_MILES = 100;
const MAX_FARTHER_COUNT = 10;
const MAX_REMOTE_COUNT = 80;

export interface Matches {
  /** The first page of the matches in the area. */
  local: ListedResource[];
  localCount: number;
  /** Statewide and nationwide resources. */
  remote: ListedResource[];
  /** Empty if the area has a full page of its own. */
  farther: ListedResource[];
}

function createNeed({ topicIds, text }: SearchPlan): SearchNeed {
  return {
    topicIds,
    serviceTypeIds: listServiceTypeIds(topicIds),
    categoryIds: topicIds.flatMap((id) => getTopic(id).categoryIds ?? []),
    words: text.contentWords,
  };
}

/** Returns the ways to answer `plan`, the most specific first. */
function listCriteria(
  plan: SearchPlan,
  hasLocation: boolean,
): SearchCriteria[] {
  const { topicIds, isDanger } = plan;
  const { allWords, contentWords, nameWords } = plan.text;
  const need = createNeed(plan);
  const byText: SearchCriteria = {
    text: { field: 'any', words: contentWords },
  };

  if (isDanger) {
    return [{ need }];
  }
  if (topicIds.length === 0) {
    // A location alone asks for any help there.
    return hasLocation && contentWords.length === 0
      ? [{}, { text: { field: 'any', words: allWords } }]
      : [byText];
  }
  if (nameWords.length === 0) {
    return [{ need }, byText];
  }
  return plan.isNeedCertain
    ? [{ need, text: { field: 'name', words: nameWords } }, { need }, byText]
    : [byText, { need }];
}

async function listFartherMatches(
  repository: CatalogRepository,
  criteria: SearchCriteria,
  area: SearchArea,
  nearerItems: ListedResource[],
): Promise<ListedResource[]> {
  const isName = criteria.text !== undefined && criteria.need === undefined;
  const items = await repository.listMatches({
    criteria,
    area: { ...area, radiusMiles: MAX_DISTANCE_MILES },
    range: isName ? 'anywhere' : 'local',
    limit: nearerItems.length + MAX_FARTHER_COUNT,
  });
  return removeItems(items, nearerItems).slice(0, MAX_FARTHER_COUNT);
}

export function removeItems(
  items: ListedResource[],
  removedItems: ListedResource[],
): ListedResource[] {
  const removedIds = new Set(removedItems.map(({ resource }) => resource.id));
  return items.filter(({ resource }) => !removedIds.has(resource.id));
}

/** Resolves with the matches of the first way to answer `plan` that has any. */
export async function findMatches(
  repository: CatalogRepository,
  plan: SearchPlan,
  area: SearchArea,
  limit: number,
): Promise<Matches> {
  const { filters } = plan;
  const hasRadius = area.origin !== null && area.stateCode === null;

  for (const criteria of listCriteria(plan, plan.locations.length > 0)) {
    const local = await repository.listMatches({
      criteria,
      area,
      range: 'local',
      filters,
      limit,
    });
    // A word of a distant or nationwide name must not hide the help nearby.
    if (local.length === 0 && criteria.need && criteria.text) {
      continue;
    }

    const isPageFull = local.length === limit;
    const localCount = isPageFull
      ? await repository.countMatches({ criteria, area, range: 'local' })
      : local.length;
    const remote =
      (criteria.need ?? criteria.text)
        ? await repository.listMatches({
            criteria,
            area,
            range: 'remote',
            filters,
            limit: MAX_REMOTE_COUNT,
          })
        : [];
    const farther =
      hasRadius && !isPageFull
        ? await listFartherMatches(repository, criteria, area, [
            ...local,
            ...remote,
          ])
        : [];

    if (localCount + remote.length + farther.length > 0) {
      return { local, localCount, remote, farther };
    }
  }
  return { local: [], localCount: 0, remote: [], farther: [] };
}
