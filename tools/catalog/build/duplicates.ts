import { isSubset, union } from 'es-toolkit';

import { resourceSchema } from '@/lib/catalog/resourceSchema';
import { isLocalResource } from '@/lib/catalog/resourceScope';
import type { Resource } from '@/lib/catalog/types';

import { createSiteIndex } from './siteIndex';
import type { ParsedRow } from '../rows/parseRow';

export interface Duplicate {
  skippedRow: ParsedRow;
  keptRow: ParsedRow;
}

/** Exact coordinates replace a ZIP centroid only if the street that they reveal is published. */
function selectCoordinates(
  kept: Resource,
  other: Resource,
): Pick<Resource, 'lat' | 'lon' | 'isLocationApproximate'> {
  const isOtherBetter =
    kept.isLocationApproximate && kept.street && !other.isLocationApproximate;
  const { lat, lon, isLocationApproximate } = isOtherBetter ? other : kept;
  return { lat, lon, isLocationApproximate };
}

function coversAllServices(rows: Resource[], office: Resource): boolean {
  return isSubset(
    rows.flatMap(({ serviceTypeIds = [] }) => serviceTypeIds),
    office.serviceTypeIds ?? [],
  );
}

/** The hours of `other` apply only if it offers every service of `kept`. */
function selectHours(
  kept: Resource,
  other: Resource,
): Pick<Resource, 'hours' | 'schedule' | 'timeZone'> {
  const { hours, schedule, timeZone } =
    !kept.hours && coversAllServices([other], kept) ? other : kept;
  return { hours, schedule, timeZone };
}

/** Returns the first cost that `rows` state for every service of the merged `office`. */
function selectCost(
  rows: Resource[],
  office: Resource,
): Pick<Resource, 'costType' | 'costNote'> {
  const getCost = (row: Resource): string | undefined =>
    row.costType ?? row.costNote?.en;
  const source = rows.filter(getCost).find((row) =>
    coversAllServices(
      rows.filter((other) => getCost(other) === getCost(row)),
      office,
    ),
  );
  return { costType: source?.costType, costNote: source?.costNote };
}

/** Returns `kept` with the services of `other`, and with the facts that only `other` has. */
function mergeResources(kept: Resource, other: Resource): Resource {
  const [mainCategoryId] = kept.categoryIds;
  const { textNumber, textKeyword } = kept.textNumber ? kept : other;
  return {
    ...kept,
    categoryIds: [
      mainCategoryId,
      ...union(kept.categoryIds, other.categoryIds).slice(1),
    ],
    serviceTypeIds: union(
      kept.serviceTypeIds ?? [],
      other.serviceTypeIds ?? [],
    ),
    ...selectCoordinates(kept, other),
    phone: kept.phone ?? other.phone,
    textNumber,
    textKeyword,
    website: kept.website ?? other.website,
    languagesSpoken:
      kept.languagesSpoken.length > 0
        ? kept.languagesSpoken
        : other.languagesSpoken,
    ...selectHours(kept, other),
  };
}

function mergeOffice(kept: Resource, others: Resource[]): Resource {
  const otherIds = others.flatMap(({ id, aliasIds = [] }) => [id, ...aliasIds]);
  const office = others.reduce(mergeResources, kept);
  // The schema restores the order of the fields.
  return resourceSchema.parse({
    ...office,
    ...selectCost([kept, ...others], office),
    aliasIds: union(kept.aliasIds ?? [], otherIds),
  });
}

/**
 * Merges each row into the row of an earlier file that lists the same office.
 * Rows of one file are all kept: they are that office's programs. So are rows
 * with no location, the confidential ones among them.
 */
export function mergeDuplicates(files: { rows: ParsedRow[] }[]): {
  rows: ParsedRow[];
  duplicates: Duplicate[];
} {
  const earlierSites = createSiteIndex();
  const duplicates: Duplicate[] = [];
  const duplicatesByKeptRow = new Map<ParsedRow, Resource[]>();
  for (const file of files) {
    const newRows: ParsedRow[] = [];
    for (const row of file.rows) {
      const isLocal = isLocalResource(row.resource);
      const keptRow = isLocal ? earlierSites.findSameOffice(row) : undefined;
      if (keptRow) {
        duplicates.push({ skippedRow: row, keptRow });
        duplicatesByKeptRow.get(keptRow)?.push(row.resource);
      } else {
        duplicatesByKeptRow.set(row, []);
        newRows.push(row);
      }
    }
    newRows
      .filter(({ resource }) => isLocalResource(resource))
      .forEach(earlierSites.addRow);
  }

  const rows = [...duplicatesByKeptRow].map(([row, others]) =>
    others.length === 0
      ? row
      : { ...row, resource: mergeOffice(row.resource, others) },
  );
  return { rows, duplicates };
}
