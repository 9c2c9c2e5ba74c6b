import type { Resource } from '@/lib/catalog/types';

import type { ParsedRow } from '../rows/parseRow';
import { createBuildingKey, getBuildingWords } from '../rows/streetWords';
import { createLookupKey } from '../text';
import {
  createOffice,
  isSameOffice,
  isSameOfficeInArea,
  type Office,
} from './sameOffice';

/** Far more than share a house number in any city. It keeps the time linear if one address is filled down a column. */
const MAX_ROWS_PER_ADDRESS = 50;

interface IndexEntry {
  row: ParsedRow;
  /** Created at the first comparison, which most rows never have. */
  office?: Office;
}

/** Finds the row for the same office, however each list spells it. */
interface SiteIndex {
  addRow(row: ParsedRow): void;
  findSameOffice(row: ParsedRow): ParsedRow | undefined;
}

/** Returns a key by ZIP code and one by city, because lists disagree on either. */
function createAreaKeys({ zip, city, state }: Resource): string[] {
  return [zip, city && createLookupKey(city)]
    .filter(Boolean)
    .map((area) => `${area}|${state}|`);
}

/** Returns the house number, or the whole building key if there is none, because lists misspell streets. */
function createHouseKey({ street = '' }: Resource): string {
  const [houseNumber] = /^\d+/.exec(getBuildingWords(street)[0] ?? '') ?? [];
  return houseNumber ?? createBuildingKey(street);
}

export function createSiteIndex(): SiteIndex {
  // A key is an area key, followed by a house key if the row has a street.
  const entriesByKey = new Map<string, IndexEntry[]>();

  function addRow(row: ParsedRow): void {
    const entry = { row };
    const houseKey = createHouseKey(row.resource);
    for (const areaKey of createAreaKeys(row.resource)) {
      const entries = entriesByKey.get(areaKey + houseKey) ?? [];
      if (entries.length < MAX_ROWS_PER_ADDRESS) {
        entriesByKey.set(areaKey + houseKey, [...entries, entry]);
      }
    }
  }

  function findRow(
    resource: Resource,
    keys: string[],
    isMatch: (left: Office, right: Office) => boolean,
  ): ParsedRow | undefined {
    let office: Office | undefined;
    return keys
      .flatMap((key) => entriesByKey.get(key) ?? [])
      .find((entry) => {
        office ??= createOffice(resource);
        entry.office ??= createOffice(entry.row.resource);
        return isMatch(entry.office, office);
      })?.row;
  }

  function findSameOffice({ resource }: ParsedRow): ParsedRow | undefined {
    const areaKeys = createAreaKeys(resource);
    const houseKey = createHouseKey(resource);
    const houseKeys = areaKeys.map((areaKey) => areaKey + houseKey);
    return (
      findRow(resource, houseKeys, isSameOffice) ??
      // An editor may leave a street out on purpose, and a later list must not supply it.
      findRow(resource, areaKeys, isSameOfficeInArea)
    );
  }

  return { addRow, findSameOffice };
}
