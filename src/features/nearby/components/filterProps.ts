import type { NearbyResources } from '@/lib/catalog/nearbyResources';
import type { ResourceFilter } from '@/lib/catalog/queryTypes';

export interface FilterProps {
  filter: ResourceFilter;
  onChangeFilter: (filter: ResourceFilter) => void;
}

export interface ResultsProps extends Pick<FilterProps, 'onChangeFilter'> {
  results: NearbyResources;
}
