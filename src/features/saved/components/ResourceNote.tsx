import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openResource } from '@/components/navigation';

import { PrivateTextCard } from './PrivateTextCard';
import { useDraft, useNote } from '../hooks/useSavedItems';

/** The user's note on Resource detail. */
export function ResourceNote({
  resourceId,
}: {
  resourceId: string;
}): ReactElement {
  const { t } = useTranslation();
  const note = useNote(resourceId);
  const draft = useDraft('noteDrafts', resourceId);

  return (
    <PrivateTextCard
      title={t('note.title')}
      storedText={note?.text ?? ''}
      draftText={draft?.text}
      addIcon="note-edit-outline"
      addLabel={t('note.add')}
      onEdit={() => openResource(resourceId, '/note/[id]')}
    />
  );
}
