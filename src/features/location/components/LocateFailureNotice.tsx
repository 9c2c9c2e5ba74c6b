import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { LocateFailure } from '@/lib/userData/locationStatus';

import { useOpenSystemSettings } from '../hooks/useOpenSystemSettings';

export function LocateFailureNotice({
  failure,
}: {
  failure: LocateFailure;
}): ReactElement {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const settingsAction = {
    label: t('location.openSystemSettings'),
    onPress: openSystemSettings,
  };

  return (
    <Notice
      icon="crosshairs-off"
      message={t(`location.failures.${failure}`)}
      action={failure === 'permission_denied' ? settingsAction : undefined}
    />
  );
}
