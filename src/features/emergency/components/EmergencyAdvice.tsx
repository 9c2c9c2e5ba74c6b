import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCatalogLoaded } from '@/components/hooks/useCatalog';
import { useHasVoice } from '@/components/hooks/useSpeech';
import { Hint } from '@/components/ui/Hint';
import { LoadingState } from '@/components/ui/LoadingState';
import { UrgentGuides } from '@/features/guides/components/UrgentGuides';
import { SPACING } from '@/lib/theme/metrics';

import { CrisisTextRow } from './CrisisTextRow';
import { EmergencyCard } from './EmergencyCard';
import { EmergencyPhrases } from './EmergencyPhrases';

/** The part of the Emergency screen above the hotlines. 911 and what to say need no catalog. */
export function EmergencyAdvice(): ReactElement {
  const { t } = useTranslation();
  const isCatalogLoaded = useIsCatalogLoaded();
  const hasEnglishVoice = useHasVoice('en');

  return (
    <View style={styles.advice}>
      <EmergencyCard />
      <EmergencyPhrases />
      {hasEnglishVoice && (
        <Hint icon="volume-high" text={t('emergency.phraseHint')} />
      )}
      <CrisisTextRow />
      <Hint icon="message-text-outline" text={t('emergency.textAdvice')} />
      <UrgentGuides />
      {!isCatalogLoaded && <LoadingState />}
    </View>
  );
}

const styles = StyleSheet.create({
  advice: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
