import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { SPACING } from '@/lib/theme/metrics';

import { EmergencyCallButton } from './EmergencyCallButton';

export function EmergencyBanner(): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useContentLayout();

  return (
    <Card variant="danger" style={styles.banner}>
      <Touchable
        aria-label={`${t('emergency.title')}. ${t('emergency.bannerSubtitle')}`}
        onPress={() => router.navigate('/emergency')}
        style={styles.link}
      >
        <View style={styles.titleLine}>
          <Text weight="medium" color="danger">
            {t('emergency.title')}
          </Text>
          <Icon name="chevron-right" size={20} color="danger" />
        </View>
        <Text size="small" color="danger">
          {t('emergency.bannerSubtitle')}
        </Text>
      </Touchable>
      <EmergencyCallButton
        variant="danger"
        size={isNarrow ? 'pill' : 'regular'}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  // The link takes the free space of a shared line. The button fills a line of its own.
  link: {
    flexGrow: 1000,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingStart: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  button: { flexGrow: 1 },
});
