import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCatalogLoaded } from '@/components/hooks/useCatalog';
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
      <EmergencyPhrases />
      <Hint icon="volume-high" text={t('emergency.phraseHint')} />
      <Hint icon="message-text-outline" text={t('emergency.textAdvice')} />
      {!isCatalogLoaded && <LoadingState />}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
