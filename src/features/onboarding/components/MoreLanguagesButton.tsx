import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLanguageSheet } from '@/components/languages/AppLanguageSheet';
import { Icon } from '@/components/ui/Icon';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import { Touchable } from '@/components/ui/Touchable';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { getEndonym } from '@/lib/i18n/languageNames';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

/** Their own names show what the button is for to someone who cannot read its label. */
const SAMPLE_LANGUAGE_CODES = ['fr', 'sw', 'ru', 'zh'];

export function MoreLanguagesButton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const sheet = useDisclosure();
  const sampleNames = SAMPLE_LANGUAGE_CODES.filter(
    (code) => code !== language,
  ).map(getEndonym);

  return (
    <>
      <Touchable
        aria-label={t('languages.more')}
        onPress={sheet.open}
        style={[styles.button, { backgroundColor: colors.primaryContainer }]}
      >
        <View style={styles.label}>
          <Icon name="web" size={24} color="primary" />
          <Text size="large" weight="medium">
            {t('languages.more')}
          </Text>
        </View>
        <Text size="small" color="textSecondary" isCentered>
          {sampleNames.join(' · ')}
        </Text>
      </Touchable>
      {sheet.isOpen && <AppLanguageSheet onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { padding: SPACING.sm, borderRadius: BORDER_RADIUS.card },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
