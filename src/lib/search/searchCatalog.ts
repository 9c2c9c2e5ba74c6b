import type { CategoriesById } from '@/lib/catalog/categories';
import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import type { SearchArea } from '@/lib/catalog/database/searchQueries';
import { createListedResource } from '@/lib/catalog/listedResource';
import type { ListedResource, QueryContext } from '@/lib/catalog/queryTypes';
import type { ZipLookup } from '@/lib/geo/types';

import type { SearchLocation } from './interpretation/findLocation';
import { interpretQuery } from './interpretation/interpretQuery';
import { normalizeQuery } from './normalizeQuery';
import { applyNames } from './results/applyNames';
import { findAcronym } from './results/findAcronym';
import { findMatches } from './results/findMatches';
import { findNames } from './results/findNames';
import {
  groupIntoSections,
  listSectionIds,
  type SearchSections,
} from './results/searchSections';
import type { SearchPlan } from './searchPlan';
import { correctSpelling } from './spelling/correctSpelling';

export const SEARCH_PAGE_SIZE = 20;

/** The user's answer to the location chip. It holds while the query names `namedLocation`. */
export interface LocationChoice {
  namedLocation: SearchLocation;
  selectedLocation: SearchLocation | null;
}

export interface SearchContext extends QueryContext {
  zipLookup: ZipLookup;
  categories: CategoriesById;
  locationChoice?: LocationChoice;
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

function selectLocation(
  { locations: [location] }: SearchPlan,
  choice?: LocationChoice,
): SearchLocation | null {
  const isChosen =
    choice !== undefined &&
    choice.namedLocation.lat === location?.lat &&
    choice.namedLocation.lon === location.lon;
  return isChosen ? choice.selectedLocation : (location ?? null);
}

function createArea(
  { origin, radiusMiles, language }: QueryContext,
  location: SearchLocation | null,
): SearchArea {
  if (location === null || location.city !== null) {
    return {
      origin: location ?? origin,
      radiusMiles,
      language,
      stateCode: null,
    };
  }
  // A distance from the middle of a state would mislead.
  const isInState = origin?.state === location.state;
  return {
    origin: isInState ? origin : null,
    radiusMiles,
    language,
    stateCode: location.state,
  };
}

/** Runs the stages of search on `text`. No stage calls an earlier one. */
export async function searchCatalog(
  repository: CatalogRepository,
  text: string,
  context: SearchContext,
): Promise<SearchResult> {
  const { locationChoice, limit = SEARCH_PAGE_SIZE } = context;
  const query = await correctSpelling(
    normalizeQuery(text),
    context.language,
    repository.listSimilarWords,
  );
  const queryPlan = interpretQuery(query, {
    ...context,
    userState: context.origin?.state ?? null,
  });

  const queryArea = createArea(
    context,
    selectLocation(queryPlan, locationChoice),
  );
  const namesAsTyped = await findNames(
    repository,
    queryPlan,
    createArea(context, null),
  );
  const names =
    namesAsTyped.kind === 'whole' && namesAsTyped.items.length > 0
      ? namesAsTyped
      : ((await findAcronym(repository, queryPlan.text.acronym, queryArea)) ??
        namesAsTyped);
  const plan = applyNames(queryPlan, names);
  const location = selectLocation(plan, locationChoice);
  const area = createArea(context, location);
  const matches = await findMatches(repository, plan, area, limit);

  const isIncidental =
    names.kind === 'phrase' && (plan.isDanger || plan.locations.length > 0);
  const namedItems = isIncidental
    ? []
    : names.items.map(({ resource }) =>
        createListedResource(resource, area.origin),
      );
  const sections = groupIntoSections(matches, namedItems, plan);
  const localCount =
    matches.localCount - (matches.local.length - sections.local.length);
  return { plan, location, area, sections, localCount };
}

/** Returns the resources of all sections in screen order. */
export function listSearchResults(result: SearchResult): ListedResource[] {
  return listSectionIds(result.area).flatMap((id) => result.sections[id]);
}
