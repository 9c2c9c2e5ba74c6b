import { memo, type ReactElement } from 'react';

import { useLanguage } from '@/components/ui/LanguageScope';
import { ListCard } from '@/components/ui/ListCard';
import type { ListedResource, ResourceFilter } from '@/lib/catalog/queryTypes';
import { formatCityState } from '@/lib/format/address';
import { joinParts } from '@/lib/format/list';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import { useLocationStore } from '@/stores/hooks';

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
  const language = useLanguage();
  const { resource, distanceMiles } = listedResource;
  const isBeyondRadius = useLocationStore(
    ({ radiusMiles }) => (distanceMiles ?? 0) > radiusMiles,
  );
  const city = isolateLeftToRight(formatCityState(resource), language);

  return (
    <ListCard
      {...card}
      highlight={
        isBeyondRadius
          ? joinParts([card.highlight, city], ' · ')
          : card.highlight
      }
      isCompact={isCompact}
    />
  );
});
