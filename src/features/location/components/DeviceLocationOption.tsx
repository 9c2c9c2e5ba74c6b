import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { LocateFailure } from '@/lib/userData/locationStatus';
import { useLocationStore } from '@/stores/hooks';

import { LocateFailureNotice } from './LocateFailureNotice';

interface DeviceLocationOptionProps {
  variant?: 'primary' | 'outline';
  isLocating: boolean;
  /** Shown under the button. */
  failure?: LocateFailure | null;
  onPress: () => void;
}

/** "Use my location". After a denial, a link to the system settings replaces it. */
export function DeviceLocationOption({
  variant = 'outline',
  isLocating,
  failure = null,
  onPress,
}: DeviceLocationOptionProps): ReactElement {
  const { t } = useTranslation();
  const isDenied = useLocationStore((state) => state.permission === 'denied');

  if (isDenied) {
    return <LocateFailureNotice failure="permission_denied" />;
  }

  return (
    <>
      <Button
        variant={variant}
        icon="crosshairs-gps"
        label={isLocating ? t('location.locating') : t('location.useDevice')}
        isBusy={isLocating}
        onPress={onPress}
      />
      {failure !== null && failure !== 'permission_denied' && (
        <LocateFailureNotice failure={failure} />
      )}
    </>
  );
}
