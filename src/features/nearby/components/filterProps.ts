import type { ResourceFilter } from '@/lib/query/types';

export interface FilterProps {
  filter: ResourceFilter;
  onChangeFilter: (filter: ResourceFilter) => void;
}
