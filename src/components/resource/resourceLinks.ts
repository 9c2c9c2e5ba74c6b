import { Platform } from 'react-native';

import {
  createPhoneLink,
  createSmsLink,
  createWebsiteLink,
  type Link,
} from '@/components/links/links';
import { isLocalResource } from '@/lib/catalog/resourceScope';
import type { Resource } from '@/lib/catalog/types';
import { formatAddress } from '@/lib/format/address';
import { createDirectionsUrls } from '@/lib/format/directionsUrls';
import {
  formatPhone,
  getResourcePhone,
  getResourceTextNumber,
} from '@/lib/format/resourceFields';
import type { Coordinates } from '@/lib/geo/distance';
import { hasSensitiveSubject } from '@/lib/privacy/sensitiveSubjects';
import type { TravelMode } from '@/lib/userData/types';

/** Every link to a resource passes through this, so that no screen can omit the warning. */
function addHistoryWarning(
  resource: Resource,
  link: Link | null,
  alternativeLink: Link | null = null,
): Link | null {
  return link && hasSensitiveSubject(resource)
    ? {
        ...link,
        historyWarning: { serviceName: resource.name, alternativeLink },
      }
    : link;
}

function createPhoneLinks(resource: Resource): {
  callLink: Link | null;
  smsLink: Link | null;
} {
  const phone = getResourcePhone(resource);
  const textNumber = getResourceTextNumber(resource);
  return {
    callLink:
      phone && createPhoneLink(phone.dialString, formatPhone(phone, 'en')),
    smsLink: textNumber && createSmsLink(textNumber, resource.textKeyword),
  };
}

export function getCallLink(resource: Resource): Link | null {
  const { callLink, smsLink } = createPhoneLinks(resource);
  return addHistoryWarning(resource, callLink, smsLink);
}

export function getSmsLink(resource: Resource): Link | null {
  const { callLink, smsLink } = createPhoneLinks(resource);
  return addHistoryWarning(resource, smsLink, callLink);
}

export function getWebsiteLink(resource: Resource): Link | null {
  return resource.website
    ? addHistoryWarning(resource, createWebsiteLink(resource.website))
    : null;
}

/** Returns false if `resource` is statewide, nationwide, or listed only for its town. */
export function hasDestination(
  resource: Resource,
): resource is Resource & Coordinates {
  const isTownOnly = resource.isLocationApproximate && !resource.street;
  return isLocalResource(resource) && !isTownOnly;
}

export function getDirectionsLink(
  resource: Resource,
  travelMode: TravelMode,
): Link | null {
  if (!hasDestination(resource)) {
    return null;
  }

  return addHistoryWarning(resource, {
    kind: 'directions',
    urls: createDirectionsUrls(resource, travelMode, Platform.OS),
    displayText:
      formatAddress(resource, '\n') || `${resource.lat}, ${resource.lon}`,
  });
}
