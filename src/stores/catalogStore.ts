import type { CategoriesById } from '@/lib/catalog/categories';
import type { CatalogMeta, Resource } from '@/lib/catalog/types';

export type SyncResult = 'updated' | 'already_current' | 'failed';

export interface SyncProgress {
  phase: 'downloading' | 'validating';
  /** From 0 to 1, or null if the total is unknown. */
  fraction: number | null;
}

export interface CatalogState {
  /** Null until the catalog has loaded. */
  meta: CatalogMeta | null;
  resources: readonly Resource[];
  categories: CategoriesById;
  /** Null unless an update is running. */
  syncProgress: SyncProgress | null;
  /** Fetches the feed regardless of the 24-hour limit. Concurrent calls share one request. */
  syncCatalog: () => Promise<SyncResult>;
}
