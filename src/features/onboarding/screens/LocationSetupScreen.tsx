import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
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
import { ZipForm } from '@/features/location/components/ZipForm';
import { useSelectDeviceLocation } from '@/features/location/hooks/useSelectDeviceLocation';
import { LanguageIconButton } from '@/features/settings/components/LanguageIconButton';
import type { ZipRecord } from '@/lib/geo/types';
import { SPACING } from '@/lib/theme/metrics';
import { useLocationStore, useSettingsStore } from '@/stores/hooks';
import type { LocateFailure } from '@/stores/locationState';

import { LocationIntroduction } from '../components/LocationIntroduction';

export function LocationSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { gutter } = useContentLayout();
  const reportWrite = useWriteReporter();
  const zipSheet = useDisclosure();
  const [failure, setFailure] = useState<LocateFailure | null>(null);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const { isLocating, selectZip, clearCurrentLocation, cancelDeviceSelection } =
    useLocationStore((state) => state);
  const selectDeviceLocation = useSelectDeviceLocation({
    onLocated: finishOnboarding,
    onFailure: openZipSheet,
  });
  const isDenialShownInSheet =
    zipSheet.isOpen && failure === 'permission_denied';

  function finishOnboarding(): void {
    reportWrite(updateSettings({ onboardingDone: true }));
  }

  function finishWithZip(zipRecord: ZipRecord): void {
    reportWrite(selectZip(zipRecord));
    finishOnboarding();
    router.navigate('/nearby');
  }

  function finishWithoutLocation(): void {
    // This also discards a GPS fix that is still pending.
    reportWrite(clearCurrentLocation());
    finishOnboarding();
  }

  function openZipSheet(reason: LocateFailure | null): void {
    cancelDeviceSelection();
    setFailure(reason);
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
            isLocating={isLocating}
            onPress={selectDeviceLocation}
          />
        )}
        <Button
          variant="outline"
          icon="dialpad"
          label={t('location.enterZip')}
          onPress={() => openZipSheet(null)}
        />
        <Button
          variant="text"
          label={t('onboarding.skip')}
          onPress={finishWithoutLocation}
        />
      </ScrollContent>
      {zipSheet.isOpen && (
        <Sheet title={t('location.enterZip')} onClose={zipSheet.close}>
          {failure && <LocateFailureNotice failure={failure} />}
          <ZipForm autoFocus onSubmit={finishWithZip} />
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
