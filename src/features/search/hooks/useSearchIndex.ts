import { useEffect, useState } from 'react';

import { useIsCatalogLoaded } from '@/components/hooks/useCatalog';
import { useQueryContext } from '@/components/hooks/useQueryContext';
import { runStepsInSlices } from '@/lib/async/steps';
import { buildSearchIndex, type SearchIndex } from '@/lib/search/searchIndex';
import { useCatalogStore } from '@/stores/hooks';

/** Returns null until the first index is built. An older index serves while a new one builds. */
export function useSearchIndex(): SearchIndex | null {
  const isCatalogLoaded = useIsCatalogLoaded();
  const resources = useCatalogStore((state) => state.resources);
  const categories = useCatalogStore((state) => state.categories);
  const context = useQueryContext();
  const [searchIndex, setSearchIndex] = useState<SearchIndex | null>(null);

  useEffect(() => {
    if (!isCatalogLoaded) {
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
  }, [isCatalogLoaded, resources, categories, context]);

  return searchIndex;
}
