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

function moveCrisisHotlinesFirst(items: ListedResource[]): ListedResource[] {
  const hotlines = items.filter(({ resource }) =>
    resource.serviceTypeIds?.includes('crisis_hotline'),
  );
  return Array.from(new Set([...hotlines, ...items]));
}

/** Returns the emergency category with hotlines first: nationwide, statewide, then local. */
export function createEmergencySections(
  resources: readonly Resource[],
  context: QueryContext,
): Section<ListedResource>[] {
  const t = getTranslator(context.language);
  // English names give every language the same order, with 988 first.
  const results = findNearbyResources(
    resources,
    { ...context, language: 'en' },
    EMERGENCY_FILTER,
  );
  const nationwide = moveCrisisHotlinesFirst(results.nationwide);

  return [
    ...createRemoteSections({ ...results, nationwide }, context).reverse(),
    {
      title: context.origin ? t('sections.local') : t('sections.alphabetical'),
      items: results.local,
    },
    { title: t('sections.closest'), items: results.closest },
  ];
}
