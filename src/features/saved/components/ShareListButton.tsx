import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResourceLookup } from '@/components/hooks/useCatalog';
import { ShareSheet } from '@/components/share/ShareSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { useSavedStore } from '@/stores/hooks';

/** Shares the saved resources that are still listed. Renders nothing if there are none. */
export function ShareListButton(): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const savedResources = useSavedStore((state) => state.savedResources);
  const ids = savedResources.map(({ resourceId }) => resourceId);
  const lookup = useResourceLookup(ids);
  const resources = ids.flatMap((id) => lookup.get(id) ?? []);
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
