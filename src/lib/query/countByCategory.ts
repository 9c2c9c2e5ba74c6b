import type { CategoryId } from '@/lib/catalog/categories';
import type { Resource } from '@/lib/catalog/types';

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

  const { local, remote } = findResourcesInArea(resources, area);
  for (const { categoryIds } of local) {
    for (const categoryId of categoryIds) {
      counts[categoryId].localCount += 1;
    }
  }
  for (const { categoryIds } of remote) {
    for (const categoryId of categoryIds) {
      counts[categoryId].remoteCount += 1;
    }
  }
  return counts;
}
