import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortTextForm } from '@/components/forms/ShortTextForm';
import { Sheet } from '@/components/ui/Sheet';
import { labelSchema, MAX_LABEL_LENGTH } from '@/lib/userData/textSchemas';
import type { SavedResource } from '@/lib/userData/types';
import { useSavedStore } from '@/stores/hooks';

import { useFieldDraft } from '../hooks/useFieldDraft';

interface LabelSheetProps {
  savedResource: SavedResource;
  onClose: () => void;
}

export function LabelSheet({
  savedResource,
  onClose,
}: LabelSheetProps): ReactElement {
  const { t } = useTranslation();
  const setLabel = useSavedStore((state) => state.setLabel);
  const draft = useFieldDraft('labelDrafts', savedResource);

  return (
    <Sheet
      title={t('saved.label')}
      onClose={onClose}
      onDiscard={draft.deleteDraft}
    >
      <ShortTextForm
        label={t('saved.labelField')}
        placeholder={t('saved.labelPlaceholder')}
        initialText={savedResource.label}
        draft={draft}
        schema={labelSchema}
        characterLimit={MAX_LABEL_LENGTH}
        saveText={(label) => setLabel(savedResource.resourceId, label)}
        onSaved={onClose}
      />
    </Sheet>
  );
}
