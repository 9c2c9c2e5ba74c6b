import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/ui/SnackbarProvider';
import { useStores } from '@/stores/hooks';

/** Neither callback runs after the component unmounts. */
interface SelectionCallbacks {
  /** Called once a fix, or the saved location used as its fallback, is the current location. */
  onLocated: () => void;
  onFailure?: () => void;
}

/**
 * Returns the press handler that makes a GPS fix the current location. The
 * component shows a failure while it is mounted, and a snackbar does afterward.
 */
export function useSelectDeviceLocation({
  onLocated,
  onFailure,
}: SelectionCallbacks): () => Promise<void> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { selectDeviceLocation, dismissSwitchFailure } =
    useStores().locationStore.getState();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      dismissSwitchFailure();
    };
  }, [dismissSwitchFailure]);

  return async () => {
    const result = await selectDeviceLocation();
    if (result === 'superseded') {
      return;
    }

    const isMounted = isMountedRef.current;
    const isFallbackUsed = result === 'used_saved_location';
    if (result !== 'located' && (isFallbackUsed || !isMounted)) {
      showSnackbar({ message: t(`location.failures.${result}`) });
    }
    if (isMounted) {
      const onResult =
        result === 'located' || isFallbackUsed ? onLocated : onFailure;
      onResult?.();
    }
  };
}
