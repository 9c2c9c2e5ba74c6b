import { NavigationBar } from 'expo-navigation-bar';
import { LocaleProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAdapters } from '@/adapters/AdaptersContext';
import { LanguageScope } from '@/components/ui/LanguageScope';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { getTextDirection } from '@/lib/i18n/languages';
import { useSettingsStore } from '@/stores/hooks';

import { FeedbackProviders } from '../components/FeedbackProviders';
import { RootStack } from '../components/RootStack';
import { useLaunch } from '../hooks/useLaunch';

export function RootLayout(): ReactElement | null {
  const isReady = useLaunch();
  const language = useSettingsStore((state) => state.settings.language);
  const appearance = useSettingsStore((state) => state.settings.appearance);
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const { setNativeAppearance } = useAdapters();

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);

  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <NavigationBar style="auto" />
      <ThemeProvider isDark={colorScheme === 'dark'}>
        <LanguageScope language={language} style={styles.root}>
          <FeedbackProviders>
            <LocaleProvider direction={getTextDirection(language)}>
              <RootStack />
            </LocaleProvider>
          </FeedbackProviders>
        </LanguageScope>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
