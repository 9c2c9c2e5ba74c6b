import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/components/ui/useDisclosure';

import { LabelSheet } from './LabelSheet';
import { PrivateTextCard } from './PrivateTextCard';
import { useSavedResource } from '../hooks/useSavedItems';

/** The user's label on Resource detail. Renders nothing until the resource is saved. */
export function ResourceLabel({
  resourceId,
}: {
  resourceId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const savedResource = useSavedResource(resourceId);
  if (!savedResource) {
    return null;
  }

  return (
    <>
      <PrivateTextCard
        title={t('saved.label')}
        text={savedResource.label}
        addIcon="tag-plus-outline"
        addLabel={t('saved.addLabel')}
        onEdit={sheet.open}
      />
      {sheet.isOpen && (
        <LabelSheet savedResource={savedResource} onClose={sheet.close} />
      )}
    </>
  );
}
