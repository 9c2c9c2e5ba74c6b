import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconHalo } from '@/components/ui/IconHalo';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { SPACING } from '@/lib/theme/metrics';

/** Explains why the app asks for a location, before any system prompt. */
export function LocationIntroduction(): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useContentLayout();

  return (
    <View style={styles.introduction}>
      {!isShort && <IconHalo icon="map-marker-radius" iconSize={60} />}
      <Text role="heading" size="headline" weight="semibold" isCentered>
        {t('location.title')}
      </Text>
      <Text color="textSecondary" isCentered style={styles.reason}>
        {t('onboarding.locationReason')}
      </Text>
      <RowGroup>
        <Row icon="cellphone-lock" label={t('onboarding.locationPrivacy')} />
        <Row
          icon="account-off-outline"
          label={t('onboarding.identityPrivacy')}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, gap: SPACING.sm },
  reason: { marginBottom: SPACING.sm },
});
