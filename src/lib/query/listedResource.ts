import type { Resource } from '@/lib/catalog/types';
import { getRoundedDistanceMiles } from '@/lib/geo/distance';
import type { Origin } from '@/lib/geo/types';

import { isLocalResource } from './resourceScope';
import type { ListedResource } from './types';

export function createListedResource(
  resource: Resource,
  origin: Origin | null,
): ListedResource {
  const distanceMiles =
    origin !== null && isLocalResource(resource)
      ? getRoundedDistanceMiles(origin, resource)
      : null;
  return { resource, distanceMiles };
}
