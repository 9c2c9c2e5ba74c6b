import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import type { SearchArea } from '@/lib/catalog/database/searchQueries';
import { createListedResource } from '@/lib/catalog/listedResource';
import type { ListedResource, QueryContext } from '@/lib/catalog/queryTypes';

import {
  type InterpretationContext,
  interpretQuery,
} from './interpretation/interpretQuery';
import { normalizeQuery } from './normalizeQuery';
import { findMatches } from './results/findMatches';
import { findNames } from './results/findNames';
import {
  groupIntoSections,
  listSectionIds,
  type SearchSections,
} from './results/searchSections';
import {
  createNamePlan,
  type SearchLocation,
  type SearchPlan,
} from './searchPlan';
import { correctSpelling } from './spelling/correctSpelling';

export const SEARCH_PAGE_SIZE = 20;

interface SearchContext extends QueryContext, InterpretationContext {
  /** Returns the user's choice among `SearchPlan.locations`. The default is the first. */
  selectLocation?: (locations: SearchLocation[]) => SearchLocation | null;
  /** How many matches in the area to list. */
  limit?: number;
}

export interface SearchResult {
  plan: SearchPlan;
  /** The origin of this search, if the query names one. */
  location: SearchLocation | null;
  area: SearchArea;
  sections: SearchSections;
  /** The length that `sections.local` would have with no limit. */
  localCount: number;
}

function createArea(
  { origin, radiusMiles, language }: QueryContext,
  location: SearchLocation | null,
): SearchArea {
  const area = { origin: location ?? origin, radiusMiles, language };
  if (location?.city !== null) {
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

  const isTownCertain = queryPlan.isLocationCertain;
  const nameArea = createArea(
    context,
    isTownCertain ? selectLocation(queryPlan.locations) : null,
  );
  const names = await findNames(repository, queryPlan, nameArea);
  const isName = names.isOnlyMeaning && names.items.length > 0;
  const plan = isName ? createNamePlan(queryPlan) : queryPlan;
  const location = selectLocation(plan.locations);
  const area = createArea(context, location);
  const matches = await findMatches(repository, plan, area, limit);

  const namedItems = names.items.map(({ resource }) =>
    createListedResource(resource, area.origin),
  );
  const sections = groupIntoSections(matches, namedItems, plan);
  const unlistedCount = matches.localCount - matches.local.length;
  const localCount = sections.local.length + unlistedCount;
  return { plan, location, area, sections, localCount };
}

/** Returns the resources of all sections in screen order. */
export function listSearchResults(result: SearchResult): ListedResource[] {
  return listSectionIds(result.area).flatMap((id) => result.sections[id]);
}
