import { z } from 'zod';

import { parseCategories } from './feedCategories';
import { ignoreInvalid, timestampSchema } from './fieldSchemas';

/** Unlike `z.array`, takes constant time. */
const uncheckedArraySchema = z.custom<unknown[]>(
  Array.isArray,
  'Expected an array',
);

const envelopeSchema = z.object({
  version: z.int().nonnegative(),
  publishedAt: timestampSchema,
  categories: uncheckedArraySchema
    .default([])
    .catch([])
    .transform(parseCategories),
  resources: uncheckedArraySchema,
  guides: ignoreInvalid(uncheckedArraySchema),
});

/** Validates all of `document` but its records and guides. Throws if it is malformed. */
export function parseFeedEnvelope(
  document: unknown,
): z.output<typeof envelopeSchema> {
  const result = envelopeSchema.safeParse(document);
  if (!result.success) {
    throw new Error(`Feed is malformed:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
