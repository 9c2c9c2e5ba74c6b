import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSnackbar } from '@/components/ui/SnackbarProvider';
import { useLocationStore } from '@/stores/hooks';

import type { LocateFailure } from './LocateFailureNotice';

interface LocateButtonProps {
  variant: 'primary' | 'outline';
  /** Called once a fix, or the saved location that stands in for it, is the current location. */
  onLocated: () => void;
  onFailure: (failure: LocateFailure) => void;
}

export function LocateButton({
  variant,
  onLocated,
  onFailure,
}: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const isLocating = useLocationStore((state) => state.isLocating);
  const selectDeviceLocation = useLocationStore(
    (state) => state.selectDeviceLocation,
  );

  async function locateDevice(): Promise<void> {
    const result = await selectDeviceLocation();
    switch (result) {
      case 'located':
        onLocated();
        break;
      case 'used_saved_location':
        showSnackbar({ message: t('location.failures.used_saved_location') });
        onLocated();
        break;
      case 'superseded':
        break;
      default:
        onFailure(result);
    }
  }

  return (
    <Button
      variant={variant}
      icon="crosshairs-gps"
      label={isLocating ? t('location.locating') : t('location.useDevice')}
      isBusy={isLocating}
      onPress={locateDevice}
    />
  );
}
