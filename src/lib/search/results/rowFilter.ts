import type { ResourceFilter } from '@/lib/catalog/queryTypes';

import type { SearchPlan } from '../searchPlan';
import { listCategoryIds, listServiceTypeIds } from '../vocabulary/topics';

/** Returns the services and the language that `plan` asks for. A result's row leads with these. */
export function createRowFilter(plan: SearchPlan): ResourceFilter {
  return {
    categoryIds: plan.topicIds.flatMap(listCategoryIds),
    serviceTypeIds: plan.topicIds.flatMap(listServiceTypeIds),
    spokenLanguageCode: plan.filters.spokenLanguageCode,
  };
}
