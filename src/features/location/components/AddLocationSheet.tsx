import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import type { ZipRecord } from '@/lib/geo/types';
import {
  type CurrentLocation,
  resolveZipLocation,
} from '@/lib/userData/currentLocation';
import { useLocationStore } from '@/stores/hooks';
import type { FixResult, LocateFailure } from '@/stores/locationState';

import { DeviceLocationOption } from './DeviceLocationOption';
import { NewLocationForm } from './NewLocationForm';
import { ZipForm } from './ZipForm';
import { useCancelableRequest } from '../hooks/useCancelableRequest';

/** Two steps: choose a ZIP code or the device's position, then name it. Only Save changes the current location. */
export function AddLocationSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [location, setLocation] = useState<CurrentLocation | null>(null);
  const [failure, setFailure] = useState<LocateFailure | null>(null);
  const requestFix = useLocationStore((state) => state.requestFix);
  const { isPending, startRequest, cancelRequest } = useCancelableRequest(
    requestFix,
    handleFix,
  );

  function handleFix(fix: FixResult): void {
    if (fix.status === 'located') {
      setLocation(fix.location);
    } else {
      setFailure(fix.status);
    }
  }

  function chooseZip(zipRecord: ZipRecord): void {
    cancelRequest();
    setLocation(resolveZipLocation(zipRecord));
  }

  return (
    <Sheet title={t('location.add')} onClose={onClose}>
      {location ? (
        <NewLocationForm location={location} onSaved={onClose} />
      ) : (
        <>
          <ZipForm onEdit={cancelRequest} onSubmit={chooseZip} />
          <DeviceLocationOption
            isLocating={isPending}
            failure={failure}
            onPress={startRequest}
          />
        </>
      )}
    </Sheet>
  );
}
