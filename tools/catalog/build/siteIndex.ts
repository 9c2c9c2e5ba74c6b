import type { Resource } from '@/lib/catalog/types';

import type { ParsedRow } from '../rows/parseRow';
import {
  getBuildingWords,
  isStreetQualifier,
  splitAddressWords,
} from '../rows/streetWords';
import { createLookupKey } from '../text';

/** Words that one list has in an organization's name and another leaves out. */
const OPTIONAL_NAME_WORDS = new Set([
  'and',
  'at',
  'corp',
  'inc',
  'incorporated',
  'llc',
  'of',
  'the',
]);

/** Finds rows for the same organization at the same address, however each list spells them. */
export interface SiteIndex {
  addRow(row: ParsedRow): void;
  findSameSite(row: ParsedRow): ParsedRow | undefined;
}

/** Returns a key by ZIP code and one by city, because lists disagree on either. */
function createAddressKeys({ address }: ParsedRow): string[] {
  const { street, city, state, zipRecord } = address;
  if (street === undefined) {
    return [];
  }
  const building = getBuildingWords(street)
    .filter((word) => !isStreetQualifier(word))
    .join('');
  return [zipRecord?.zip, city && createLookupKey(city)]
    .filter(Boolean)
    .map((area) => `${building}|${area}|${state}`);
}

function isEitherSubset(left: string[], right: string[]): boolean {
  const [shorter, longer] =
    left.length < right.length ? [left, right] : [right, left];
  return shorter.length > 0 && shorter.every((word) => longer.includes(word));
}

/** "12 Oak" is "12 N Oak St", but "12 S Oak St" is not. */
function isSameBuilding(left: ParsedRow, right: ParsedRow): boolean {
  return isEitherSubset(
    getBuildingWords(left.address.street ?? ''),
    getBuildingWords(right.address.street ?? ''),
  );
}

function getNameWords({ name }: Resource): string[] {
  return splitAddressWords(name.en).filter(
    (word) => !OPTIONAL_NAME_WORDS.has(word),
  );
}

function getWebsiteHost({ website }: Resource): string | undefined {
  return website?.split('/')[2]?.replace(/^www\./, '');
}

function hasSameContact(left: Resource, right: Resource): boolean {
  return (
    (left.phone !== undefined && left.phone === right.phone) ||
    (left.website !== undefined &&
      getWebsiteHost(left) === getWebsiteHost(right))
  );
}

/** A shared contact alone proves little: an English class may list its host library's phone. */
function isSameOrganization(left: Resource, right: Resource): boolean {
  return (
    isEitherSubset(getNameWords(left), getNameWords(right)) ||
    (hasSameContact(left, right) &&
      left.categoryIds.some((id) => right.categoryIds.includes(id)))
  );
}

function isSameSite(indexedRow: ParsedRow, row: ParsedRow): boolean {
  return (
    isSameBuilding(indexedRow, row) &&
    (isSameOrganization(indexedRow.resource, row.resource) ||
      // A shared contact is enough to lead a reader from a confidential row to its address.
      (indexedRow.isConfidential === true &&
        hasSameContact(indexedRow.resource, row.resource)))
  );
}

export function createSiteIndex(): SiteIndex {
  const rowsByAddressKey = new Map<string, ParsedRow[]>();
  return {
    addRow(row) {
      for (const key of createAddressKeys(row)) {
        const rows = rowsByAddressKey.get(key) ?? [];
        rows.push(row);
        rowsByAddressKey.set(key, rows);
      }
    },
    findSameSite: (row) =>
      createAddressKeys(row)
        .flatMap((key) => rowsByAddressKey.get(key) ?? [])
        .find((indexedRow) => isSameSite(indexedRow, row)),
  };
}
