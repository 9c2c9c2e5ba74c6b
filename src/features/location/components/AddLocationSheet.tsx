import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import {
  type CurrentLocation,
  resolveZipLocation,
} from '@/lib/userData/currentLocation';
import { useStores } from '@/stores/hooks';

import { DeviceLocationOption } from './DeviceLocationOption';
import { NewLocationForm } from './NewLocationForm';
import { ZipForm } from './ZipForm';

/** Two steps: choose a ZIP code or the device's position, then name it. */
export function AddLocationSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { locationStore } = useStores();
  const [location, setLocation] = useState<CurrentLocation | null>(null);

  function chooseGpsFix(): void {
    const { currentLocation } = locationStore.getState();
    if (currentLocation?.source === 'gps') {
      setLocation(currentLocation);
    }
  }

  return (
    <Sheet title={t('location.add')} onClose={onClose}>
      {location ? (
        <NewLocationForm location={location} onSaved={onClose} />
      ) : (
        <>
          <ZipForm
            onSubmit={(zipRecord) => setLocation(resolveZipLocation(zipRecord))}
          />
          <DeviceLocationOption onLocated={chooseGpsFix} />
        </>
      )}
    </Sheet>
  );
}
