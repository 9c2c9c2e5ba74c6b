import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import { countCharacters } from '@/lib/format/userText';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import { SPACING } from '@/lib/theme/metrics';

interface CharacterCounterProps {
  text: string;
  maxLength: number;
}

export function CharacterCounter({
  text,
  maxLength,
}: CharacterCounterProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const length = countCharacters(text);

  return (
    <Text
      accessibilityHint={t('form.characterCount', { length, maxLength })}
      size="small"
      weight={length > maxLength ? 'semibold' : 'regular'}
      color={length > maxLength ? 'danger' : 'textSecondary'}
      style={styles.counter}
    >
      {isolateLeftToRight(`${length} / ${maxLength}`, language)}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { marginStart: 'auto', paddingHorizontal: SPACING.xs },
});
