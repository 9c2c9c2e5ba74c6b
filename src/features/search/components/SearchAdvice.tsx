import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { GuideCard } from '@/components/guides/GuideCard';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { SearchResult } from '@/lib/search/searchCatalog';
import { SPACING } from '@/lib/theme/metrics';

import { NoneNearbyCard } from './NoneNearbyCard';

function openShowCard(): void {
  // Android would keep the search keyboard open over the next screen.
  Keyboard.dismiss();
  router.navigate('/show-card');
}

/** The answers that are not resources: the guide, the show card and 211. */
export function SearchAdvice({
  result,
}: {
  result: SearchResult;
}): ReactElement {
  const { t } = useTranslation();
  const { plan, location, sections } = result;
  const hasNoneNearby =
    !plan.isDanger &&
    (plan.topicIds.length > 0 || location !== null) &&
    sections.top.length + sections.local.length === 0;

  return (
    <View style={styles.column}>
      {plan.guideId !== null && <GuideCard guideId={plan.guideId} />}
      {plan.topicIds.includes('interpretation') && (
        <RowGroup>
          <Row
            icon="card-account-details-outline"
            label={t('search.showCard')}
            hasChevron
            onPress={openShowCard}
          />
        </RowGroup>
      )}
      {hasNoneNearby && <NoneNearbyCard result={result} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
});
