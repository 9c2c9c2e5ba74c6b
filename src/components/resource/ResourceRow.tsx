import { memo, type ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import type { ListedResource, ResourceFilter } from '@/lib/catalog/queryTypes';

import { useResourceCard } from './useResourceCard';

interface ResourceRowProps extends ListedResource {
  filter: ResourceFilter;
  isCompact?: boolean;
}

export const ResourceRow = memo(function ResourceRow({
  filter,
  isCompact,
  ...listedResource
}: ResourceRowProps): ReactElement {
  const card = useResourceCard(listedResource, filter);
  return <ListCard {...card} isCompact={isCompact} />;
});
