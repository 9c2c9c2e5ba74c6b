import { RESOURCE_SCOPES } from '@/lib/catalog/resourceScope';
import { NO_FILTER } from '@/lib/catalog/queryTypes';
import { MAX_RESOURCE_COUNT } from '@/lib/catalog/feedLimits';
import { useEffect, useState } from 'react';

import { useCatalogQuery } from '@/components/hooks/useCatalog';
import { useQueryContext } from '@/components/hooks/useQueryContext';
import { runStepsInSlices } from '@/lib/async/steps';
import { buildSearchIndex, type SearchIndex } from '@/lib/search/searchIndex';
import { useCatalogStore } from '@/stores/hooks';

/** Returns null until the first index is built. An older index serves while a new one builds. */
export function useSearchIndex(): SearchIndex | null {
  const resources = useCatalogQuery(['allResources'], async (repository) => {
    const pages = await Promise.all(
      RESOURCE_SCOPES.map((scope) =>
        repository.listResources({
          scope,
          context: { origin: null, radiusMiles: 0, language: 'en' },
          filter: NO_FILTER,
          limit: MAX_RESOURCE_COUNT,
        }),
      ),
    );
    return pages.flat().map(({ resource }) => resource);
  });
  const categories = useCatalogStore((state) => state.categories);
  const context = useQueryContext();
  const [searchIndex, setSearchIndex] = useState<SearchIndex | null>(null);

  useEffect(() => {
    if (resources === undefined) {
      return undefined;
    }

    let isCurrent = true;
    const steps = buildSearchIndex(resources, categories, context);
    void runStepsInSlices(steps).then((builtIndex) => {
      if (isCurrent) {
        setSearchIndex(builtIndex);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [resources, categories, context]);

  return searchIndex;
}
