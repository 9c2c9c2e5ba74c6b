import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import { isLocalResource } from '@/lib/catalog/resourceScope';
import type { Resource } from '@/lib/catalog/types';
import { getDescription, markEnglishFallback } from '@/lib/format/resourceText';
import { SPACING } from '@/lib/theme/metrics';

export function ResourceDescription({
  resource,
}: {
  resource: Resource;
}): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const description = getDescription(resource, language);
  const canCallAhead =
    isLocalResource(resource) && resource.phone !== undefined;
  if (!description && !canCallAhead) {
    return null;
  }

  return (
    <View style={styles.container}>
      {description && <Text>{markEnglishFallback(description, language)}</Text>}
      {canCallAhead && <Text weight="semibold">{t('resource.callFirst')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.xs },
});
