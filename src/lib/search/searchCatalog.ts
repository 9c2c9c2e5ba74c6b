import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import { createListedResource } from '@/lib/catalog/listedResource';
import type { ListedResource, QueryContext } from '@/lib/catalog/queryTypes';

import { interpretQuery } from './interpretation/interpretQuery';
import { normalizeQuery } from './normalizeQuery';
import { findMatches } from './results/findMatches';
import { findNames } from './results/findNames';
import {
  groupIntoSections,
  listSectionIds,
  type SearchSections,
} from './results/searchSections';
import type { PlanContext, SearchLocation, SearchPlan } from './searchPlan';
import { correctSpelling } from './spelling/correctSpelling';

export const SEARCH_PAGE_SIZE = 20;

interface SearchContext extends QueryContext, PlanContext {
  /** Returns the user's choice among `SearchPlan.locations`. The default is the first. */
  selectLocation?: (locations: SearchLocation[]) => SearchLocation | null;
  /** How many matches in the area to list. */
  limit?: number;
}

export interface SearchResult {
  plan: SearchPlan;
  /** The origin of this search, if the query names one. */
  location: SearchLocation | null;
  area: QueryContext;
  sections: SearchSections;
  /** The length that `sections.local` would have with no limit. */
  localCount: number;
}

function createArea(
  { origin, radiusMiles, language }: QueryContext,
  location: SearchLocation | null,
): QueryContext {
  const area = { origin: location ?? origin, radiusMiles, language };
  if (location === null || location.city !== null) {
    return { ...area, stateCode: null };
  }
  // A distance from the middle of a state would mislead.
  const stateOrigin = origin?.state === location.state ? origin : null;
  return { ...area, origin: stateOrigin, stateCode: location.state };
}

/** Runs the stages of search on `text`. No stage calls an earlier one. */
export async function searchCatalog(
  repository: CatalogRepository,
  text: string,
  context: SearchContext,
): Promise<SearchResult> {
  const { language, limit = SEARCH_PAGE_SIZE } = context;
  const { selectLocation = ([first = null]) => first } = context;
  const { listSimilarWords } = repository;
  const words = normalizeQuery(text);
  const query = await correctSpelling(words, language, listSimilarWords);
  const queryPlan = interpretQuery(query, context);

  const towns = queryPlan.isLocationCertain ? queryPlan.locations : [];
  const nameArea = createArea(context, selectLocation(towns));
  const { resources, plan } = await findNames(repository, queryPlan, nameArea);
  const location = selectLocation(plan.locations);
  const area = createArea(context, location);
  const localQuery = { scope: 'local', context: area, limit } as const;
  const matches = await findMatches(repository, plan, localQuery);

  const namedItems = resources.map((resource) =>
    createListedResource(resource, area.origin),
  );
  const sections = groupIntoSections(matches, namedItems, plan);
  const localCount = sections.local.length + matches.restCount;
  return { plan, location, area, sections, localCount };
}

/** Returns the resources of all sections in screen order. */
export function listSearchResults(result: SearchResult): ListedResource[] {
  return listSectionIds(result.area).flatMap((id) => result.sections[id]);
}
