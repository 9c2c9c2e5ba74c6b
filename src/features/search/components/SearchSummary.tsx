import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { EmergencyCard } from '@/features/emergency/components/EmergencyCard';
import { isolateUserText } from '@/lib/i18n/bidi';
import type { SearchResult } from '@/lib/search/searchResources';
import { SPACING } from '@/lib/theme/metrics';

import { NoneNearbyHint } from './NoneNearbyHint';
import { NoSearchResults } from './NoSearchResults';
import { ZipSuggestion } from './ZipSuggestion';

interface SearchSummaryProps {
  query: string;
  result: SearchResult;
}

/** Says how many results there are, and for which words: the corrected ones after a typo. */
function ResultCount({ query, result }: SearchSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const text = t('search.resultCount', {
    count: result.resultCount,
    query: isolateUserText(result.correctedQuery ?? query.trim(), language),
  });
  useAnnouncement(text);

  return (
    <Text role="heading" weight="medium" numberOfLines={3} style={styles.count}>
      {text}
    </Text>
  );
}

/** Everything above the result rows. */
export function SearchSummary({
  query,
  result,
}: SearchSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { zipLookup } = useAdapters();
  const zipRecord =
    result.zip === null ? null : zipLookup.findByZip(result.zip);

  return (
    <View style={styles.summary}>
      {result.isDanger && <EmergencyCard />}
      {zipRecord && <ZipSuggestion zipRecord={zipRecord} />}
      {result.resultCount > 0 && <ResultCount query={query} result={result} />}
      <NoneNearbyHint sections={result.sections} />
      {result.resultCount === 0 && !zipRecord && (
        <NoSearchResults
          title={
            result.zip ? t('form.errors.zip_not_found') : t('search.noResults')
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingBottom: SPACING.xs },
  count: { paddingHorizontal: SPACING.xs },
});
