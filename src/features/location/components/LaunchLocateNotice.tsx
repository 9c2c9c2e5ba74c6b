import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { useLocationStore } from '@/stores/hooks';

import { LocationSheet } from './LocationSheet';

/** Says that the automatic GPS fix failed, and offers ZIP entry. */
export function LaunchLocateNotice(): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const result = useLocationStore((state) => state.launchLocateResult);
  const hasFailed =
    result !== null && result !== 'located' && result !== 'superseded';

  return (
    <>
      {hasFailed && (
        <Notice
          icon="crosshairs-off"
          message={t(`location.failures.${result}`)}
          action={{ label: t('location.change'), onPress: sheet.open }}
        />
      )}
      {sheet.isOpen && <LocationSheet onClose={sheet.close} />}
    </>
  );
}
