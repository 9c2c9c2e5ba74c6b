import type { ResourceFilter } from '@/lib/catalog/queryTypes';

import type { Guide } from './types';

/**
 * Returns the first guide of the one category that `filter` selects. If it also
 * selects service types, the guide must list one of them.
 */
export function findRelatedGuide(
  guides: readonly Guide[],
  { categoryIds, serviceTypeIds }: ResourceFilter,
): Guide | undefined {
  const [categoryId] = categoryIds;
  if (categoryId === undefined || categoryIds.length > 1) {
    return undefined;
  }

  return guides.find(
    (guide) =>
      guide.categoryIds.includes(categoryId) &&
      (serviceTypeIds.length === 0 ||
        serviceTypeIds.some((id) => guide.serviceTypeIds.includes(id))),
  );
}
