import { getRoundedDistanceMiles } from '@/lib/geo/distance';
import type { Origin } from '@/lib/geo/types';

import type { ListedResource } from './queryTypes';
import { isLocalResource } from './resourceScope';
import type { Resource } from './types';

/** Returns the value of `ListedResource.distanceMiles`. */
function getListedDistance(
  resource: Resource,
  origin: Origin | null,
): number | null {
  return origin !== null && isLocalResource(resource)
    ? getRoundedDistanceMiles(origin, resource)
    : null;
}

export function createListedResource(
  resource: Resource,
  origin: Origin | null,
): ListedResource {
  return { resource, distanceMiles: getListedDistance(resource, origin) };
}
