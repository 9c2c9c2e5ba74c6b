import { createFeed } from './resource';
import { openFeedRepository } from '../../tools/database/feedRepository';

/** Resolves with a CatalogRepository over a real database that holds `resources`. */
export function createTestRepository(resources, feedOverrides = {}) {
  const feed = createFeed({ resources, ...feedOverrides });
  return openFeedRepository(feed);
}
