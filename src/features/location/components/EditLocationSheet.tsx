import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletionReporter } from '@/components/hooks/useWriteReporter';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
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
  const reportDeletion = useDeletionReporter();
  const { renameSavedLocation, deleteSavedLocation, restoreSavedLocation } =
    useStores().locationStore.getState();

  function deleteLocation(): void {
    onClose();
    reportDeletion({
      write: deleteSavedLocation(savedLocation.id),
      message: t('location.deleted'),
      undo: () => restoreSavedLocation(savedLocation),
    });
  }

  return (
    <Sheet title={t('location.edit')} onClose={onClose}>
      <LocationNameForm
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
