import type { MapRegion, Origin } from '@/lib/geo/types';
import type { Language } from '@/lib/i18n/languages';

import type { CategoryId } from './categories';
import type { ResourceScope } from './resourceScope';
import type { ServiceTypeId } from './serviceTypes';
import type { Resource } from './types';

export interface ListedResource {
  resource: Resource;
  /** Rounded to 0.1. Null with no origin, and for statewide and nationwide resources. */
  distanceMiles: number | null;
}

export interface QueryArea {
  origin: Origin | null;
  /** Ignored if `origin` is null. */
  radiusMiles: number;
}

export interface QueryContext extends QueryArea {
  language: Language;
}

/** Met by a resource that lists any of these ids. */
export interface Need {
  serviceTypeIds: readonly ServiceTypeId[];
  topicIds: readonly string[];
}

/** A resource must pass each field. */
export interface ResourceFilter {
  /** Combined with OR. An empty list selects every category. */
  categoryIds: readonly CategoryId[];
  /** Each narrows only its own category, and keeps the resources that list no service type. */
  serviceTypeIds: readonly ServiceTypeId[];
  /** Keeps the resources that list this code, followed by those that list no language. */
  spokenLanguageCode: string | null;
  /** Keeps the resources known to be open now or later today, by their own clock. */
  isOpenToday?: boolean;
  /** Keeps the resources known to be free, low cost or priced by income. */
  isLowCost?: boolean;
  /** Makes `isOpenToday` and `isLowCost` also keep the resources whose hours or cost are unknown. */
  includesUnknown?: boolean;
  need?: Need;
}

export const NO_FILTER: ResourceFilter = {
  categoryIds: [],
  serviceTypeIds: [],
  spokenLanguageCode: null,
};

/** The resources of one scope that serve the area of `context` and pass `filter`. */
export interface ResourceQuery {
  scope: ResourceScope;
  context: QueryContext;
  filter: ResourceFilter;
  /** Narrows local resources to a part of the map. */
  region?: MapRegion;
  /** The schedules that pass `filter.isOpenToday`. `resolveOpenSchedules` sets it. */
  openSchedules?: readonly string[];
}

export interface CategoryCount {
  localCount: number;
  /** Statewide and nationwide resources. */
  remoteCount: number;
}
