import { z } from 'zod';

import { CATEGORY_IDS } from '@/lib/catalog/categories';
import { createTownKey } from '@/lib/geo/townTableFormat';
import {
  listSearchResults,
  type SearchResult,
} from '@/lib/search/searchCatalog';

const query = z.string();

export const querySetSchema = z.array(
  z.discriminatedUnion('kind', [
    z.object({ query, kind: z.enum(['emergency', 'harmless']) }),
    // "City, ST", a state code or a ZIP code.
    z.object({ query, kind: z.literal('location'), expected: z.string() }),
    // Null accepts no guide.
    z.object({
      query,
      kind: z.literal('guide'),
      expected: z.array(z.string().nullable()),
    }),
    z.object({
      query,
      kind: z.literal('need'),
      expected: z.array(z.enum(CATEGORY_IDS)),
    }),
  ]),
);

export type LabelledQuery = z.infer<typeof querySetSchema>[number];

export const QUERY_KINDS = [
  'emergency',
  'harmless',
  'location',
  'guide',
  'need',
] as const;

const SCORED_RESULT_COUNT = 5;

export function isAnsweredCorrectly(
  labelledQuery: LabelledQuery,
  result: SearchResult,
): boolean {
  const { plan, location } = result;
  switch (labelledQuery.kind) {
    case 'emergency':
      return plan.isDanger;
    case 'harmless':
      return !plan.isDanger;
    case 'location':
      return (
        location !== null &&
        createTownKey(
          location.zip ?? `${location.city ?? ''} ${location.state}`,
        ) === createTownKey(labelledQuery.expected)
      );
    case 'guide':
      return labelledQuery.expected.includes(plan.guideId);
    case 'need': {
      const items = listSearchResults(result).slice(0, SCORED_RESULT_COUNT);
      const relevantItems = items.filter(({ resource }) =>
        resource.categoryIds.some((id) => labelledQuery.expected.includes(id)),
      );
      return relevantItems.length > items.length / 2;
    }
  }
}
