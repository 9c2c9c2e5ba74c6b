import { indexCategories } from '@/lib/catalog/categories';
import type { Feed } from '@/lib/catalog/types';
import { DEFAULT_RADIUS_MILES } from '@/lib/geo/radius';
import type { Origin } from '@/lib/geo/types';
import { bundledZipLookup } from '@/lib/geo/zipTable';
import type { Language } from '@/lib/i18n/languages';
import { searchCatalog, type SearchResult } from '@/lib/search/searchCatalog';

import { openFeedRepository } from '../database/feedRepository';

export type Search = (
  query: string,
  language: Language,
) => Promise<SearchResult>;

/** Resolves with the app's search over `feed`, for a user at `origin`. */
export async function createSearch(
  feed: Feed,
  origin: Origin | null,
): Promise<Search> {
  const repository = await openFeedRepository(feed);
  const context = {
    origin,
    radiusMiles: DEFAULT_RADIUS_MILES,
    categories: indexCategories(feed.categories),
    zipLookup: bundledZipLookup,
  };
  return (query, language) =>
    searchCatalog(repository, query, { ...context, language });
}
