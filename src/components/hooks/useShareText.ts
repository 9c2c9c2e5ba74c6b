import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useSnackbar } from '@/components/ui/SnackbarProvider';

/** Returns a function that opens the system share sheet, and says so if it cannot. */
export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { externalApps } = useAdapters();
  const showSnackbar = useSnackbar();

  return (text) => {
    externalApps
      .shareText(text)
      .catch(() => showSnackbar({ message: t('share.failed') }));
  };
}
