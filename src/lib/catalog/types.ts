import type { Guide } from '@/lib/guides/types';
import type { LocalizedText } from '@/lib/i18n/localizedText';

import type { Category, CategoryId } from './categories';
import type { ServiceTypeId } from './serviceTypes';

export const COST_TYPES = ['free', 'low_cost', 'sliding_scale'] as const;

export type CostType = (typeof COST_TYPES)[number];

/** A validated feed record. An unknown value is absent, never null or an empty string. */
export interface Resource {
  id: string;
  /** The ids of the records that the feed builder merged into this one. */
  aliasIds?: string[];
  name: LocalizedText;
  description?: LocalizedText;
  /** The main category comes first. */
  categoryIds: [CategoryId, ...CategoryId[]];
  /** The main service type comes first. */
  serviceTypeIds?: ServiceTypeId[];
  /** The search topics that a hotline or website is made for. */
  topicIds?: string[];
  /** `lat` and `lon` are absent only in nationwide and statewide resources. */
  lat?: number;
  lon?: number;
  /** True if `lat` and `lon` are a ZIP centroid. */
  isLocationApproximate?: boolean;
  street?: string;
  city?: string;
  state?: string;
  zip?: string;
  /** Text that `parsePhone` accepts. */
  phone?: string;
  /** Text that `parseTextNumber` accepts. */
  textNumber?: string;
  /** The first word of an SMS to `textNumber`. */
  textKeyword?: string;
  /** An http or https URL. */
  website?: string;
  hours?: LocalizedText;
  /** Opening hours in the notation that `parseSchedule` accepts. */
  schedule?: string;
  /** The IANA time zone of `schedule`. */
  timeZone?: string;
  /** ISO 639 codes. An empty list means unknown. */
  languagesSpoken: string[];
  costType?: CostType;
  costNote?: LocalizedText;
  nationwide: boolean;
  /** The states that a resource with no public address serves. */
  serviceStates?: string[];
  sourceName?: string;
  /** An ISO 8601 timestamp. */
  updatedAt?: string;
}

/** The validated form of the feed document. */
export interface Feed {
  version: number;
  publishedAt: string;
  categories: Category[];
  resources: Resource[];
  /** If absent or empty, the guides that ship in the app apply. */
  guides?: Guide[];
}

export interface CatalogMeta {
  version: number;
  publishedAt: string;
  /** Null for the bundled catalog. */
  downloadedAt: string | null;
  resourceCount: number;
}

/** What a catalog database says about itself. */
export interface CatalogSummary {
  schemaId: string;
  meta: CatalogMeta;
  categories: Category[];
  /** Identifies the bundled feed of the app that ran the import. */
  bundledFeedChecksum?: string;
}
