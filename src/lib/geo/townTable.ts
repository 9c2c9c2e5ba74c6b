import { findRows, ROW_START } from '@/lib/collections/packedRows';
import shardLoaders from '@assets/data/towns';

import {
  decodeTownRow,
  FIELD_SEPARATOR,
  getShardName,
  TOWN_PREFIX_LENGTH,
  type TownTable,
} from './townTableFormat';
import type { Town } from './types';

const TOWN_TABLE: TownTable = shardLoaders;

/** Returns the towns whose row starts with `key`, followed by `terminator`. */
function findTownRows(key: string, terminator: string): Town[] {
  const shard = TOWN_TABLE[getShardName(key)]?.();
  const bucket = shard?.[key.slice(0, TOWN_PREFIX_LENGTH)];
  const rowPrefix = ROW_START + key.slice(TOWN_PREFIX_LENGTH) + terminator;
  return findRows(rowPrefix, bucket).map(decodeTownRow);
}

/** Returns the towns and states that have the name key `key`, largest first. */
export function findTownsByKey(key: string): Town[] {
  return findTownRows(key, FIELD_SEPARATOR);
}

/**
 * Returns a town or state for each name key that starts with `keyPrefix`,
 * largest first. A prefix shorter than TOWN_PREFIX_LENGTH must be a whole key.
 */
export function findTownsByKeyPrefix(keyPrefix: string): Town[] {
  return findTownRows(keyPrefix, '');
}

/** Returns a town or state for each name key. Decodes the whole table, which is too slow for the app. */
export function listBundledTowns(): Town[] {
  return Object.values(TOWN_TABLE)
    .flatMap((loadShard) => Object.keys(loadShard?.() ?? {}))
    .flatMap(findTownsByKeyPrefix);
}
