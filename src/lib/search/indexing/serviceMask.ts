import { CATEGORY_IDS, type CategoryId } from '@/lib/catalog/categories';
import {
  CATEGORY_ID_BY_SERVICE_TYPE,
  filterServiceTypesByCategory,
  SERVICE_TYPE_IDS,
  type ServiceTypeId,
} from '@/lib/catalog/serviceTypes';
import type { Resource } from '@/lib/catalog/types';

/** Bitwise operators work on 32-bit signed integers. */
const BITS_PER_FIELD = 30;

const BIT_INDEX_BY_ID = new Map(
  [...CATEGORY_IDS, ...SERVICE_TYPE_IDS].map((id, index) => [id, index]),
);

/** A set of up to 60 categories and service types, one bit each. */
export interface ServiceMask {
  lowBits: number;
  highBits: number;
}

function addIds(
  mask: ServiceMask,
  ids: readonly (CategoryId | ServiceTypeId)[],
): void {
  for (const id of ids) {
    const bitIndex = BIT_INDEX_BY_ID.get(id) ?? 0;
    if (bitIndex < BITS_PER_FIELD) {
      mask.lowBits |= 1 << bitIndex;
    } else {
      mask.highBits |= 1 << (bitIndex - BITS_PER_FIELD);
    }
  }
}

export function createServiceMask(
  categoryIds: readonly CategoryId[],
  serviceTypeIds: readonly ServiceTypeId[],
): ServiceMask {
  const mask = { lowBits: 0, highBits: 0 };
  addIds(mask, categoryIds);
  addIds(mask, serviceTypeIds);
  return mask;
}

/** Shared by the resources with one service type and its category, which are most of a large catalog. */
const SINGLE_SERVICES = new Map(
  SERVICE_TYPE_IDS.map((id) => {
    const categoryId = CATEGORY_ID_BY_SERVICE_TYPE[id];
    return [id, { categoryId, mask: createServiceMask([categoryId], [id]) }];
  }),
);

/** A resource that lists no service types may offer any of those in its categories. */
export function getResourceMask({
  categoryIds,
  serviceTypeIds,
}: Resource): ServiceMask {
  const onlyTypeId =
    serviceTypeIds?.length === 1 ? serviceTypeIds[0] : undefined;
  const service = onlyTypeId && SINGLE_SERVICES.get(onlyTypeId);
  if (categoryIds.length === 1 && service?.categoryId === categoryIds[0]) {
    return service.mask;
  }

  return createServiceMask(
    categoryIds,
    serviceTypeIds?.length
      ? serviceTypeIds
      : filterServiceTypesByCategory(SERVICE_TYPE_IDS, categoryIds),
  );
}

export function masksOverlap(first: ServiceMask, second: ServiceMask): boolean {
  return (
    ((first.lowBits & second.lowBits) | (first.highBits & second.highBits)) !==
    0
  );
}
