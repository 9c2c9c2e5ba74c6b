import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveToggle } from '@/features/saved/hooks/useSaveToggle';
import type { Resource } from '@/lib/catalog/types';

import { ActionTile } from './ActionTile';

export function SaveTile({ resource }: { resource: Resource }): ReactElement {
  const { t } = useTranslation();
  const { isSaved, toggleSaved } = useSaveToggle(resource);

  return (
    <ActionTile
      icon={isSaved ? 'star' : 'star-outline'}
      label={isSaved ? t('resource.saved') : t('common.save')}
      isChecked={isSaved}
      onPress={toggleSaved}
    />
  );
}
