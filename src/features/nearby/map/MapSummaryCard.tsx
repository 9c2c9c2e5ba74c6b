import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResourceRow } from '@/components/resource/ResourceRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useContentLayout } from '@/components/ui/useContentLayout';
import type { NearbyResources } from '@/lib/catalog/nearbyResources';

import { useWidenAction } from '../hooks/useWidenAction';
import { formatResultSummary } from '../resultSummary';

interface MapSummaryCardProps {
  results: NearbyResources;
  onShowList: () => void;
}

/** Shows the nearest result. If there is none, or no room for it, shows the count and a way forward. */
export function MapSummaryCard({
  results: { local, context, filter },
  onShowList,
}: MapSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useContentLayout();
  const widenAction = useWidenAction();
  const listAction = { label: t('nearby.showList'), onPress: onShowList };
  const [nearest] = local.items;

  if (nearest && context.origin && !isShort) {
    return <ResourceRow {...nearest} filter={filter} isCompact />;
  }

  return (
    <Card>
      <Notice
        icon="map-search-outline"
        tone="primary"
        message={formatResultSummary(local.totalCount, context)}
        action={nearest ? undefined : (widenAction ?? listAction)}
      />
    </Card>
  );
}
