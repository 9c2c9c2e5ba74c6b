import type { CostType, Resource } from '@/lib/catalog/types';

import { createVocabulary } from '../text';

const COST_TYPES = createVocabulary<CostType>([
  ['free', ['free', 'no cost']],
  ['low_cost', ['low cost']],
  ['sliding_scale', ['sliding scale', 'sliding fee', 'sliding fee scale']],
]);

/** Any text but a cost type is a note: "Free for children" must not get the Free badge. */
export function parseCost(
  text: string,
): Pick<Resource, 'costType' | 'costNote'> {
  const costType = COST_TYPES.findValue(text);
  return costType ? { costType } : { costNote: { en: text } };
}
