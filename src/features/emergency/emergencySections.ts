import { createScopeSections } from '@/components/resource/resourceSections';
import type { Section } from '@/components/ui/SectionList';
import type { Resource } from '@/lib/catalog/types';
import { moveToFront } from '@/lib/collections/lists';
import { getTranslator } from '@/lib/i18n/i18n';
import { findNearbyResources } from '@/lib/query/findNearbyResources';
import { NO_FILTER } from '@/lib/query/resourceFilter';
import type {
  ListedResource,
  QueryContext,
  ResourceFilter,
} from '@/lib/query/types';

export const EMERGENCY_FILTER: ResourceFilter = {
  ...NO_FILTER,
  categoryIds: ['emergency'],
};

function moveCrisisHotlinesFirst(items: ListedResource[]): ListedResource[] {
  const hotlines = items.filter(({ resource }) =>
    resource.serviceTypeIds?.includes('crisis_hotline'),
  );
  return moveToFront(items, hotlines);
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
  const { nationwide, statewide, local } = createScopeSections(
    results,
    context,
  );

  return [
    { ...nationwide, items: moveCrisisHotlinesFirst(nationwide.items) },
    statewide,
    local,
    { title: t('sections.closest'), items: results.closest },
  ];
}
