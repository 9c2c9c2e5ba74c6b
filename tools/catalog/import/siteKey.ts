import { createHash } from 'node:crypto';

import { getNameWords } from '../rows/nameWords';
import type { RowCells } from '../rows/rowReader';
import { createBuildingKey } from '../rows/streetWords';

/** 48 bits make a collision among 150,000 rows less likely than 1 in 20,000. */
const HASH_LENGTH = 12;

/**
 * Returns a key for a row whose publisher gives it none. It depends only on the
 * given cells, and not on their case, punctuation, suite or street suffix.
 * Users' saved items refer to these keys, so the result must never change.
 */
export function createSiteKey({
  name = '',
  street = '',
  zip = '',
  state = '',
}: Pick<RowCells, 'name' | 'street' | 'zip' | 'state'>): string {
  // Excel strips a ZIP code's leading zeros.
  const fiveDigitZip = zip.replace(/-.*/, '').padStart(5, '0');
  const parts = [
    getNameWords(name).join(''),
    createBuildingKey(street),
    fiveDigitZip,
    state,
  ];
  return createHash('sha256')
    .update(parts.join('|'))
    .digest('hex')
    .slice(0, HASH_LENGTH);
}
