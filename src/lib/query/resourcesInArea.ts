import type { Resource } from '@/lib/catalog/types';
import { createRadiusPredicate } from '@/lib/geo/distance';

import { isLocalResource, servesOrigin } from './resourceScope';
import type { QueryArea } from './types';

/**
 * Returns the local resources within the radius, and the statewide and
 * nationwide ones that serve the origin. With no origin, returns all.
 */
export function findResourcesInArea(
  resources: readonly Resource[],
  { origin, radiusMiles }: QueryArea,
): readonly Resource[] {
  if (origin === null) {
    return resources;
  }

  const isWithinRadius = createRadiusPredicate(origin, radiusMiles);
  return resources.filter((resource) =>
    isLocalResource(resource)
      ? isWithinRadius(resource)
      : servesOrigin(resource, origin),
  );
}
