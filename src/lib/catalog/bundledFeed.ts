import type { Feed } from './types';

/** Returns the feed that ships in the app. A test validates it, so launch does not. */
export function loadBundledFeed(): Feed {
  // An import would evaluate the catalog before the first screen renders.
  return require('@assets/data/catalog.json');
}

/** Returns the bundled feed's `topicIds` by resource id, which spares an update from loading that feed. */
export function loadBundledTopicIds(): Map<string, string[]> {
  return new Map(require('@assets/data/topicIds.json'));
}
