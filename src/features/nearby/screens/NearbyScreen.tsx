import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSensitiveContent } from '@/components/privacy/useSensitiveContent';
import { NoticeBar } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { hasSensitiveSubject } from '@/lib/privacy/sensitiveSubjects';

import { FilterBar } from '../components/FilterBar';
import { NearbyHeader } from '../components/NearbyHeader';
import { NearbyResults } from '../components/NearbyResults';
import { useNearbyFilter } from '../hooks/useNearbyFilter';
import { useViewMode } from '../hooks/useViewMode';

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useNearbyFilter();
  const { viewMode, mapProblem, selectViewMode, tryMap, handleMapFailure } =
    useViewMode();
  useSensitiveContent(hasSensitiveSubject(filter));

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
      <NearbyResults
        filter={filter}
        viewMode={viewMode}
        onChangeFilter={setFilter}
        onMapFailure={handleMapFailure}
        onShowList={() => selectViewMode('list')}
      />
    </Screen>
  );
}
