import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrowsingReset } from '@/components/privacy/useBrowsingReset';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSnackbar } from '@/components/ui/SnackbarProvider';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { useLockStore, useStores } from '@/stores/hooks';

export function PrivacyGroup(): ReactElement {
  const { t } = useTranslation();
  const { clearUserData } = useStores();
  const isLockEnabled = useLockStore((state) => state.isLockEnabled);
  const showSnackbar = useSnackbar();
  const resetBrowsing = useBrowsingReset();
  const dialog = useDisclosure();

  async function clearData(): Promise<void> {
    dialog.close();
    const isCleared = await clearUserData();
    resetBrowsing('settings');
    showSnackbar({
      message: isCleared ? t('settings.cleared') : t('settings.clearFailed'),
    });
  }

  return (
    <>
      <RowGroup title={t('settings.privacy')}>
        <Row
          icon="lock-outline"
          label={t('lock.title')}
          value={isLockEnabled ? t('lock.on') : t('lock.off')}
          hasChevron
          onPress={() => router.navigate('/pin')}
        />
        <Row
          icon="trash-can-outline"
          label={t('settings.clearData')}
          isDestructive
          onPress={dialog.open}
        />
      </RowGroup>
      {dialog.isOpen && (
        <ConfirmDialog
          icon="trash-can-outline"
          title={t('settings.clearTitle')}
          message={t('settings.clearMessage')}
          confirmLabel={t('settings.clearConfirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={clearData}
          onCancel={dialog.close}
        />
      )}
    </>
  );
}
