import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { EMERGENCY_NUMBER } from '@/components/links/links';
import { type Language, LOCALES } from '@/lib/i18n/languages';
import type { LocaleTexts } from '@/lib/i18n/locales/types';
import { LIGHT_COLORS } from '@/lib/theme/colors';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';
import { FONT_SIZES, getLineHeight } from '@/lib/theme/typography';
import { useStores } from '@/stores/hooks';

/** Returns a line in `language`, then one in English for whoever helps the user. */
function joinTranslations(
  language: Language,
  getText: (messages: LocaleTexts['messages']) => string,
): string {
  return Array.from(new Set<Language>([language, 'en']), (lineLanguage) =>
    getText(LOCALES[lineLanguage].loadTexts().messages),
  ).join('\n');
}

/**
 * Replaces the root layout and its providers after a render error, so it uses
 * no loaded typeface, theme or translation context, and no component that does.
 */
export function CrashScreen({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement {
  const { appLifecycle, externalApps } = useAdapters();
  const { crashLog, settingsStore } = useStores();
  const { language } = settingsStore.getState().settings;

  useEffect(() => {
    crashLog.recordError('render_error', error);
    appLifecycle.hideSplashScreen();
  }, [appLifecycle, crashLog, error]);

  function callEmergencyNumber(): void {
    externalApps.openUrl(`tel:${EMERGENCY_NUMBER}`).catch(() => {
      // The button already shows the number large.
    });
  }

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="dark" />
      <View aria-hidden style={styles.halo}>
        <MaterialCommunityIcons
          name="alert-circle-outline"
          size={52}
          color={LIGHT_COLORS.primary}
        />
      </View>
      <Text role="heading" style={[styles.text, styles.title]}>
        {joinTranslations(language, (messages) => messages.crash.title)}
      </Text>
      <Pressable
        role="button"
        aria-label={joinTranslations(
          language,
          (messages) => messages.emergency.call,
        )}
        onPress={callEmergencyNumber}
        style={({ pressed }) => [
          styles.button,
          styles.emergencyButton,
          pressed && styles.pressed,
        ]}
      >
        <MaterialCommunityIcons
          name="phone"
          size={32}
          color={LIGHT_COLORS.onFill}
        />
        <Text style={styles.emergencyNumber}>{EMERGENCY_NUMBER}</Text>
      </Pressable>
      <Pressable
        role="button"
        onPress={retry}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Text style={styles.text}>
          {joinTranslations(language, (messages) => messages.crash.retry)}
        </Text>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: LIGHT_COLORS.background },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xxl,
  },
  halo: {
    alignSelf: 'center',
    padding: SPACING.xl,
    borderRadius: BORDER_RADIUS.pill,
    backgroundColor: LIGHT_COLORS.primaryContainer,
  },
  text: {
    color: LIGHT_COLORS.primary,
    fontWeight: '500',
    fontSize: FONT_SIZES.body,
    lineHeight: getLineHeight('body', 'arabic'),
    textAlign: 'center',
  },
  title: {
    color: LIGHT_COLORS.text,
    fontSize: FONT_SIZES.title,
    lineHeight: getLineHeight('title', 'arabic'),
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: LIGHT_COLORS.border,
    borderRadius: BORDER_RADIUS.control,
    backgroundColor: LIGHT_COLORS.surface,
  },
  emergencyButton: { borderWidth: 0, backgroundColor: LIGHT_COLORS.dangerFill },
  emergencyNumber: {
    color: LIGHT_COLORS.onFill,
    fontWeight: '600',
    fontSize: FONT_SIZES.display,
  },
  pressed: { opacity: 0.7 },
});
