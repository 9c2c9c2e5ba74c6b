import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Brand } from '@/components/Brand';
import { useWriteReporter } from '@/components/hooks/useWriteReporter';
import { FixedBarScope } from '@/components/ui/FixedBarScope';
import { Gradient } from '@/components/ui/Gradient';
import { Header } from '@/components/ui/Header';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { EmergencyCallButton } from '@/features/emergency/components/EmergencyCallButton';
import { LOCALES, PRIMARY_LANGUAGES } from '@/lib/i18n/languages';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';
import { useSettingsStore } from '@/stores/hooks';

import { LanguageButton } from '../components/LanguageButton';
import { MoreLanguagesButton } from '../components/MoreLanguagesButton';

export function LanguagePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { gutter, isShort } = useContentLayout();
  const reportWrite = useWriteReporter();
  const defaultLanguage = useSettingsStore((state) => state.settings.language);
  const changeLanguage = useSettingsStore((state) => state.changeLanguage);
  const isDefaultPrimary = PRIMARY_LANGUAGES.includes(defaultLanguage);
  // One tagline leaves room for the fourth button.
  const taglineLanguages = isDefaultPrimary
    ? PRIMARY_LANGUAGES
    : [defaultLanguage];
  const languages = isDefaultPrimary
    ? PRIMARY_LANGUAGES
    : [defaultLanguage, ...PRIMARY_LANGUAGES];

  return (
    <Screen>
      <Header>
        <EmergencyCallButton size="pill" style={styles.emergencyButton} />
      </Header>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Gradient style={styles.hero}>
          <Brand logoSize={isShort ? 64 : 112} />
          <View style={styles.taglines}>
            <FixedBarScope>
              {taglineLanguages.map((language) => (
                <Text
                  key={language}
                  language={language}
                  color="onFill"
                  isCentered
                >
                  {LOCALES[language].pickerTexts.tagline}
                </Text>
              ))}
            </FixedBarScope>
          </View>
        </Gradient>
        <View
          style={[
            styles.panel,
            {
              backgroundColor: colors.background,
              paddingHorizontal: gutter + SPACING.sm,
              paddingBottom: insets.bottom + SPACING.lg,
            },
          ]}
        >
          {languages.map((language) => (
            <LanguageButton
              key={language}
              language={language}
              isDefault={language === defaultLanguage}
              onPress={() => reportWrite(changeLanguage(language))}
            />
          ))}
          <MoreLanguagesButton />
          <Hint
            icon="shield-check-outline"
            text={t('onboarding.assurance')}
            isCentered
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emergencyButton: { marginStart: 'auto' },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: BORDER_RADIUS.sheet + SPACING.lg,
  },
  taglines: { gap: SPACING.xs },
  panel: {
    gap: SPACING.md,
    marginTop: -BORDER_RADIUS.sheet,
    paddingTop: SPACING.xl,
    borderTopStartRadius: BORDER_RADIUS.sheet,
    borderTopEndRadius: BORDER_RADIUS.sheet,
  },
});
