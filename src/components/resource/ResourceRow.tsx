import { memo, type ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import type { ListedResource, ResourceFilter } from '@/lib/query/types';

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
  return (
    <ListCard
      {...useResourceCard(listedResource, filter)}
      isCompact={isCompact}
    />
  );
});
