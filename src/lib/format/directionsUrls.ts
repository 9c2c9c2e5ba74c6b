import type { Resource } from '@/lib/catalog/types';
import type { Coordinates } from '@/lib/geo/distance';

import { formatAddress } from './address';
import { encodeUrlText } from './urlText';

/** Returns the URLs that open directions to `resource`, in the order to try them. None has an origin. */
export function createDirectionsUrls(
  resource: Resource & Coordinates,
  platform: string,
): string[] {
  // Approximate coordinates are a ZIP centroid, so the street address is the accurate destination.
  const usesAddress = resource.isLocationApproximate && resource.street;
  const destination = usesAddress
    ? encodeUrlText(formatAddress(resource))
    : `${resource.lat},${resource.lon}`;

  if (platform === 'ios') {
    return [`https://maps.apple.com/?daddr=${destination}`];
  }

  const label = usesAddress ? '' : `(${encodeUrlText(resource.name.en)})`;
  return [
    `geo:0,0?q=${destination}${label}`,
    `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  ];
}
