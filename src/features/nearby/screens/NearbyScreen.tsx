import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCatalogLoaded } from '@/components/hooks/useCatalog';
import { useQueryContext } from '@/components/hooks/useQueryContext';
import { LoadingState } from '@/components/ui/LoadingState';
import { NoticeBar } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { findNearbyResources } from '@/lib/query/findNearbyResources';
import type { ResourceFilter } from '@/lib/query/types';
import { useCatalogStore } from '@/stores/hooks';

import { FilterBar } from '../components/FilterBar';
import { NearbyHeader } from '../components/NearbyHeader';
import { NearbyList } from '../components/NearbyList';
import { useNearbyFilter } from '../hooks/useNearbyFilter';
import { useViewMode } from '../hooks/useViewMode';
import { NearbyMap } from '../map/NearbyMap';

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useNearbyFilter();
  const { viewMode, mapProblem, selectViewMode, tryMap, handleMapFailure } =
    useViewMode();
  const isCatalogLoaded = useIsCatalogLoaded();
  const resources = useCatalogStore((state) => state.resources);
  const context = useQueryContext();
  // The header and chips respond at once, and the results follow in a render that can be interrupted.
  const resultFilter = useDeferredValue<ResourceFilter | null>(filter, null);
  const results = useMemo(
    () => resultFilter && findNearbyResources(resources, context, resultFilter),
    [resources, context, resultFilter],
  );

  function renderResults(): ReactElement {
    if (!isCatalogLoaded || !resultFilter || !results) {
      return (
        <ScrollContent>
          <LoadingState />
        </ScrollContent>
      );
    }
    return viewMode === 'map' ? (
      <NearbyMap
        listedResources={results.local}
        filter={resultFilter}
        onLoadFailure={handleMapFailure}
        onShowList={() => selectViewMode('list')}
      />
    ) : (
      <NearbyList
        results={results}
        filter={resultFilter}
        onChangeFilter={setFilter}
      />
    );
  }

  return (
    <Screen>
      <NearbyHeader viewMode={viewMode} onSelectViewMode={selectViewMode} />
      {mapProblem && (
        <NoticeBar
          icon={
            mapProblem === 'mapOffline'
              ? 'cloud-off-outline'
              : 'map-marker-off-outline'
          }
          message={t(`nearby.${mapProblem}`)}
          action={
            tryMap ? { label: t('nearby.tryMap'), onPress: tryMap } : undefined
          }
        />
      )}
      <FilterBar filter={filter} onChangeFilter={setFilter} />
      {renderResults()}
    </Screen>
  );
}
