import type { ResourceFilter } from '@/lib/catalog/queryTypes';

export interface FilterProps {
  filter: ResourceFilter;
  onChangeFilter: (filter: ResourceFilter) => void;
}
