import { useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useCatalogQuery } from '@/components/hooks/useCatalog';
import { useQueryContext } from '@/components/hooks/useQueryContext';
import type { SearchLocation } from '@/lib/search/interpretation/findLocation';
import {
  type LocationChoice,
  SEARCH_PAGE_SIZE,
  searchCatalog,
  type SearchResult,
} from '@/lib/search/searchCatalog';
import { useCatalogStore } from '@/stores/hooks';

export interface Search {
  /** The text that `result` answers, which lags behind the typing. */
  query: string;
  result: SearchResult;
  /** Null searches from the user's own location. */
  selectLocation: (location: SearchLocation | null) => void;
  loadNextPage: () => void;
}

/** Returns undefined until the first result arrives. Each result stays until the next. */
export function useSearch(query: string): Search | undefined {
  const context = useQueryContext();
  const { zipLookup } = useAdapters();
  const categories = useCatalogStore((state) => state.categories);
  const [locationChoice, setLocationChoice] = useState<LocationChoice>();
  const [page, setPage] = useState({ query, limit: SEARCH_PAGE_SIZE });
  const limit = page.query === query ? page.limit : SEARCH_PAGE_SIZE;

  const answer = useCatalogQuery(
    ['search', query, context, locationChoice, limit],
    async (repository) => ({
      query,
      result: await searchCatalog(repository, query, {
        ...context,
        zipLookup,
        categories,
        locationChoice,
        limit,
      }),
    }),
  );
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
      loadNextPage: () => setPage({ query, limit: limit + SEARCH_PAGE_SIZE }),
    }
  );
}
