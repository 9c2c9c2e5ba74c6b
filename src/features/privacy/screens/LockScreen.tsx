import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openRightsCard } from '@/components/navigation';
import { Button } from '@/components/ui/Button';
import { FixedBarScope } from '@/components/ui/FixedBarScope';
import { Gradient } from '@/components/ui/Gradient';
import { Grid } from '@/components/ui/Grid';
import { Header } from '@/components/ui/Header';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { EmergencyCallButton } from '@/features/emergency/components/EmergencyCallButton';
import { SPACING } from '@/lib/theme/metrics';

import { ForgotPinButton } from '../components/ForgotPinButton';
import { PinPrompt } from '../components/PinPrompt';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { gutter, isStacked } = useContentLayout();

  return (
    <Gradient
      style={[styles.screen, { paddingBottom: insets.bottom + SPACING.md }]}
    >
      <Header>
        <EmergencyCallButton size="pill" style={styles.emergencyButton} />
      </Header>
      <PinPrompt hint={t('lock.unlockHint')}>
        <ForgotPinButton />
      </PinPrompt>
      <View style={{ paddingHorizontal: gutter }}>
        <FixedBarScope>
          <Grid columnCount={isStacked ? 1 : 2}>
            <Button
              variant="outline"
              icon="card-account-details"
              label={t('lock.rightsCard')}
              style={styles.cardButton}
              onPress={openRightsCard}
            />
            <Button
              variant="outline"
              icon="translate"
              label={t('languages.interpreterCard')}
              style={styles.cardButton}
              // `navigate` would reuse a locked card that names a resource.
              onPress={() => router.push('/show-card')}
            />
          </Grid>
        </FixedBarScope>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  emergencyButton: { marginStart: 'auto' },
  cardButton: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
