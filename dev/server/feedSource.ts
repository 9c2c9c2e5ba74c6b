import { readFile } from 'node:fs/promises';
import { z } from 'zod';

import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import type { Feed } from '@/lib/catalog/types';

import type { FeedVersion } from '../endpoints';

export const REMOVED_RESOURCE_ID = 'il-chicago-alivio';

const envelopeSchema = z.object({
  version: z.int(),
  resources: z.array(z.unknown()),
});

/** Version 5 is the bundled catalog. Version 6 is its successor, without REMOVED_RESOURCE_ID. */
export function createStandInFeed(version: FeedVersion): Feed {
  const bundledFeed = loadBundledFeed();
  if (version === 5) {
    return bundledFeed;
  }

  return {
    ...bundledFeed,
    version: bundledFeed.version + 1,
    resources: bundledFeed.resources.filter(
      (resource) => resource.id !== REMOVED_RESOURCE_ID,
    ),
  };
}

/** Rejects if `filePath` is unreadable or holds no feed. Validating the records is left to the app. */
export async function readFeedFileVersion(filePath: string): Promise<number> {
  const feedJson = new TextDecoder().decode(await readFile(filePath));
  const envelope = envelopeSchema.safeParse(JSON.parse(feedJson));
  if (!envelope.success) {
    throw new Error('expected an integer "version" and a "resources" array');
  }
  return envelope.data.version;
}
