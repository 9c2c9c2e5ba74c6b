import {
  createTownKey,
  encodeTownRow,
  getShardName,
  TOWN_PREFIX_LENGTH,
  type TownShard,
} from '@/lib/geo/townTableFormat';
import type { Town } from '@/lib/geo/types';

import { loadAliasesByTown } from './townAliases';

/** Rows keep the order of `towns`. */
function createShards(towns: Town[]): Record<string, TownShard> {
  const aliasesByTown = loadAliasesByTown(towns);
  const shards: Record<string, TownShard> = {};
  for (const town of towns) {
    const names = [town.name, ...(aliasesByTown.get(town) ?? [])];
    for (const key of new Set(names.map(createTownKey))) {
      const prefix = key.slice(0, TOWN_PREFIX_LENGTH);
      const shard = (shards[getShardName(key)] ??= {});
      shard[prefix] = (shard[prefix] ?? '') + encodeTownRow(key, town);
    }
  }
  return shards;
}

/** Returns the text of each file by name: a JSON file for each shard, and the module that loads them. */
export function generateTownTable(towns: Town[]): Map<string, string> {
  const textByFileName = new Map<string, string>();
  const loaderLines: string[] = [];
  for (const [name, shard] of Object.entries(createShards(towns))) {
    const prefixes = Object.keys(shard).sort();
    textByFileName.set(
      `${name}.json`,
      `${JSON.stringify(shard, prefixes, 1)}\n`,
    );
    loaderLines.push(`  ${name}: () => require('./${name}.json'),\n`);
  }
  return textByFileName.set(
    'index.ts',
    `export default {\n${loaderLines.sort().join('')}};\n`,
  );
}
