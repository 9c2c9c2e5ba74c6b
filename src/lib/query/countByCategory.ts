import type { CategoryId } from '@/lib/catalog/categories';
import type { Resource } from '@/lib/catalog/types';

import { getResourceScope } from './resourceScope';
import { findResourcesInArea } from './resourcesInArea';
import type { QueryArea } from './types';

export interface CategoryCount {
  localCount: number;
  /** Statewide and nationwide resources. */
  remoteCount: number;
}

export function countByCategory(
  resources: readonly Resource[],
  area: QueryArea,
): Record<CategoryId, CategoryCount> {
  const counts: Record<CategoryId, CategoryCount> = {
    community: { localCount: 0, remoteCount: 0 },
    jobs: { localCount: 0, remoteCount: 0 },
    health: { localCount: 0, remoteCount: 0 },
    legal: { localCount: 0, remoteCount: 0 },
    education: { localCount: 0, remoteCount: 0 },
    housing_food: { localCount: 0, remoteCount: 0 },
    resettlement: { localCount: 0, remoteCount: 0 },
    immigration: { localCount: 0, remoteCount: 0 },
    youth: { localCount: 0, remoteCount: 0 },
    emergency: { localCount: 0, remoteCount: 0 },
  };

  for (const resource of findResourcesInArea(resources, area)) {
    const isLocal = getResourceScope(resource) === 'local';
    for (const categoryId of resource.categoryIds) {
      if (isLocal) {
        counts[categoryId].localCount += 1;
      } else {
        counts[categoryId].remoteCount += 1;
      }
    }
  }
  return counts;
}
