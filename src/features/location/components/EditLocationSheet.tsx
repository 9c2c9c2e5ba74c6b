import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletionReporter } from '@/components/hooks/useWriteReporter';
import { Button } from '@/components/ui/Button';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Sheet } from '@/components/ui/Sheet';
import { isolateUserText } from '@/lib/i18n/bidi';
import type { SavedLocation } from '@/lib/userData/types';
import { useStores } from '@/stores/hooks';

import { LocationNameForm } from './LocationNameForm';

interface EditLocationSheetProps {
  savedLocation: SavedLocation;
  onClose: () => void;
}

export function EditLocationSheet({
  savedLocation,
  onClose,
}: EditLocationSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const reportDeletion = useDeletionReporter();
  const { renameSavedLocation, deleteSavedLocation, restoreSavedLocation } =
    useStores().locationStore.getState();

  function deleteLocation(): void {
    onClose();
    reportDeletion({
      write: deleteSavedLocation(savedLocation.id),
      message: t('location.deleted', {
        name: isolateUserText(savedLocation.name, language),
      }),
      undo: () => restoreSavedLocation(savedLocation),
    });
  }

  return (
    <Sheet title={t('location.edit')} onClose={onClose}>
      <LocationNameForm
        location={savedLocation}
        initialText={savedLocation.name}
        saveText={(name) => renameSavedLocation(savedLocation.id, name)}
        onSaved={onClose}
      />
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label={t('location.delete')}
        onPress={deleteLocation}
      />
    </Sheet>
  );
}
