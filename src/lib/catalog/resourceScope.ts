import type { Coordinates } from '@/lib/geo/distance';

import type { Resource } from './types';

export const RESOURCE_SCOPES = ['local', 'statewide', 'nationwide'] as const;

export type ResourceScope = (typeof RESOURCE_SCOPES)[number];

/** A statewide or nationwide resource has no distance and no pin, even if it has coordinates. */
export function getResourceScope(resource: Resource): ResourceScope {
  if (resource.nationwide) {
    return 'nationwide';
  }
  return resource.serviceStates?.length ? 'statewide' : 'local';
}

export function isLocalResource(
  resource: Resource,
): resource is Resource & Coordinates {
  return (
    resource.lat !== undefined &&
    resource.lon !== undefined &&
    getResourceScope(resource) === 'local'
  );
}
