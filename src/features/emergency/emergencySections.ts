import { createRemoteSections } from '@/components/resource/remoteSections';
import type { Section } from '@/components/ui/SectionList';
import type { Resource } from '@/lib/catalog/types';
import { getTranslator } from '@/lib/i18n/i18n';
import { findNearbyResources } from '@/lib/query/findNearbyResources';
import type {
  ListedResource,
  QueryContext,
  ResourceFilter,
} from '@/lib/query/types';

export const EMERGENCY_FILTER: ResourceFilter = {
  categoryIds: ['emergency'],
  serviceTypeIds: [],
  spokenLanguageCode: null,
};

/** Returns the emergency category with hotlines first: nationwide, statewide, then local. */
export function createEmergencySections(
  resources: readonly Resource[],
  context: QueryContext,
): Section<ListedResource>[] {
  const t = getTranslator(context.language);
  const results = findNearbyResources(resources, context, EMERGENCY_FILTER);

  return [
    ...createRemoteSections(results, context).reverse(),
    {
      title: context.origin ? t('sections.local') : t('sections.alphabetical'),
      items: results.local,
    },
    { title: t('sections.closest'), items: results.closest },
  ];
}
