import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/components/ui/ThemeProvider';
import { ScreenGuard } from '@/features/privacy/components/ScreenGuard';
import { useLockStore, useSettingsStore } from '@/stores/hooks';

/** The guards lead through onboarding, and keep a deep link from skipping it. */
export function RootStack(): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const hasChosenLanguage = useSettingsStore(
    (state) => state.settings.hasChosenLanguage,
  );
  const onboardingDone = useSettingsStore(
    (state) => state.settings.onboardingDone,
  );
  const isLocked = useLockStore((state) => state.isLocked);

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
      screenLayout={({ route, children }) => (
        <ScreenGuard route={route}>{children}</ScreenGuard>
      )}
    >
      <Stack.Protected guard={!onboardingDone && !hasChosenLanguage}>
        <Stack.Screen name="language" />
      </Stack.Protected>
      <Stack.Protected guard={!onboardingDone && hasChosenLanguage}>
        <Stack.Screen name="location-setup" />
      </Stack.Protected>
      <Stack.Protected guard={!onboardingDone}>
        <Stack.Screen name="other-language" />
      </Stack.Protected>
      <Stack.Protected guard={onboardingDone}>
        {/* No transition keeps a screen in view after "Leave now". */}
        <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
        <Stack.Screen name="search" />
        <Stack.Screen name="emergency" />
        <Stack.Screen name="resource/[id]" />
        <Stack.Screen name="note/[id]" />
        <Stack.Screen name="guide/[id]" />
        <Stack.Screen name="pin" />
        <Stack.Screen name="about" />
        <Stack.Screen name="crash-log" />
        <Stack.Screen name="[...unknownPath]" />
      </Stack.Protected>
      {/* The lock screen opens these, also after the settings were lost. */}
      <Stack.Protected guard={onboardingDone || isLocked}>
        <Stack.Screen name="rights-card" />
        <Stack.Screen name="show-card" />
      </Stack.Protected>
    </Stack>
  );
}
