import type { CostType, Resource } from '@/lib/catalog/types';

import { createVocabulary } from '../text';

const COST_TYPES = createVocabulary<CostType>([
  ['free', ['free', 'no cost']],
  ['low_cost', ['low cost']],
  ['sliding_scale', ['sliding scale', 'sliding fee', 'sliding fee scale']],
]);

/** A workbook stores "$20" as the number 20. */
const AMOUNT_PATTERN = /^\d+(?:\.\d+)?$/;

/** "Free?" and "Free*" have a condition. */
const QUALIFIER_PATTERN = /[?*]/;

function formatDollars(amount: number): string {
  return `$${Number.isInteger(amount) ? amount : amount.toFixed(2)}`;
}

/** Any text but a cost type is a note: "Free for children" must not get the Free badge. */
export function parseCost(
  text: string,
): Pick<Resource, 'costType' | 'costNote'> {
  const costType = COST_TYPES.findValue(text);
  if (costType && !QUALIFIER_PATTERN.test(text)) {
    return { costType };
  }
  const note = AMOUNT_PATTERN.test(text) ? formatDollars(Number(text)) : text;
  return { costNote: { en: note } };
}
