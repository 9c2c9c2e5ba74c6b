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
  /** Replaces the radius with a whole state. */
  stateCode?: string | null;
}

export interface QueryContext extends QueryArea {
  language: Language;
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
}

export const NO_FILTER: ResourceFilter = {
  categoryIds: [],
  serviceTypeIds: [],
  spokenLanguageCode: null,
};

/** A record has the word if it has `text`, one of `stems` or, if `isPrefix`, a word that begins with `text`. */
export interface TextWord {
  text: string;
  stems?: string[];
  isPrefix?: boolean;
}

/** Met by a resource that lists any of these ids. A line that lists topics is made for those alone. */
export interface Need {
  serviceTypeIds: readonly ServiceTypeId[];
  topicIds: readonly string[];
  categoryIds?: readonly CategoryId[];
  /** Adds the resources of the service types' categories that have these words, or no service type. */
  words?: TextWord[];
}

/** A resource must meet each field that is present. All text is folded. */
export interface SearchCriteria {
  need?: Need;
  /** Words of the name, description or city. */
  words?: TextWord[];
  nameWords?: TextWord[];
  wholeName?: string;
  namePart?: string;
  acronym?: string;
}

/** The resources known to meet these come first. None is excluded, as most records do not say. */
interface Preferences {
  serviceTypeId?: ServiceTypeId;
  spokenLanguageCode?: string | null;
  isFree?: boolean;
}

/** The resources of `scope` that serve the area of `context` and pass `filter`. */
export interface ResourceQuery {
  /** `anywhere` is every scope, at any distance. */
  scope: ResourceScope | 'anywhere';
  context: QueryContext;
  filter?: ResourceFilter;
  criteria?: SearchCriteria;
  preferences?: Preferences;
  /** Narrows local resources to a part of the map. */
  region?: MapRegion;
  /** The schedules that pass `filter.isOpenToday`. `resolveOpenSchedules` sets it. */
  openSchedules?: readonly string[];
}

export type PageQuery = ResourceQuery & { limit: number };
