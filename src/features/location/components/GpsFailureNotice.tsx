import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { describeFailure } from '@/lib/userData/locationStatus';
import { useLocationStore } from '@/stores/hooks';

import { LocationSheet } from './LocationSheet';

/** Says that GPS is the choice but gave no fix, and offers ZIP entry. */
export function GpsFailureNotice(): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const status = useLocationStore((state) => state.status);

  return (
    <>
      {status.kind === 'gps_failed' && (
        <Notice
          icon="crosshairs-off"
          message={t(
            `location.failures.${describeFailure(status.failure, status.location)}`,
          )}
          action={{ label: t('location.change'), onPress: sheet.open }}
        />
      )}
      {sheet.isOpen && <LocationSheet onClose={sheet.close} />}
    </>
  );
}
