import type { CategoriesById } from '@/lib/catalog/categories';
import type { ResourceFilter } from '@/lib/catalog/queryTypes';
import {
  filterServiceTypesByCategory,
  getServiceTypeText,
  type ServiceTypeId,
} from '@/lib/catalog/serviceTypes';
import type { Resource } from '@/lib/catalog/types';
import { moveToFront } from '@/lib/collections/lists';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import type { Language } from '@/lib/i18n/languages';

import { joinParts } from './list';
import { formatName } from './resourceText';

const MAX_LABEL_COUNT = 2;

/** Moves the service types that `filter` asks for to the front. */
function sortByRelevance(
  serviceTypeIds: ServiceTypeId[],
  filter: ResourceFilter,
): ServiceTypeId[] {
  const selectedIds = serviceTypeIds.filter((id) =>
    filter.serviceTypeIds.includes(id),
  );
  const idsInSelectedCategories = filterServiceTypesByCategory(
    serviceTypeIds,
    filter.categoryIds,
  );
  return moveToFront(serviceTypeIds, [
    ...selectedIds,
    ...idsInSelectedCategories,
  ]);
}

/** Returns "Immigration lawyer · Asylum help · +2". Categories stand in for missing service types. */
export function formatServiceSummary(
  resource: Resource,
  filter: ResourceFilter,
  categories: CategoriesById,
  language: Language,
): string {
  const labels = resource.serviceTypeIds?.length
    ? sortByRelevance(resource.serviceTypeIds, filter).map(
        (id) => getServiceTypeText(id, language).label,
      )
    : resource.categoryIds.map((id) =>
        formatName(categories[id].label, language),
      );
  const hiddenCount = labels.length - MAX_LABEL_COUNT;

  return joinParts(
    [
      labels.slice(0, MAX_LABEL_COUNT).join(' · '),
      hiddenCount > 0 && isolateLeftToRight(`+${hiddenCount}`, language),
    ],
    // No-break spaces keep the count from wrapping onto a line of its own.
    '\u00a0·\u00a0',
  );
}
