import { ROW_START } from '@/lib/collections/packedRows';
import { foldText } from '@/lib/search/text/foldText';

import type { Town } from './types';

/**
 * Maps the first TOWN_PREFIX_LENGTH characters of a name key to the rows of
 * the names that start with them, largest town first. A bucket stays one
 * string, so that a lookup builds no index and decodes only the rows it finds.
 *
 * A row is `;keySuffix|name|state|zip|population|lat|lon`, followed by `|state`
 * for a whole state. A town has one row for its name and one for each alias.
 */
export type TownShard = Partial<Record<string, string>>;

/** Maps a shard's name to its loader. Loading all shards at once would delay the first search. */
export type TownTable = Partial<Record<string, () => TownShard>>;

export const TOWN_PREFIX_LENGTH = 3;
export const FIELD_SEPARATOR = '|';

/** About 100 meters. */
const COORDINATE_DECIMAL_COUNT = 3;

const WORD_BY_ABBREVIATION = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

/** Returns `name` folded, with abbreviations expanded and without spaces: "St. Paul" gives "saintpaul". */
export function createTownKey(name: string): string {
  return foldText(name)
    .split(' ')
    .map((word) => WORD_BY_ABBREVIATION.get(word) ?? word)
    .join('');
}

/** Returns the first letter of `key` if it is Latin, or else 'other'. */
export function getShardName(key: string): string {
  const letter = key.charAt(0);
  return letter >= 'a' && letter <= 'z' ? letter : 'other';
}

export function encodeTownRow(key: string, town: Town): string {
  const fields = [
    key.slice(TOWN_PREFIX_LENGTH),
    town.name,
    town.state,
    town.zip,
    town.population,
    town.lat.toFixed(COORDINATE_DECIMAL_COUNT),
    town.lon.toFixed(COORDINATE_DECIMAL_COUNT),
    ...(town.kind === 'state' ? [town.kind] : []),
  ];
  return ROW_START + fields.join(FIELD_SEPARATOR);
}

export function decodeTownRow(row: string): Town {
  const [, name = '', state = '', zip = '', population, lat, lon, kind] =
    row.split(FIELD_SEPARATOR);
  return {
    kind: kind === 'state' ? 'state' : 'town',
    name,
    state,
    zip,
    population: Number(population),
    lat: Number(lat),
    lon: Number(lon),
  };
}
