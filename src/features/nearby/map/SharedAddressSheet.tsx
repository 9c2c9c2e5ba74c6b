import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogQuery } from '@/components/hooks/useCatalog';
import { ResourceRow } from '@/components/resource/ResourceRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ResourceQuery } from '@/lib/catalog/queryTypes';

/** The sheet renders all of its rows at once. */
const MAX_ROW_COUNT = 100;

interface SharedAddressSheetProps {
  query: ResourceQuery;
  onClose: () => void;
}

/** Lists the resources under one pin. It hides while one of them is open, and returns on Back. */
export function SharedAddressSheet({
  query,
  onClose,
}: SharedAddressSheetProps): ReactElement | null {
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
  return (
    <Sheet title={t('nearby.countAtPin', { resourceCount })} onClose={onClose}>
      {listedResources.map((listedResource) => (
        <ResourceRow
          key={listedResource.resource.id}
          {...listedResource}
          filter={query.filter}
        />
      ))}
    </Sheet>
  );
}
