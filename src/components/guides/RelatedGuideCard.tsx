import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ResourceFilter } from '@/lib/catalog/queryTypes';
import { findRelatedGuide } from '@/lib/guides/relatedGuide';
import { SPACING } from '@/lib/theme/metrics';

import { GuideCard } from './GuideCard';
import { useGuides } from './useGuides';

/** The guide above a category's list. Renders nothing if none fits `filter`. */
export function RelatedGuideCard({
  filter,
}: {
  filter: ResourceFilter;
}): ReactElement | null {
  const guide = findRelatedGuide(useGuides() ?? [], filter);

  return guide ? (
    <GuideCard guideId={guide.id} isCompact style={styles.card} />
  ) : null;
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
});
