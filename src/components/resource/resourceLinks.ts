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

/** Returns null for a statewide or nationwide resource, which has no public address. */
export function getDirectionsLink(resource: Resource): Link | null {
  if (!isLocalResource(resource)) {
    return null;
  }

  return {
    kind: 'directions',
    urls: createDirectionsUrls(resource, Platform.OS),
    displayText:
      formatAddress(resource, '\n') || `${resource.lat}, ${resource.lon}`,
  };
}
