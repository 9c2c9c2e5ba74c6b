import shardLoaders from '@assets/data/towns';

import {
  decodeTownRow,
  FIELD_SEPARATOR,
  getShardName,
  ROW_START,
  TOWN_PREFIX_LENGTH,
  type TownTable,
} from './townTableFormat';
import type { Town } from './types';

const TOWN_TABLE: TownTable = shardLoaders;

/** Returns the towns whose row starts with `key`, followed by `terminator`. */
function findRows(key: string, terminator: string): Town[] {
  const shard = TOWN_TABLE[getShardName(key)]?.();
  const bucket = shard?.[key.slice(0, TOWN_PREFIX_LENGTH)] ?? '';
  const rowPrefix = ROW_START + key.slice(TOWN_PREFIX_LENGTH) + terminator;

  const towns: Town[] = [];
  let startIndex = bucket.indexOf(rowPrefix);
  while (startIndex !== -1) {
    const nextRowIndex = bucket.indexOf(ROW_START, startIndex + 1);
    const endIndex = nextRowIndex === -1 ? bucket.length : nextRowIndex;
    towns.push(decodeTownRow(bucket.slice(startIndex, endIndex)));
    startIndex = bucket.indexOf(rowPrefix, endIndex);
  }
  return towns;
}

/** Returns the towns and states that have the name key `key`, largest first. */
export function findTownsByKey(key: string): Town[] {
  return findRows(key, FIELD_SEPARATOR);
}

/**
 * Returns a town or state for each name key that starts with `keyPrefix`,
 * largest first. A prefix shorter than TOWN_PREFIX_LENGTH must be a whole key.
 */
export function findTownsByKeyPrefix(keyPrefix: string): Town[] {
  return findRows(keyPrefix, '');
}

/** Returns a town or state for each name key. Decodes the whole table, which is too slow for the app. */
export function listBundledTowns(): Town[] {
  return Object.values(TOWN_TABLE)
    .flatMap((loadShard) => Object.keys(loadShard?.() ?? {}))
    .flatMap(findTownsByKeyPrefix);
}
