import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { useSavedDeletion } from '@/features/saved/hooks/useSavedDeletion';
import { useSavedResource } from '@/features/saved/hooks/useSavedItems';
import type { Resource } from '@/lib/catalog/types';
import { useSavedStore } from '@/stores/hooks';

import { ActionTile } from './ActionTile';

export function SaveTile({ resource }: { resource: Resource }): ReactElement {
  const { t } = useTranslation();
  const reportWrite = useWriteReporter();
  const deleteSavedItems = useSavedDeletion();
  const savedResource = useSavedResource(resource.id);
  const saveResource = useSavedStore((state) => state.saveResource);

  function toggleSaved(): void {
    if (savedResource) {
      deleteSavedItems({ savedResource });
    } else {
      reportWrite(saveResource(resource), { message: t('saved.added') });
    }
  }

  return (
    <ActionTile
      icon={savedResource ? 'star' : 'star-outline'}
      label={savedResource ? t('resource.saved') : t('common.save')}
      isChecked={savedResource !== undefined}
      onPress={toggleSaved}
    />
  );
}
