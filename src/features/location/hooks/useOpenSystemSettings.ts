import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/ui/SnackbarProvider';
import { useLocationStore } from '@/stores/hooks';

export function useOpenSystemSettings(): () => void {
  const { t } = useTranslation();
  const openSystemSettings = useLocationStore(
    (state) => state.openSystemSettings,
  );
  const showSnackbar = useSnackbar();

  return () => {
    openSystemSettings().catch(() =>
      showSnackbar({ message: t('location.systemSettingsFailed') }),
    );
  };
}
