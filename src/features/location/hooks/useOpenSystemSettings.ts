import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useSnackbar } from '@/components/ui/SnackbarProvider';

export function useOpenSystemSettings(): () => void {
  const { t } = useTranslation();
  const { externalApps } = useAdapters();
  const showSnackbar = useSnackbar();

  return () => {
    externalApps
      .openSystemSettings()
      .catch(() =>
        showSnackbar({ message: t('location.systemSettingsFailed') }),
      );
  };
}
