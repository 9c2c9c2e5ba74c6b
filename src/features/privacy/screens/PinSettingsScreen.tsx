import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackHeader } from '@/components/BackHeader';
import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { goBack } from '@/components/navigation';
import { Gradient } from '@/components/ui/Gradient';
import { useSnackbar } from '@/components/ui/SnackbarProvider';
import { useStores } from '@/stores/hooks';

import { NewPinForm } from '../components/NewPinForm';
import { PinPrompt } from '../components/PinPrompt';

/** Turns the lock on with a new PIN, or off with the current one. */
export function PinSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const showSnackbar = useSnackbar();
  const reportWrite = useWriteReporter();
  const { isLockEnabled, disableLock } = useStores().lockStore.getState();
  const [wasLockEnabled] = useState(isLockEnabled);

  function handleEnabled(): void {
    goBack();
    showSnackbar({ message: t('lock.enabled') });
  }

  function handleAccepted(): void {
    goBack();
    reportWrite(disableLock(), { message: t('lock.disabled') });
  }

  return (
    <Gradient style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <BackHeader title={t('lock.title')} />
      {wasLockEnabled ? (
        <PinPrompt hint={t('lock.disableHint')} onAccepted={handleAccepted} />
      ) : (
        <NewPinForm onEnabled={handleEnabled} />
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
