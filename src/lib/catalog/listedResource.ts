import { getRoundedDistanceMiles } from '@/lib/geo/distance';
import type { Origin } from '@/lib/geo/types';

import type { ListedResource } from './queryTypes';
import { isLocalResource } from './resourceScope';
import type { Resource } from './types';

export function createListedResource(
  resource: Resource,
  origin: Origin | null,
): ListedResource {
  return origin !== null && isLocalResource(resource)
    ? { resource, distanceMiles: getRoundedDistanceMiles(origin, resource) }
    : { resource, distanceMiles: null };
}
