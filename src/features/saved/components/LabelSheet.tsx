import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortTextForm } from '@/components/forms/ShortTextForm';
import { Sheet } from '@/components/ui/Sheet';
import { labelSchema, MAX_LABEL_LENGTH } from '@/lib/userData/textSchemas';
import type { SavedResource } from '@/lib/userData/types';
import { useSavedStore } from '@/stores/hooks';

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

  return (
    <Sheet title={t('saved.label')} onClose={onClose}>
      <ShortTextForm
        label={t('saved.labelField')}
        placeholder={t('saved.labelPlaceholder')}
        initialText={savedResource.label}
        schema={labelSchema}
        characterLimit={MAX_LABEL_LENGTH}
        saveText={(label) => setLabel(savedResource.resourceId, label)}
        onSaved={onClose}
      />
    </Sheet>
  );
}
