import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmergencyCallButton } from '@/features/emergency/components/EmergencyCallButton';
import { useLockStore } from '@/stores/hooks';

/** Says at launch that the app opened without its PIN. */
export function LockFailureDialog(): ReactElement | null {
  const { t } = useTranslation();
  const hasLockFailed = useLockStore((state) => state.hasLockFailed);
  const dismissLockFailure = useLockStore((state) => state.dismissLockFailure);
  if (!hasLockFailed) {
    return null;
  }

  return (
    <Dialog
      icon="lock-open-alert-outline"
      tone="warning"
      title={t('lock.failedTitle')}
      message={t('lock.failedMessage')}
      onClose={dismissLockFailure}
    >
      <Button label={t('common.continue')} onPress={dismissLockFailure} />
      {/* The dialog opens unasked, over the button on Home. */}
      <EmergencyCallButton variant="dangerText" />
    </Dialog>
  );
}
