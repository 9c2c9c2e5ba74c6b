import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import type {
  MatchQuery,
  SearchArea,
} from '@/lib/catalog/database/searchQueries';
import type { ListedResource } from '@/lib/catalog/queryTypes';

import type { SearchPlan } from '../searchPlan';
import { listServiceTypeIds, TOPICS } from '../vocabulary/topics';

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
  /** The nearest matches of a wider area. Empty if `local` is a full page. */
  wider: ListedResource[];
}

/** Returns the ways to answer `plan`, the most specific first. */
function listCriteria(plan: SearchPlan): Partial<MatchQuery>[] {
  const { topicIds } = plan;
  const { allWords, contentWords: words, nameWords } = plan.text;
  const serviceTypeIds = topicIds.flatMap(listServiceTypeIds);
  const categoryIds = topicIds.flatMap((id) => TOPICS[id].categoryIds ?? []);
  const need = { topicIds, serviceTypeIds, categoryIds, words };

  if (plan.isDanger) {
    return [{ need }];
  }
  if (topicIds.length === 0) {
    // A location alone asks for any help there.
    const byText = words.length > 0 ? [{ words }] : [];
    return plan.locations[0]
      ? [...byText, { omitsAbundantTypes: true }, {}, { words: allWords }]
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
  repository: CatalogRepository,
  plan: SearchPlan,
  area: SearchArea,
  limit: number,
): Promise<Matches> {
  const { listMatches, countMatches } = repository;
  const hasRadius = area.origin !== null && area.stateCode === null;

  for (const criteria of listCriteria(plan)) {
    const query: MatchQuery = { ...criteria, area, range: 'local', limit };
    const local = await listMatches({ ...query, filters: plan.filters });
    // A narrower search must not hide the help nearby.
    if (!local[0] && (criteria.nameWords || criteria.omitsAbundantTypes)) {
      continue;
    }

    const isPageFull = local.length === limit;
    const localCount = isPageFull ? await countMatches(query) : local.length;
    const remote =
      (criteria.need ?? criteria.words)
        ? await listMatches({
            ...query,
            range: 'remote',
            limit: MAX_REMOTE_COUNT,
          })
        : [];
    const widerQuery: MatchQuery = {
      ...criteria,
      area: { ...area, radiusMiles: MAX_DISTANCE_MILES },
      range: criteria.words ? 'anywhere' : 'local',
      limit: local.length + MAX_FARTHER_COUNT,
    };
    const wider = hasRadius && !isPageFull ? await listMatches(widerQuery) : [];
    if (localCount + remote.length + wider.length > 0) {
      return { local, localCount, remote, wider };
    }
  }
  return { local: [], localCount: 0, remote: [], wider: [] };
}
