import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import type { CurrentLocation } from '@/lib/userData/currentLocation';

import { DeviceLocationOption } from './DeviceLocationOption';
import { LocationEntry } from './LocationEntry';
import { NewLocationForm } from './NewLocationForm';
import { useFixRequest } from '../hooks/useFixRequest';

/** Two steps: choose a ZIP code, a town or the device's position, then name it. Only Save changes the current location. */
export function AddLocationSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [location, setLocation] = useState<CurrentLocation | null>(null);
  const { isLocating, failure, startRequest, cancelRequest } =
    useFixRequest(setLocation);

  function chooseLocation(typedLocation: CurrentLocation): void {
    cancelRequest();
    setLocation(typedLocation);
  }

  return (
    <Sheet title={t('location.add')} onClose={onClose}>
      {location ? (
        <NewLocationForm location={location} onSaved={onClose} />
      ) : (
        <LocationEntry onEdit={cancelRequest} onSubmit={chooseLocation}>
          <DeviceLocationOption
            isLocating={isLocating}
            failure={failure}
            onPress={startRequest}
          />
        </LocationEntry>
      )}
    </Sheet>
  );
}
