import {
  type CatalogRepository,
  createCatalogRepository,
} from '@/lib/catalog/database/catalogRepository';
import { createFeedSource } from '@/lib/catalog/database/feedSource';
import { importFeed } from '@/lib/catalog/database/importFeed';
import type { Feed } from '@/lib/catalog/types';

import { createNodeDatabase } from './nodeDatabase';

/** Imports the validated `feed` into a database in memory, as the app would after a download. */
export async function openFeedRepository(
  feed: Feed,
): Promise<CatalogRepository> {
  const database = createNodeDatabase();
  await importFeed(database, createFeedSource(feed), {
    downloadedAt: new Date().toISOString(),
  });
  return createCatalogRepository(database);
}
