import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDistanceText } from '@/components/hooks/useDistanceText';
import { useQueryContext } from '@/components/hooks/useQueryContext';
import { useCategoryDisplay } from '@/components/resource/useCategoryDisplay';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { useContentLayout } from '@/components/ui/useContentLayout';
import { createListedResource } from '@/lib/catalog/listedResource';
import type { Resource } from '@/lib/catalog/types';
import { allowLineBreaks } from '@/lib/format/lineBreaks';
import { joinParts } from '@/lib/format/list';
import { formatName } from '@/lib/format/resourceText';
import { resolveText } from '@/lib/i18n/localizedText';
import { SPACING } from '@/lib/theme/metrics';

/** Continues the header's gradient, and scrolls away so that a long name leaves room for content. */
export function ResourceTitle({
  resource,
}: {
  resource: Resource;
}): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useContentLayout();
  const { origin, language } = useQueryContext();
  const mainCategory = useCategoryDisplay(resource.categoryIds[0]);
  const distanceText = useDistanceText(
    createListedResource(resource, origin),
    'long',
  );
  const nameLanguage = resolveText(resource.name, language).language;

  return (
    <Gradient style={[styles.container, { paddingHorizontal: gutter }]}>
      <Text
        role="heading"
        language={nameLanguage}
        size="headline"
        weight="semibold"
        color="onFill"
      >
        {allowLineBreaks(formatName(resource.name, language))}
        {nameLanguage !== language && (
          <Text size="small" color="onFill" style={styles.fallbackMarker}>
            {` ${t('common.englishFallback')}`}
          </Text>
        )}
      </Text>
      <Text size="small" color="onFill">
        {joinParts([mainCategory.label, distanceText], ' · ')}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingBottom: SPACING.lg },
  // A nested line height would replace the title's on the last line.
  fallbackMarker: { lineHeight: undefined },
});
