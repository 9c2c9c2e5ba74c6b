import { groupBy, mapValues } from 'es-toolkit';
import { createHash } from 'node:crypto';

import type { RowCells } from '../../rows/rowReader';
import { createSiteKey } from '../siteKey';
import type { PartnerRow } from './types';

// Users' saved items refer to these ids, so the results of this module must never change.

const HASH_LENGTH = 12;

/** Excel strips leading zeros. */
function hashPartnerKey(key: string): string {
  return createHash('sha256')
    .update(key.replace(/^0+(?=\d+$)/, ''))
    .digest('hex')
    .slice(0, HASH_LENGTH);
}

/** Omits the ZIP code, which an edition may lack, and a secret street, which guessing could recover from a hash. */
function createRowKey({
  name,
  street,
  city = '',
  state,
  is_confidential: confidentiality,
}: RowCells): string {
  return createSiteKey({
    name: `${name} ${city}`,
    street: confidentiality === 'yes' ? '' : street,
    state,
  });
}

/** Gives each row an id from the partner's key if that names one site, or else from its name and address. */
export function assignIds(rows: PartnerRow[], idPrefix: string): PartnerRow[] {
  const keyedRows = rows.map((row) => ({
    row,
    partnerKey: row.cells.id ? hashPartnerKey(row.cells.id) : '',
    rowKey: createRowKey(row.cells),
  }));
  const siteCountByPartnerKey = mapValues(
    groupBy(keyedRows, ({ partnerKey }) => partnerKey),
    (group) => new Set(group.map(({ rowKey }) => rowKey)).size,
  );
  return keyedRows.map(({ row, partnerKey, rowKey }) => {
    const isUsable = partnerKey && siteCountByPartnerKey[partnerKey] === 1;
    const id = `${idPrefix}-${isUsable ? partnerKey : rowKey}`;
    return { ...row, cells: { ...row.cells, id } };
  });
}
