import type { Resource } from '@/lib/catalog/types';
import type { Coordinates } from '@/lib/geo/distance';
import type { TravelMode } from '@/lib/userData/types';

import { formatAddress } from './address';
import { encodeUrlText } from './urlText';

const APPLE_MAPS_FLAGS: Record<TravelMode, string> = {
  transit: 'r',
  walking: 'w',
  driving: 'd',
};

/** Returns the URLs that open directions to `resource`, in the order to try them. None has an origin. */
export function createDirectionsUrls(
  resource: Resource & Coordinates,
  travelMode: TravelMode,
  platform: string,
): string[] {
  // Approximate coordinates are a ZIP centroid, so the street address is the accurate destination.
  const usesAddress = resource.isLocationApproximate && resource.street;
  const destination = usesAddress
    ? encodeUrlText(formatAddress(resource))
    : `${resource.lat},${resource.lon}`;

  if (platform === 'ios') {
    return [
      `https://maps.apple.com/?daddr=${destination}&dirflg=${APPLE_MAPS_FLAGS[travelMode]}`,
    ];
  }

  const label = usesAddress ? '' : `(${encodeUrlText(resource.name.en)})`;
  return [
    `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=${travelMode}`,
    // Any map app accepts a geo URL, but it cannot carry a travel mode.
    `geo:0,0?q=${destination}${label}`,
  ];
}
