import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCatalogQuery } from '@/components/hooks/useCatalog';
import { useQueryContext } from '@/components/hooks/useQueryContext';
import { HelpLineButton } from '@/components/links/HelpLineButton';
import { ResourceRow } from '@/components/resource/ResourceRow';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { LocationSheet } from '@/features/location/components/LocationSheet';
import { NO_FILTER, type ResourceFilter } from '@/lib/catalog/queryTypes';
import { CATEGORY_ID_BY_SERVICE_TYPE } from '@/lib/catalog/serviceTypes';
import { findGuideHelp } from '@/lib/guides/findGuideHelp';
import type { Guide } from '@/lib/guides/types';
import { SPACING } from '@/lib/theme/metrics';

/** Makes each row show the service for which the guide lists it. */
function createRowFilter({ serviceTypeIds }: Guide): ResourceFilter {
  const categoryIds = serviceTypeIds.map(
    (id) => CATEGORY_ID_BY_SERVICE_TYPE[id],
  );
  return { ...NO_FILTER, categoryIds, serviceTypeIds };
}

/** "Who can help": the lines of the user's state, the nearest offices and the national lines. */
export function GuideHelpList({
  guide,
}: {
  guide: Guide;
}): ReactElement | null {
  const { t } = useTranslation();
  const context = useQueryContext();
  const locationSheet = useDisclosure();
  const help = useCatalogQuery(
    ['guideHelp', guide.serviceTypeIds, guide.topicIds, context],
    (repository) => findGuideHelp(repository, guide, context),
  );
  if (help === undefined) {
    return null;
  }

  const filter = createRowFilter(guide);
  const hasHelpInArea =
    help.statewide.length > 0 ||
    help.local.some(
      ({ distanceMiles }) =>
        distanceMiles !== null && distanceMiles <= context.radiusMiles,
    );
  return (
    <View>
      <SectionTitle title={t('guides.whoCanHelp')} />
      <View style={styles.rows}>
        {[...help.statewide, ...help.local, ...help.nationwide].map((item) => (
          <ResourceRow key={item.resource.id} {...item} filter={filter} />
        ))}
        {context.origin === null && (
          <Button
            icon="map-marker"
            label={t('guides.findNearby')}
            onPress={locationSheet.open}
          />
        )}
        {context.origin !== null && !hasHelpInArea && (
          <>
            <Hint icon="map-search-outline" text={t('nearby.emptyMessage')} />
            <HelpLineButton variant="outline" />
          </>
        )}
      </View>
      {locationSheet.isOpen && <LocationSheet onClose={locationSheet.close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
});
