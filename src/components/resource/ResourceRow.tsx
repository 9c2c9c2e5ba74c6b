import { memo, type ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import type { ListedResource, ResourceFilter } from '@/lib/catalog/queryTypes';

import { useResourceCard } from './useResourceCard';

interface ResourceRowProps extends ListedResource {
  filter: ResourceFilter;
  isCompact?: boolean;
  /** For rows that all have one location. */
  isLocationHidden?: boolean;
}

export const ResourceRow = memo(function ResourceRow({
  filter,
  isCompact,
  isLocationHidden,
  ...listedResource
}: ResourceRowProps): ReactElement {
  const card = useResourceCard(listedResource, filter, { isLocationHidden });
  return <ListCard {...card} isCompact={isCompact} />;
});
