import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResourceRow } from '@/components/resource/ResourceRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ListedResource, ResourceFilter } from '@/lib/query/types';

interface SharedAddressSheetProps {
  listedResources: readonly ListedResource[];
  filter: ResourceFilter;
  onClose: () => void;
}

/** Lists the resources under one pin. It hides while one of them is open, and returns on Back. */
export function SharedAddressSheet({
  listedResources,
  filter,
  onClose,
}: SharedAddressSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  if (!isFocused) {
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
          filter={filter}
        />
      ))}
    </Sheet>
  );
}
