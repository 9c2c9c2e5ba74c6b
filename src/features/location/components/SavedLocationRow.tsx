import type { ReactElement } from 'react';

import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { isolateUserText } from '@/lib/i18n/bidi';
import type { SavedLocation } from '@/lib/userData/types';
import { useLocationStore } from '@/stores/hooks';

interface SavedLocationRowProps {
  savedLocation: SavedLocation;
  onSelected?: () => void;
}

/** A radio row that makes `savedLocation` the active and current location. */
export function SavedLocationRow({
  savedLocation: { id, name, zip },
  onSelected,
}: SavedLocationRowProps): ReactElement {
  const language = useLanguage();
  const reportWrite = useWriteReporter();
  const isCurrent = useLocationStore(
    (state) => state.currentLocation?.savedLocationId === id,
  );
  const selectSavedLocation = useLocationStore(
    (state) => state.selectSavedLocation,
  );

  return (
    <Row
      label={isolateUserText(name, language)}
      value={zip ?? undefined}
      isChecked={isCurrent}
      onPress={() => {
        reportWrite(selectSavedLocation(id));
        onSelected?.();
      }}
    />
  );
}
