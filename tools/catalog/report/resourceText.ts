import { getResourceScope } from '@/lib/catalog/resourceScope';
import { getServiceTypeText } from '@/lib/catalog/serviceTypes';
import type { Resource } from '@/lib/catalog/types';
import { formatCityState } from '@/lib/format/address';
import {
  formatPhone,
  formatServiceStates,
  getResourcePhone,
} from '@/lib/format/resourceFields';

/** Returns the town of a local resource, or the area that any other serves. */
export function formatArea(resource: Resource): string {
  switch (getResourceScope(resource)) {
    case 'nationwide':
      return 'Nationwide';
    case 'statewide':
      return formatServiceStates(resource);
    case 'local':
      return formatCityState(resource);
  }
}

export function formatServices({ serviceTypeIds = [] }: Resource): string {
  return serviceTypeIds
    .map((id) => getServiceTypeText(id, 'en').label)
    .join(', ');
}

export function formatResourcePhone(resource: Resource): string {
  const phone = getResourcePhone(resource);
  return phone ? formatPhone(phone, 'en') : '';
}
