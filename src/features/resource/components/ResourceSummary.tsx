import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  listCostBadges,
  listStatusFacts,
} from '@/components/resource/resourceBadges';
import { getCallLink } from '@/components/resource/resourceLinks';
import { ServiceIcon } from '@/components/resource/ServiceIcon';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FactLine } from '@/components/ui/FactLine';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { NO_FILTER } from '@/lib/catalog/queryTypes';
import type { Resource } from '@/lib/catalog/types';
import { getDisplayService } from '@/lib/format/displayService';
import { formatHoursAdvice, getStatusText } from '@/lib/format/resourceHours';
import { getDescription, markEnglishFallback } from '@/lib/format/resourceText';
import { SPACING } from '@/lib/theme/metrics';
import { useCatalogStore } from '@/stores/hooks';

import { InterpreterRequest } from './InterpreterRequest';
import { MainButtons } from './MainButtons';

interface ResourceSummaryProps {
  resource: Resource;
  now: Date;
}

/** What a resource does, whether it is open, and the main ways to reach it. */
export function ResourceSummary({
  resource,
  now,
}: ResourceSummaryProps): ReactElement {
  const language = useLanguage();
  const { isNarrow } = useContentLayout();
  const categories = useCatalogStore((state) => state.categories);
  const service = getDisplayService(resource, {
    filter: NO_FILTER,
    categories,
    language,
  });
  const description = getDescription(resource, language) ?? service.label;
  const status = getStatusText(resource, now, language);
  const advice = formatHoursAdvice(resource, now, language);

  return (
    <Card>
      <View style={styles.body}>
        <View style={styles.introduction}>
          {!isNarrow && <ServiceIcon service={service} />}
          <View accessible style={styles.texts}>
            <Text>{markEnglishFallback(description, language)}</Text>
            <FactLine
              facts={listStatusFacts(status, language)}
              badges={listCostBadges(resource, language)}
            />
            {advice !== '' && (
              <Text size="small" color="textSecondary">
                {advice}
              </Text>
            )}
          </View>
        </View>
        <MainButtons resource={resource} />
      </View>
      {getCallLink(resource) !== null && (
        <>
          <Divider />
          <InterpreterRequest />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, padding: SPACING.md },
  introduction: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
