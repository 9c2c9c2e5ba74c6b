import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrowsingReset } from '@/components/privacy/useBrowsingReset';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSnackbar } from '@/components/ui/SnackbarProvider';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { useStores } from '@/stores/hooks';

export function ForgotPinButton(): ReactElement {
  const { t } = useTranslation();
  const { clearUserData, lockStore } = useStores();
  const resetBrowsing = useBrowsingReset();
  const showSnackbar = useSnackbar();
  const dialog = useDisclosure();

  async function clearDataAndUnlock(): Promise<void> {
    dialog.close();
    resetBrowsing('index');
    // The lock stays while any of the data that it protects remains.
    const isCleared =
      (await clearUserData()) && (await lockStore.getState().disableLock());
    showSnackbar({
      message: isCleared ? t('settings.cleared') : t('settings.clearFailed'),
    });
  }

  return (
    <>
      <Button
        variant="headerText"
        size="pill"
        label={t('lock.forgot')}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          icon="trash-can-outline"
          title={t('lock.forgotTitle')}
          message={t('lock.forgotMessage')}
          confirmLabel={t('settings.clearConfirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={clearDataAndUnlock}
          onCancel={dialog.close}
        />
      )}
    </>
  );
}
