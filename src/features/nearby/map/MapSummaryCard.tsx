import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueryContext } from '@/components/hooks/useQueryContext';
import { ResourceRow } from '@/components/resource/ResourceRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useContentLayout } from '@/components/ui/useContentLayout';
import type { ListedResource, ResourceFilter } from '@/lib/query/types';

import { useWidenAction } from '../hooks/useWidenAction';
import { formatResultSummary } from '../resultSummary';

interface MapSummaryCardProps {
  listedResources: ListedResource[];
  filter: ResourceFilter;
  onShowList: () => void;
}

/** Shows the nearest result. If there is none, or no room for it, shows the count and a way forward. */
export function MapSummaryCard({
  listedResources,
  filter,
  onShowList,
}: MapSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const context = useQueryContext();
  const { isShort } = useContentLayout();
  const widenAction = useWidenAction();
  const listAction = { label: t('nearby.showList'), onPress: onShowList };
  const [nearest] = listedResources;

  if (nearest && context.origin && !isShort) {
    return <ResourceRow {...nearest} filter={filter} isCompact />;
  }

  return (
    <Card>
      <Notice
        icon="map-search-outline"
        tone="primary"
        message={formatResultSummary(listedResources.length, context)}
        action={nearest ? undefined : (widenAction ?? listAction)}
      />
    </Card>
  );
}
