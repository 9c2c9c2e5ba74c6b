import { type ReactElement, useDeferredValue, useMemo } from 'react';

import { useIsCatalogLoaded } from '@/components/hooks/useCatalog';
import { useQueryContext } from '@/components/hooks/useQueryContext';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { findNearbyResources } from '@/lib/query/findNearbyResources';
import type { ResourceFilter } from '@/lib/query/types';
import { useCatalogStore } from '@/stores/hooks';

import type { FilterProps } from './filterProps';
import { NearbyList } from './NearbyList';
import type { ViewMode } from '../hooks/useViewMode';
import { NearbyMap } from '../map/NearbyMap';

interface NearbyResultsProps extends FilterProps {
  viewMode: ViewMode;
  onMapFailure: () => void;
  onShowList: () => void;
}

/** Follows `filter` in a later render that can be interrupted, so the header and chips respond first. */
export function NearbyResults({
  filter: latestFilter,
  viewMode,
  onChangeFilter,
  onMapFailure,
  onShowList,
}: NearbyResultsProps): ReactElement {
  const isCatalogLoaded = useIsCatalogLoaded();
  const resources = useCatalogStore((state) => state.resources);
  const context = useQueryContext();
  const filter = useDeferredValue<ResourceFilter | null>(latestFilter, null);
  const results = useMemo(
    () => filter && findNearbyResources(resources, context, filter),
    [resources, context, filter],
  );

  if (!isCatalogLoaded || !filter || !results) {
    return (
      <ScrollContent>
        <LoadingState />
      </ScrollContent>
    );
  }

  return viewMode === 'map' ? (
    <NearbyMap
      listedResources={results.local}
      filter={filter}
      onLoadFailure={onMapFailure}
      onShowList={onShowList}
    />
  ) : (
    <NearbyList
      results={results}
      filter={filter}
      onChangeFilter={onChangeFilter}
    />
  );
}
