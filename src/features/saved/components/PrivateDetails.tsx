import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openResource } from '@/components/navigation';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDisclosure } from '@/components/ui/useDisclosure';

import { LabelSheet } from './LabelSheet';
import { PrivateTextCard } from './PrivateTextCard';
import { useNote, useSavedResource } from '../hooks/useSavedItems';

/** The user's label and note on Resource detail, or the rows that add them. */
export function PrivateDetails({
  resourceId,
}: {
  resourceId: string;
}): ReactElement {
  const { t } = useTranslation();
  const labelSheet = useDisclosure();
  const savedResource = useSavedResource(resourceId);
  const note = useNote(resourceId);

  function openNoteEditor(): void {
    openResource(resourceId, '/note/[id]');
  }

  return (
    <>
      {savedResource && savedResource.label !== '' && (
        <PrivateTextCard
          title={t('saved.label')}
          text={savedResource.label}
          onEdit={labelSheet.open}
        />
      )}
      {note && (
        <PrivateTextCard
          title={t('note.title')}
          text={note.text}
          onEdit={openNoteEditor}
        />
      )}
      <RowGroup>
        {savedResource?.label === '' && (
          <Row
            icon="tag-plus-outline"
            label={t('saved.addLabel')}
            hasChevron
            onPress={labelSheet.open}
          />
        )}
        {!note && (
          <Row
            icon="note-edit-outline"
            label={t('note.add')}
            hasChevron
            onPress={openNoteEditor}
          />
        )}
      </RowGroup>
      {labelSheet.isOpen && savedResource && (
        <LabelSheet savedResource={savedResource} onClose={labelSheet.close} />
      )}
    </>
  );
}
