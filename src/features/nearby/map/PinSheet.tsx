import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogQuery } from '@/components/hooks/useCatalog';
import { ResourceRow } from '@/components/resource/ResourceRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { NO_FILTER, type ResourceQuery } from '@/lib/catalog/queryTypes';

/** The sheet renders all of its rows at once. */
const MAX_ROW_COUNT = 100;

interface PinSheetProps {
  query: ResourceQuery;
  onClose: () => void;
}

/** Lists the resources under one pin. It hides while one of them is open, and returns on Back. */
export function PinSheet({
  query,
  onClose,
}: PinSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const listedResources = useCatalogQuery(['pin', query], (repository) =>
    repository.listResources({ ...query, limit: MAX_ROW_COUNT }),
  );
  if (!isFocused || listedResources === undefined) {
    return null;
  }

  const resourceCount = t('nearby.resourceCount', {
    count: listedResources.length,
  });
  const isApproximate = listedResources.some(
    ({ resource }) => resource.isLocationApproximate,
  );
  const titleKey = isApproximate ? 'nearby.countInArea' : 'nearby.countAtPin';
  return (
    <Sheet title={t(titleKey, { resourceCount })} onClose={onClose}>
      {isApproximate && (
        <Notice
          icon="map-marker-radius-outline"
          tone="primary"
          message={t('nearby.approximateNotice')}
        />
      )}
      {listedResources.map((listedResource) => (
        <ResourceRow
          key={listedResource.resource.id}
          {...listedResource}
          filter={query.filter ?? NO_FILTER}
          isLocationHidden
        />
      ))}
    </Sheet>
  );
}
