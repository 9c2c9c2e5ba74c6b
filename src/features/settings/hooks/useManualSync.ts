import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/ui/SnackbarProvider';
import { useCatalogStore } from '@/stores/hooks';

/** Returns a function that updates the catalog and tells the user how that ended. */
export function useManualSync(): () => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const syncCatalog = useCatalogStore((state) => state.syncCatalog);

  return () => {
    void syncCatalog().then((result) =>
      showSnackbar({ message: t(`catalog.results.${result}`) }),
    );
  };
}
