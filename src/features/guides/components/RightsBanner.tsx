import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openGuides } from '@/components/navigation';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

/** Leads from Home to the rights card and the urgent guides. */
export function RightsBanner(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card variant="primary">
      <Touchable
        aria-label={t('guides.homeLink')}
        onPress={openGuides}
        style={styles.link}
      >
        <Icon name="shield-account" size={24} color="onPrimaryContainer" />
        <Text weight="medium" color="onPrimaryContainer" style={styles.label}>
          {t('guides.homeLink')}
        </Text>
        <Icon name="chevron-right" color="onPrimaryContainer" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.md,
  },
  label: { flex: 1 },
});
