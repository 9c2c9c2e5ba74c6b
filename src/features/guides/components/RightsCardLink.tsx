import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openRightsCard } from '@/components/navigation';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { RIGHTS_CARD_COLORS } from '@/lib/theme/guideColors';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

export function RightsCardLink(): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useContentLayout();

  return (
    <Touchable
      aria-label={`${t('rightsCard.title')}. ${t('rightsCard.subtitle')}`}
      onPress={openRightsCard}
      style={styles.link}
    >
      {!isStacked && (
        <Icon name="card-account-details" size={36} color="onFill" />
      )}
      <View style={styles.texts}>
        <Text size="large" weight="medium" color="onFill">
          {t('rightsCard.title')}
        </Text>
        <Text size="small" color="onFill">
          {t('rightsCard.subtitle')}
        </Text>
      </View>
      <Icon name="chevron-right" color="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: BORDER_RADIUS.card,
    backgroundColor: RIGHTS_CARD_COLORS.band,
  },
  texts: { flex: 1 },
});
