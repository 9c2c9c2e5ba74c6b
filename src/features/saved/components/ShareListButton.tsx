import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareSheet } from '@/components/share/ShareSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { findResourceById } from '@/lib/query/findResourceById';
import { useCatalogStore, useSavedStore } from '@/stores/hooks';

/** Shares the saved resources that are still listed. Renders nothing if there are none. */
export function ShareListButton(): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const savedResources = useSavedStore((state) => state.savedResources);
  const catalogResources = useCatalogStore((state) => state.resources);
  const resources = savedResources.flatMap(
    ({ resourceId }) => findResourceById(catalogResources, resourceId) ?? [],
  );
  if (resources.length === 0) {
    return null;
  }

  return (
    <>
      <IconButton
        icon="share-variant"
        tone="header"
        accessibilityLabel={t('share.savedList')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ShareSheet
          title={t('share.savedList')}
          resources={resources}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
