import { CATEGORY_IDS } from '@/lib/catalog/categories';
import { filterServiceTypesByCategory } from '@/lib/catalog/serviceTypes';
import type { Resource } from '@/lib/catalog/types';

import type { ResourceFilter } from './types';

export const NO_FILTER: ResourceFilter = {
  categoryIds: [],
  serviceTypeIds: [],
  spokenLanguageCode: null,
};

export function createFilterPredicate({
  categoryIds,
  serviceTypeIds,
  spokenLanguageCode,
}: ResourceFilter): (resource: Resource) => boolean {
  const selectedCategoryIds =
    categoryIds.length > 0 ? categoryIds : CATEGORY_IDS;
  const selectedTypeIdsByCategory = new Map(
    selectedCategoryIds.map((categoryId) => [
      categoryId,
      filterServiceTypesByCategory(serviceTypeIds, [categoryId]),
    ]),
  );

  function matchesCategories(resource: Resource): boolean {
    for (const categoryId of resource.categoryIds) {
      const selectedTypeIds = selectedTypeIdsByCategory.get(categoryId);
      if (
        selectedTypeIds !== undefined &&
        (selectedTypeIds.length === 0 ||
          !resource.serviceTypeIds?.length ||
          resource.serviceTypeIds.some((id) => selectedTypeIds.includes(id)))
      ) {
        return true;
      }
    }
    return false;
  }

  return (resource) =>
    matchesCategories(resource) &&
    (spokenLanguageCode === null ||
      resource.languagesSpoken.includes(spokenLanguageCode));
}
