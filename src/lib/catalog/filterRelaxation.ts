import { NO_FILTER, type ResourceFilter } from './queryTypes';

/** Resolves with the number of local resources in the radius that pass `filter`. */
type CountResources = (filter: ResourceFilter) => Promise<number>;

/** The local resources that may pass the filter, but whose `field` is unknown. */
interface UnknownResources {
  field: 'hours' | 'cost' | 'hoursOrCost';
  resourceCount: number;
}

/** Why a filter has no results, and a looser filter that has some. */
interface Relaxation {
  cause:
    | 'unknown'
    | 'closed'
    | 'language'
    | 'serviceType'
    | 'combination'
    | 'category';
  filter: ResourceFilter;
}

export interface FilterAdvice {
  unknownResources: UnknownResources | null;
  /** Null unless the filter has no results and a looser one has some in the radius. */
  relaxation: Relaxation | null;
}

function getUnknownField({
  isOpenToday,
  isLowCost,
}: ResourceFilter): UnknownResources['field'] | null {
  if (isOpenToday) {
    return isLowCost ? 'hoursOrCost' : 'hours';
  }
  return isLowCost ? 'cost' : null;
}

/** Counts the resources that `includesUnknown` shows or hides. */
async function countUnknownResources(
  filter: ResourceFilter,
  resultCount: number,
  countResources: CountResources,
): Promise<UnknownResources | null> {
  const field = getUnknownField(filter);
  if (field === null) {
    return null;
  }

  const toggledCount = await countResources({
    ...filter,
    includesUnknown: !filter.includesUnknown,
  });
  const resourceCount = Math.abs(toggledCount - resultCount);
  return resourceCount === 0 ? null : { field, resourceCount };
}

/** Lists the relaxations that apply to `filter`, the smallest change first. */
function listRelaxations(filter: ResourceFilter): Relaxation[] {
  const { categoryIds, serviceTypeIds, spokenLanguageCode } = filter;
  const relaxations: Relaxation[] = [];
  function addRelaxation(
    cause: Relaxation['cause'],
    change: Partial<ResourceFilter>,
  ): void {
    relaxations.push({ cause, filter: { ...filter, ...change } });
  }

  // This also covers `isLowCost`, which hides only resources of unknown cost.
  if (getUnknownField(filter) !== null && !filter.includesUnknown) {
    addRelaxation('unknown', { includesUnknown: true });
  }
  if (filter.isOpenToday) {
    addRelaxation('closed', { isOpenToday: false });
  }
  if (spokenLanguageCode !== null) {
    addRelaxation('language', { spokenLanguageCode: null });
  }
  if (serviceTypeIds.length > 0) {
    addRelaxation('serviceType', { serviceTypeIds: [] });
  }
  if (relaxations.length > 1) {
    relaxations.push({
      cause: 'combination',
      filter: { ...NO_FILTER, categoryIds },
    });
  }
  if (categoryIds.length > 0) {
    relaxations.push({ cause: 'category', filter: NO_FILTER });
  }
  return relaxations;
}

/** Resolves with null if the radius holds no resource under any filter. */
async function findRelaxation(
  filter: ResourceFilter,
  countResources: CountResources,
): Promise<Relaxation | null> {
  for (const relaxation of listRelaxations(filter)) {
    if ((await countResources(relaxation.filter)) > 0) {
      return relaxation;
    }
  }
  return null;
}

/** `resultCount` is the count of `filter` itself. */
export async function findFilterAdvice(
  filter: ResourceFilter,
  resultCount: number,
  countResources: CountResources,
): Promise<FilterAdvice> {
  return {
    unknownResources: await countUnknownResources(
      filter,
      resultCount,
      countResources,
    ),
    relaxation:
      resultCount === 0 ? await findRelaxation(filter, countResources) : null,
  };
}
