import type { CategoriesById, CategoryId } from '@/lib/catalog/categories';
import { getDisplayCategoryId } from '@/lib/catalog/displayCategory';
import type { ResourceFilter } from '@/lib/catalog/queryTypes';
import {
  CATEGORY_ID_BY_SERVICE_TYPE,
  filterServiceTypesByCategory,
  getServiceTypeText,
  type ServiceTypeId,
} from '@/lib/catalog/serviceTypes';
import type { Resource } from '@/lib/catalog/types';
import type { Language } from '@/lib/i18n/languages';
import { resolveText, type TaggedText } from '@/lib/i18n/localizedText';

export interface DisplayContext {
  filter: ResourceFilter;
  categories: CategoriesById;
  language: Language;
}

/** The one service that stands for a resource. */
export interface DisplayService {
  /** Undefined if the resource lists no service type. Its category then stands in. */
  serviceTypeId?: ServiceTypeId;
  categoryId: CategoryId;
  label: TaggedText;
}

function findServiceTypeId(
  { serviceTypeIds = [] }: Resource,
  filter: ResourceFilter,
): ServiceTypeId | undefined {
  return (
    filter.serviceTypeIds.find((id) => serviceTypeIds.includes(id)) ??
    filterServiceTypesByCategory(serviceTypeIds, filter.categoryIds)[0] ??
    serviceTypeIds[0]
  );
}

/** Returns the service of `resource` that `filter` asks for, or else its main one. */
export function getDisplayService(
  resource: Resource,
  { filter, categories, language }: DisplayContext,
): DisplayService {
  const serviceTypeId = findServiceTypeId(resource, filter);
  if (serviceTypeId === undefined) {
    const categoryId = getDisplayCategoryId(resource, filter.categoryIds);
    return {
      categoryId,
      label: resolveText(categories[categoryId].label, language),
    };
  }

  return {
    serviceTypeId,
    categoryId: CATEGORY_ID_BY_SERVICE_TYPE[serviceTypeId],
    label: {
      text: getServiceTypeText(serviceTypeId, language).label,
      language,
    },
  };
}
