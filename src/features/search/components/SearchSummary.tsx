import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { EmergencyCard } from '@/features/emergency/components/EmergencyCard';
import { isolateUserText } from '@/lib/i18n/bidi';
import {
  listSearchResults,
  type SearchResult,
} from '@/lib/search/searchCatalog';
import { SPACING } from '@/lib/theme/metrics';

import { LocationChip } from './LocationChip';
import { NoSearchResults } from './NoSearchResults';
import type { Search } from '../hooks/useSearch';

interface SearchSummaryProps {
  result: SearchResult;
  onSelectLocation: Search['selectLocation'];
}

/** Everything above the result rows. */
export function SearchSummary({
  result,
  onSelectLocation,
}: SearchSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { plan, location, area } = result;
  const isUnderstood =
    plan.topicIds.length > 0 ||
    location !== null ||
    listSearchResults(result).length > 0;
  if (!isUnderstood) {
    return (
      <NoSearchResults
        title={t(
          plan.hasUnknownZip ? 'form.errors.zip_not_found' : 'search.noResults',
        )}
      />
    );
  }

  return (
    <View style={styles.column}>
      {plan.isDanger && <EmergencyCard />}
      {location && (
        <LocationChip
          location={location}
          alternatives={plan.locations}
          onSelect={onSelectLocation}
        />
      )}
      {plan.hasUnknownZip && (
        <Notice
          icon="map-marker-question"
          message={t('form.errors.zip_not_found')}
        />
      )}
      {plan.correctedQuery !== null && (
        <Hint
          icon="spellcheck"
          text={t('search.correctedQuery', {
            query: isolateUserText(plan.correctedQuery, area.language),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
