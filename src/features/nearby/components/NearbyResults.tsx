import type { ReactElement } from 'react';

import { useGuides } from '@/components/guides/useGuides';
import { useNearbyResources } from '@/components/hooks/useNearbyResources';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { EmergencyCard } from '@/features/emergency/components/EmergencyCard';
import { isEmergencyFilter } from '@/lib/catalog/nearbyResources';

import type { FilterProps } from './filterProps';
import { NearbyList } from './NearbyList';
import type { ViewMode } from '../hooks/useViewMode';
import { NearbyMap } from '../map/NearbyMap';

interface NearbyResultsProps extends FilterProps {
  viewMode: ViewMode;
  onMapFailure: () => void;
  onShowList: () => void;
}

export function NearbyResults({
  filter,
  viewMode,
  onChangeFilter,
  onMapFailure,
  onShowList,
}: NearbyResultsProps): ReactElement {
  const results = useNearbyResources(filter);
  // A guide's card that arrived after the rows would move them.
  const guides = useGuides();

  if (results === undefined || guides === undefined) {
    return (
      <ScrollContent>
        {isEmergencyFilter(filter) && <EmergencyCard />}
        <LoadingState />
      </ScrollContent>
    );
  }

  return viewMode === 'map' ? (
    <NearbyMap
      results={results}
      onChangeFilter={onChangeFilter}
      onLoadFailure={onMapFailure}
      onShowList={onShowList}
    />
  ) : (
    <NearbyList results={results} onChangeFilter={onChangeFilter} />
  );
}
