import type { z } from 'zod';

/** Returns the `records` that pass `schema` and whose id is not in `acceptedIds`, and adds their ids to it. */
export function acceptRecords<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  records: readonly unknown[],
  acceptedIds = new Set<string>(),
): Item[] {
  const items: Item[] = [];
  for (const record of records) {
    const { data: item } = schema.safeParse(record);
    if (item !== undefined && !acceptedIds.has(item.id)) {
      acceptedIds.add(item.id);
      items.push(item);
    }
  }
  return items;
}
