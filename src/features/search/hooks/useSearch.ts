import { useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useCatalogQuery } from '@/components/hooks/useCatalog';
import { useQueryContext } from '@/components/hooks/useQueryContext';
import { useRowLimit } from '@/components/hooks/useRowLimit';
import { SEARCH_PAGE_SIZE, searchCatalog } from '@/lib/search/searchCatalog';
import type { SearchLocation } from '@/lib/search/searchPlan';
import { useCatalogStore } from '@/stores/hooks';

import { type SearchAnswer, useDebouncedAnswer } from './useDebouncedAnswer';

export interface Search extends SearchAnswer {
  /** Null searches from the user's own location. */
  selectLocation: (location: SearchLocation | null) => void;
  loadNextPage: () => void;
}

/** The user's answer to the location chip. It holds while the query names `namedLocation`. */
interface LocationChoice {
  namedLocation: SearchLocation;
  selectedLocation: SearchLocation | null;
}

function applyChoice(
  [location]: SearchLocation[],
  choice?: LocationChoice,
): SearchLocation | null {
  const isChosen =
    choice !== undefined &&
    choice.namedLocation.lat === location?.lat &&
    choice.namedLocation.lon === location.lon;
  return isChosen ? choice.selectedLocation : (location ?? null);
}

/** Returns undefined until the first result arrives. Each result stays until the next. */
export function useSearch(query: string): Search | undefined {
  const context = useQueryContext();
  const { zipLookup } = useAdapters();
  const categories = useCatalogStore((state) => state.categories);
  const [locationChoice, setLocationChoice] = useState<LocationChoice>();
  const [limit, loadNextPage] = useRowLimit(query, SEARCH_PAGE_SIZE);

  const latestAnswer = useCatalogQuery(
    ['search', query, context, locationChoice, limit],
    async (repository) => ({
      query,
      result: await searchCatalog(repository, query, {
        ...context,
        zipLookup,
        categories,
        selectLocation: (locations) => applyChoice(locations, locationChoice),
        limit,
      }),
    }),
  );
  const answer = useDebouncedAnswer(latestAnswer);
  const [namedLocation] = answer?.result.plan.locations ?? [];
  // A town that the user deletes and types again gets its chip back.
  if (locationChoice !== undefined && namedLocation === undefined) {
    setLocationChoice(undefined);
  }

  return (
    answer && {
      ...answer,
      selectLocation: (selectedLocation) =>
        setLocationChoice(namedLocation && { namedLocation, selectedLocation }),
      loadNextPage,
    }
  );
}
