import {
  createTownKey,
  encodeTownRow,
  TOWN_PREFIX_LENGTH,
  type TownTable,
} from '@/lib/geo/townTableFormat';
import type { Town } from '@/lib/geo/types';

import { loadAliasesByTown } from './townAliases';

/** Returns the table's JSON text, with one bucket a line. Rows keep the order of `towns`. */
export function generateTownTable(towns: Town[]): string {
  const aliasesByTown = loadAliasesByTown(towns);
  const table: TownTable = {};
  for (const town of towns) {
    const names = [town.name, ...(aliasesByTown.get(town) ?? [])];
    for (const key of new Set(names.map(createTownKey))) {
      const prefix = key.slice(0, TOWN_PREFIX_LENGTH);
      table[prefix] = (table[prefix] ?? '') + encodeTownRow(key, town);
    }
  }
  return `${JSON.stringify(table, Object.keys(table).sort(), 1)}\n`;
}
