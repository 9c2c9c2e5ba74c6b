import { distance } from 'fastest-levenshtein';

import type { Resource } from '@/lib/catalog/types';

import { getNameWords } from '../rows/nameWords';
import {
  createBuildingKey,
  getStreetDirection,
  getSuiteNumber,
} from '../rows/streetWords';

/** The facts of a resource that identify its office, in a form that ignores spelling. */
export interface Office extends Pick<
  Resource,
  'categoryIds' | 'serviceTypeIds'
> {
  nameWords: string[];
  /** Empty if the resource publishes no street. */
  buildingKey: string;
  direction: string | undefined;
  suiteNumber: string | undefined;
  /** Without its extension. */
  phone: string | undefined;
  websiteHost: string | undefined;
}

const MIN_SHARED_NAME_WORD_COUNT = 2;

/** The share of a building key's characters that a misspelling may change. */
const MAX_MISSPELLING_RATIO = 0.2;

export function createOffice({
  name,
  street = '',
  phone,
  website,
  categoryIds,
  serviceTypeIds,
}: Resource): Office {
  return {
    nameWords: getNameWords(name.en),
    buildingKey: createBuildingKey(street),
    direction: getStreetDirection(street),
    suiteNumber: getSuiteNumber(street),
    phone: phone?.split(' ')[0],
    websiteHost: website?.split('/')[2]?.replace(/^www\./, ''),
    categoryIds,
    serviceTypeIds,
  };
}

function countShared(left: string[] = [], right: string[] = []): number {
  return new Set(left.filter((item) => right.includes(item))).size;
}

function isEitherSubset(left: string[], right: string[]): boolean {
  const [shorter, longer] =
    left.length < right.length ? [left, right] : [right, left];
  return shorter.length > 0 && shorter.every((word) => longer.includes(word));
}

function areKnownEqual(left?: string, right?: string): boolean {
  return left !== undefined && left === right;
}

function areKnownDifferent(left?: string, right?: string): boolean {
  return left !== undefined && right !== undefined && left !== right;
}

/**
 * Returns true if two of name, contact and service agree. One alone proves
 * little: an English class may list the phone of the library that hosts it.
 */
function isSameOrganization(left: Office, right: Office): boolean {
  const hasSameContact =
    areKnownEqual(left.phone, right.phone) ||
    areKnownEqual(left.websiteHost, right.websiteHost);
  const sharesCategory = countShared(left.categoryIds, right.categoryIds) > 0;
  if (isEitherSubset(left.nameWords, right.nameWords)) {
    // A department with its own name, phone and kind of service is an office of its own.
    return (
      sharesCategory ||
      left.nameWords.length === right.nameWords.length ||
      !areKnownDifferent(left.phone, right.phone)
    );
  }
  const hasSimilarName =
    countShared(left.nameWords, right.nameWords) >= MIN_SHARED_NAME_WORD_COUNT;
  const sharesService =
    countShared(left.serviceTypeIds, right.serviceTypeIds) > 0;
  return (
    (hasSameContact && sharesCategory) || (hasSimilarName && sharesService)
  );
}

/** "12 Oak" and "12 N Oaks St" are the building "12 N Oak St", but "12 S Oak St" is not. */
function isSameBuilding(left: Office, right: Office): boolean {
  const maxEditCount = left.buildingKey.length * MAX_MISSPELLING_RATIO;
  return (
    !areKnownDifferent(left.direction, right.direction) &&
    distance(left.buildingKey, right.buildingKey) <= maxEditCount
  );
}

/** Compares two offices that have the same house number and area. */
export function isSameOffice(left: Office, right: Office): boolean {
  const isSameAddress =
    isSameBuilding(left, right) &&
    !areKnownDifferent(left.suiteNumber, right.suiteNumber);
  return (
    (isSameAddress || areKnownEqual(left.phone, right.phone)) &&
    isSameOrganization(left, right)
  );
}

/** Compares two offices in one area, of which `left` has no street. */
export function isSameOfficeInArea(left: Office, right: Office): boolean {
  return (
    (isEitherSubset(left.nameWords, right.nameWords) ||
      areKnownEqual(left.phone, right.phone)) &&
    isSameOrganization(left, right)
  );
}
