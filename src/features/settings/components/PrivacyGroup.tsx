import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSnackbar } from '@/components/ui/SnackbarProvider';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { useBrowsingReset } from '@/features/privacy/hooks/useBrowsingReset';
import { useStores } from '@/stores/hooks';

export function PrivacyGroup(): ReactElement {
  const { t } = useTranslation();
  const { clearUserData } = useStores();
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
          icon="information-outline"
          label={t('about.title')}
          hasChevron
          onPress={() => router.navigate('/about')}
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
