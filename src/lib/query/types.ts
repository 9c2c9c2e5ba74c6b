import type { CategoryId } from '@/lib/catalog/categories';
import type { ServiceTypeId } from '@/lib/catalog/serviceTypes';
import type { Resource } from '@/lib/catalog/types';
import type { Origin } from '@/lib/geo/types';
import type { Language } from '@/lib/i18n/languages';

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

export interface ResourceFilter {
  /** Combined with OR. An empty list selects every category. */
  categoryIds: readonly CategoryId[];
  /** Each service type narrows only its own category. */
  serviceTypeIds: readonly ServiceTypeId[];
  /** Keeps the resources whose `languagesSpoken` lists this code. */
  spokenLanguageCode: string | null;
}
