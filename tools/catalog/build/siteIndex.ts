import type { Resource } from '@/lib/catalog/types';

import type { ParsedRow } from '../rows/parseRow';
import { createBuildingKey } from '../rows/streetWords';
import { createLookupKey } from '../text';
import {
  createOffice,
  isSameOffice,
  isSameOrganization,
  type Office,
} from './sameOffice';

/** Far more than any real building has. It keeps the time linear if one address is filled down a column. */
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

export function createSiteIndex(): SiteIndex {
  // A key is an area key, followed by the building's key if the row has a street.
  const entriesByKey = new Map<string, IndexEntry[]>();

  function addRow(row: ParsedRow): void {
    const entry = { row };
    const buildingKey = createBuildingKey(row.resource.street ?? '');
    for (const areaKey of createAreaKeys(row.resource)) {
      const entries = entriesByKey.get(areaKey + buildingKey) ?? [];
      if (entries.length < MAX_ROWS_PER_ADDRESS) {
        entriesByKey.set(areaKey + buildingKey, [...entries, entry]);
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
    const buildingKey = createBuildingKey(resource.street ?? '');
    const buildingKeys = areaKeys.map((areaKey) => areaKey + buildingKey);
    return (
      findRow(resource, buildingKeys, isSameOffice) ??
      // An editor may leave a street out on purpose, and a later list must not supply it.
      findRow(resource, areaKeys, isSameOrganization)
    );
  }

  return { addRow, findSameOffice };
}
