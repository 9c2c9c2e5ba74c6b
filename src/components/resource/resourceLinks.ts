import { Platform } from 'react-native';

import type { Link } from '@/components/links/LinkProvider';
import { createPhoneLink, createWebsiteLink } from '@/components/links/links';
import type { Resource } from '@/lib/catalog/types';
import { formatAddress } from '@/lib/format/address';
import { createDirectionsUrls } from '@/lib/format/directionsUrls';
import { formatPhone, getResourcePhone } from '@/lib/format/resourceFields';
import { isLocalResource } from '@/lib/query/resourceScope';

export function getCallLink(resource: Resource): Link | null {
  const phone = getResourcePhone(resource);
  return phone && createPhoneLink(phone.dialString, formatPhone(phone, 'en'));
}

export function getWebsiteLink({ website }: Resource): Link | null {
  return website ? createWebsiteLink(website) : null;
}

/** Returns null if `resource` is statewide, nationwide, or listed only for its town. */
export function getDirectionsLink(resource: Resource): Link | null {
  const isTownOnly = resource.isLocationApproximate && !resource.street;
  if (!isLocalResource(resource) || isTownOnly) {
    return null;
  }

  return {
    kind: 'directions',
    urls: createDirectionsUrls(resource, Platform.OS),
    displayText:
      formatAddress(resource, '\n') || `${resource.lat}, ${resource.lon}`,
  };
}
