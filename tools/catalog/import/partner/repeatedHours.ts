import { groupBy, mapValues, uniq } from 'es-toolkit';

import { readSchedule } from '../../hours/readSchedule';
import { createSiteKey } from '../siteKey';
import type { PartnerRow } from './types';

function createRepeatKey({ cells }: PartnerRow): string {
  return createSiteKey({
    ...cells,
    name: `${cells.name} ${cells.city}`,
    zip: '',
  });
}

function joinHours(rows: PartnerRow[]): string {
  const texts = uniq(rows.map(({ cells }) => cells.hours ?? ''));
  // Parentheses keep the words of an unclear text from being read with the next one.
  return texts
    .map((text) =>
      texts.length === 1 || text.includes('(') || readSchedule(text)
        ? text
        : `(${text})`,
    )
    .join('; ');
}

/** A list may have a row for each day of a site. Only one is kept, so each gets the hours of all. */
export function uniteRepeatedHours(rows: PartnerRow[]): PartnerRow[] {
  const rowsWithHours = rows.filter(
    ({ cells, skipReason }) => cells.hours && !skipReason,
  );
  const hoursByKey = mapValues(
    groupBy(rowsWithHours, createRepeatKey),
    joinHours,
  );
  return rows.map((row) => ({
    ...row,
    cells: { ...row.cells, hours: hoursByKey[createRepeatKey(row)] },
  }));
}
