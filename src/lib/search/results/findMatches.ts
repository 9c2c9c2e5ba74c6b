import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import type { ListedResource, PageQuery } from '@/lib/catalog/queryTypes';
import type { ResourceScope } from '@/lib/catalog/resourceScope';

import type { SearchPlan } from '../searchPlan';
import { listServiceTypeIds, TOPICS } from '../vocabulary/topics';

/** Nobody travels farther for a need. A name is found at any distance. */
const MAX_DISTANCE_MILES = 100;
const MAX_FARTHER_COUNT = 10;
const MAX_LINE_COUNT = 80;

export interface Matches extends Record<ResourceScope, ListedResource[]> {
  /** The number of local matches beyond the limit. */
  restCount: number;
  /** The nearest matches of a wider area. Empty if `local` is a full page. */
  wider: ListedResource[];
}

/** Returns the ways to answer `plan`, the most specific first. Undefined asks for any help. */
function listCriteria(plan: SearchPlan): PageQuery['criteria'][] {
  const { topicIds } = plan;
  const { allWords, contentWords: words, nameWords } = plan.text;
  const serviceTypeIds = topicIds.flatMap(listServiceTypeIds);
  const categoryIds = topicIds.flatMap((id) => TOPICS[id].categoryIds ?? []);
  const need = { topicIds, serviceTypeIds, categoryIds, words };

  if (plan.isDanger) {
    return [{ need }];
  }
  if (topicIds.length === 0) {
    const byText = words.length > 0 ? [{ words }] : [];
    return plan.locations[0]
      ? [...byText, undefined, { words: allWords }]
      : byText;
  }
  if (nameWords.length === 0) {
    return [{ need }, { words }];
  }
  return plan.isNeedCertain
    ? [{ need, nameWords }, { need }, { words }]
    : [{ words }, { need }];
}

/** Resolves with the matches of the first way to answer `plan` that has any. */
export async function findMatches(
  { listResources, countResources }: CatalogRepository,
  plan: SearchPlan,
  localQuery: PageQuery,
): Promise<Matches> {
  const { context, limit } = localQuery;
  const hasRadius = context.origin !== null && !context.stateCode;

  for (const criteria of listCriteria(plan)) {
    const query = { ...localQuery, criteria };
    const local = await listResources({ ...query, preferences: plan.filters });
    // A narrower search must not hide the help nearby.
    if (local.length === 0 && criteria?.nameWords) {
      continue;
    }

    const isFull = local.length === limit;
    const restCount = isFull ? (await countResources(query)) - limit : 0;
    const lines = { ...query, limit: criteria ? MAX_LINE_COUNT : 0 };
    const statewide = await listResources({ ...lines, scope: 'statewide' });
    const nationwide = await listResources({ ...lines, scope: 'nationwide' });
    // `anywhere` lists the nationwide lines again, before any local resource.
    const repeatCount = criteria?.words ? nationwide.length : 0;
    const widerQuery: PageQuery = {
      criteria,
      scope: criteria?.words ? 'anywhere' : 'local',
      context: { ...context, radiusMiles: MAX_DISTANCE_MILES },
      limit: repeatCount + local.length + MAX_FARTHER_COUNT,
    };
    const wider = hasRadius && !isFull ? await listResources(widerQuery) : [];
    if ([local, statewide, nationwide, wider].flat().length > 0) {
      return { local, restCount, statewide, nationwide, wider };
    }
  }
  return { local: [], restCount: 0, statewide: [], nationwide: [], wider: [] };
}
