import { NO_FILTER, type ResourceQuery } from './queryTypes';
import type { ServiceTypeId } from './serviceTypes';
import type { Resource } from './types';

/** A city has hundreds of offices of each of these types, and the nearest serves as well as any. */
export const ABUNDANT_SERVICE_TYPE_IDS: readonly ServiceTypeId[] = [
  'public_library',
  'school_enrollment',
  'early_childhood',
  'primary_care',
];

export const MAX_COUNT_PER_ABUNDANT_TYPE = 3;

/** Returns the main service type of `resource` if it offers only abundant ones. */
export function getAbundantServiceTypeId({
  serviceTypeIds = [],
}: Resource): ServiceTypeId | undefined {
  return serviceTypeIds.every((id) => ABUNDANT_SERVICE_TYPE_IDS.includes(id))
    ? serviceTypeIds[0]
    : undefined;
}

/** Returns true if `query` asks for everything nearby, and so gets only the nearest of each abundant type. */
export function limitsAbundantTypes({
  scope,
  context,
  filter = NO_FILTER,
  criteria,
}: ResourceQuery): boolean {
  return (
    scope === 'local' &&
    Boolean(context.origin ?? context.stateCode) &&
    criteria === undefined &&
    filter.categoryIds.length === 0
  );
}
