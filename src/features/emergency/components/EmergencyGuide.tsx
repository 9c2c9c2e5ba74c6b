import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCatalogLoaded } from '@/components/hooks/useCatalog';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { LoadingState } from '@/components/ui/LoadingState';
import { SPACING } from '@/lib/theme/metrics';

import { EmergencyCard } from './EmergencyCard';
import { EmergencyPhrases } from './EmergencyPhrases';

/** The part of the Emergency screen that needs no catalog: 911 and what to say. */
export function EmergencyGuide(): ReactElement {
  const { t } = useTranslation();
  const isCatalogLoaded = useIsCatalogLoaded();

  return (
    <View style={styles.guide}>
      <EmergencyCard />
      <Hint
        icon="map-marker-radius-outline"
        color="text"
        text={t('emergency.callAdvice')}
      />
      <EmergencyPhrases />
      <Hint icon="volume-high" text={t('emergency.phraseHint')} />
      <Hint icon="message-text-outline" text={t('emergency.textAdvice')} />
      <Button
        variant="outline"
        icon="card-text-outline"
        label={t('showCard.action')}
        onPress={() => router.navigate('/show-card')}
      />
      {!isCatalogLoaded && <LoadingState />}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
