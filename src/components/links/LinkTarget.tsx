import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import { SPACING } from '@/lib/theme/metrics';

import type { Link } from './links';

/** A link's number or address, large enough to copy to another phone. */
export function LinkTarget({ link }: { link: Link }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNumber = link.kind === 'phone' || link.kind === 'sms';

  return (
    <View style={styles.target}>
      <Text
        selectable
        size={isNumber ? 'display' : 'large'}
        weight="semibold"
        isCentered
      >
        {isolateLeftToRight(link.displayText, language)}
      </Text>
      {link.kind === 'sms' && link.keyword !== undefined && (
        <Text isCentered>
          {t('links.keyword', {
            keyword: isolateLeftToRight(link.keyword, language),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { marginVertical: SPACING.xs },
});
