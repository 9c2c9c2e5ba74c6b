import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { Brand } from '@/components/Brand';
import { useBackgroundTimeout } from '@/components/privacy/useBackgroundTimeout';
import { Gradient } from '@/components/ui/Gradient';
import {
  useHideSnackbar,
  useIsSnackbarPrivate,
} from '@/components/ui/SnackbarProvider';
import { useLockStore, useSessionStore, useStores } from '@/stores/hooks';

function useScreenProtection(isProtected: boolean): void {
  const { setScreenProtection } = useAdapters();
  const { crashLog } = useStores();

  useEffect(() => {
    function recordError(error: unknown): void {
      crashLog.recordError('screen_protection_failed', error);
    }

    setScreenProtection(isProtected).catch(recordError);
    // The library would otherwise skip the next request, which a new Android activity needs.
    return () => void setScreenProtection(false).catch(recordError);
  }, [crashLog, isProtected, setScreenProtection]);
}

/**
 * Keeps private content out of the app switcher. The native protection on iOS is only
 * a blur, so this also draws an opaque cover, which stays until the lock has applied.
 */
export function PrivacyCover(): ReactElement | null {
  const appStatus = useSessionStore((state) => state.appStatus);
  const isScreenPrivate = useSessionStore(
    (state) => state.privateContentCount > 0,
  );
  const isPrivate = useIsSnackbarPrivate() || isScreenPrivate;
  const isLockEnabled = useLockStore((state) => state.isLockEnabled);
  useScreenProtection(isPrivate);
  useBackgroundTimeout(useHideSnackbar());

  const isCovered = isPrivate
    ? appStatus !== 'active'
    : isLockEnabled && appStatus === 'background';
  if (!isCovered) {
    return null;
  }

  return (
    <Gradient testID="privacy-cover" style={styles.cover}>
      <Brand logoSize={96} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
