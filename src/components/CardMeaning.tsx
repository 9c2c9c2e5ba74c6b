import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from './ui/Card';
import { useLanguage } from './ui/LanguageScope';
import { Text } from './ui/Text';

/** Tells the user what an English card says. Renders nothing if the app is in English. */
export function CardMeaning({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  if (language === 'en') {
    return null;
  }

  return (
    <Card isPadded style={styles.card}>
      <Text size="small" color="textSecondary">
        {t('showCard.meaning')}
      </Text>
      <Text>{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
