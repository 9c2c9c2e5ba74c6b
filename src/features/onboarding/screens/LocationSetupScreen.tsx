import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/components/ui/ThemeProvider';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { EmergencyCallButton } from '@/features/emergency/components/EmergencyCallButton';
import { DeviceLocationOption } from '@/features/location/components/DeviceLocationOption';
import { LocateFailureNotice } from '@/features/location/components/LocateFailureNotice';
import { LocationEntry } from '@/features/location/components/LocationEntry';
import { useSelectDeviceLocation } from '@/features/location/hooks/useSelectDeviceLocation';
import { LanguageIconButton } from '@/features/settings/components/LanguageIconButton';
import { SPACING } from '@/lib/theme/metrics';
import type { TypedLocation } from '@/lib/userData/currentLocation';
import { getLocateFailure } from '@/lib/userData/locationStatus';
import { useLocationStore, useSettingsStore } from '@/stores/hooks';

import { LocationIntroduction } from '../components/LocationIntroduction';

export function LocationSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { gutter } = useContentLayout();
  const reportWrite = useWriteReporter();
  const zipSheet = useDisclosure();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const {
    status,
    selectLocation,
    addSavedLocation,
    clearCurrentLocation,
    cancelDeviceSelection,
    dismissSwitchFailure,
  } = useLocationStore((state) => state);
  const selectDeviceLocation = useSelectDeviceLocation({
    onLocated: finishOnboarding,
    onFailure: zipSheet.open,
  });
  const failure = getLocateFailure(status);
  const isDenialShownInSheet =
    zipSheet.isOpen && failure === 'permission_denied';

  function finishOnboarding(): void {
    reportWrite(updateSettings({ onboardingDone: true }));
  }

  function finishWithLocation(location: TypedLocation): void {
    // Selected first, so that Nearby uses it even if the write fails.
    reportWrite(selectLocation(location));
    reportWrite(addSavedLocation(location));
    finishOnboarding();
    router.navigate('/nearby');
  }

  function finishWithoutLocation(): void {
    // This also discards a GPS fix that is still pending.
    reportWrite(clearCurrentLocation());
    finishOnboarding();
  }

  function openZipSheet(): void {
    cancelDeviceSelection();
    dismissSwitchFailure();
    zipSheet.open();
  }

  return (
    <Screen>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View
        style={[
          styles.topBar,
          { paddingTop: insets.top + SPACING.sm, paddingHorizontal: gutter },
        ]}
      >
        <LanguageIconButton tone="primary" />
        <EmergencyCallButton size="pill" />
      </View>
      <ScrollContent>
        <LocationIntroduction />
        {!isDenialShownInSheet && (
          <DeviceLocationOption
            variant="primary"
            isLocating={status.kind === 'locating'}
            onPress={selectDeviceLocation}
          />
        )}
        <Button
          variant="outline"
          icon="dialpad"
          label={t('location.enterZip')}
          onPress={openZipSheet}
        />
        <Button
          variant="text"
          label={t('onboarding.skip')}
          onPress={finishWithoutLocation}
        />
      </ScrollContent>
      {zipSheet.isOpen && (
        <Sheet title={t('location.zipOrTown')} onClose={zipSheet.close}>
          <LocationEntry
            autoFocus
            notice={failure && <LocateFailureNotice failure={failure} />}
            onSubmit={finishWithLocation}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: SPACING.xs,
  },
});
