import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/ui/SnackbarProvider';
import { useLocationStore } from '@/stores/hooks';
import type { LocateFailure, LocateResult } from '@/stores/locationState';

import { useCancelableRequest } from './useCancelableRequest';

/** Neither callback runs after the component unmounts. */
interface SelectionCallbacks {
  /** Called once a fix, or the saved location used as its fallback, is the current location. */
  onLocated: () => void;
  onFailure: (failure: LocateFailure) => void;
}

/** Returns the press handler that makes a GPS fix the current location. */
export function useSelectDeviceLocation({
  onLocated,
  onFailure,
}: SelectionCallbacks): () => Promise<void> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const selectDeviceLocation = useLocationStore(
    (state) => state.selectDeviceLocation,
  );

  async function locateDevice(): Promise<LocateResult> {
    const result = await selectDeviceLocation();
    if (result === 'used_saved_location') {
      showSnackbar({ message: t('location.failures.used_saved_location') });
    }
    return result;
  }

  function handleResult(result: LocateResult): void {
    if (result === 'located' || result === 'used_saved_location') {
      onLocated();
    } else if (result !== 'superseded') {
      onFailure(result);
    }
  }

  return useCancelableRequest(locateDevice, handleResult).startRequest;
}
