import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/components/ui/useDisclosure';

import { LabelSheet } from './LabelSheet';
import { PrivateTextCard } from './PrivateTextCard';
import { useDraft, useSavedResource } from '../hooks/useSavedItems';

/** The user's label on Resource detail. Renders nothing until the resource is saved. */
export function ResourceLabel({
  resourceId,
}: {
  resourceId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const savedResource = useSavedResource(resourceId);
  const draft = useDraft('labelDrafts', resourceId);
  if (!savedResource) {
    return null;
  }

  return (
    <>
      <PrivateTextCard
        title={t('saved.label')}
        storedText={savedResource.label}
        draftText={draft?.text}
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
