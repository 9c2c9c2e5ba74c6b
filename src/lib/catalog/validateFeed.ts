import { z } from 'zod';

import type { Steps } from '@/lib/async/steps';

import { parseCategories } from './feedCategories';
import { MAX_RESOURCE_COUNT } from './feedLimits';
import { timestampSchema } from './fieldSchemas';
import { resourceSchema } from './resourceSchema';
import type { Feed, Resource } from './types';

/** Unlike `z.array`, takes constant time. */
const uncheckedArraySchema = z.custom<unknown[]>(
  Array.isArray,
  'Expected an array',
);

const envelopeSchema = z.object({
  version: z.int().nonnegative(),
  publishedAt: timestampSchema,
  categories: uncheckedArraySchema.default([]).catch([]),
  resources: uncheckedArraySchema,
});

/** Checks the top level of `document` and none of its records. Throws if it is malformed. */
export function parseFeedEnvelope(
  document: unknown,
): z.output<typeof envelopeSchema> {
  const result = envelopeSchema.safeParse(document);
  if (!result.success) {
    throw new Error(`Feed is malformed:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/**
 * Validates `document`, one record a step. `droppedCount` counts invalid records
 * and repeated ids. Throws if the feed is malformed, empty, mostly invalid or
 * over MAX_RESOURCE_COUNT.
 */
export function* validateFeed(
  document: unknown,
): Steps<{ feed: Feed; droppedCount: number }> {
  const envelope = parseFeedEnvelope(document);
  const recordCount = envelope.resources.length;
  if (recordCount === 0) {
    throw new Error('Feed has no resources');
  }
  if (recordCount > MAX_RESOURCE_COUNT) {
    throw new Error(
      `Feed record count ${recordCount} exceeds MAX_RESOURCE_COUNT (${MAX_RESOURCE_COUNT})`,
    );
  }

  const resources: Resource[] = [];
  const resourceIds = new Set<string>();
  let invalidCount = 0;
  for (const record of envelope.resources) {
    const { data: resource } = resourceSchema.safeParse(record);
    if (resource === undefined) {
      invalidCount += 1;
    } else if (!resourceIds.has(resource.id)) {
      resourceIds.add(resource.id);
      resources.push(resource);
    }
    yield;
  }

  if (invalidCount > recordCount / 2) {
    throw new Error(
      `Feed is mostly invalid: ${invalidCount} of ${recordCount} records were dropped`,
    );
  }

  const droppedCount = recordCount - resources.length;
  const categories = parseCategories(envelope.categories);
  return { feed: { ...envelope, categories, resources }, droppedCount };
}
