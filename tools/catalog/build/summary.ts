import { gzipSync } from 'node:zlib';

import type { Feed, Resource } from '@/lib/catalog/types';
import { DEFAULT_RADIUS_MILES } from '@/lib/geo/radius';

import { formatPosition, formatProblem } from '../problems';
import {
  formatCount,
  formatCountLine,
  formatNumber,
  formatSize,
} from '../text';
import type { BuildResult } from './buildFeed';
import type { Changes } from './changes';
import { getZipCoverage } from './zipCoverage';

const MAX_LISTED_ITEM_COUNT = 20;

function formatSection(title: string, items: string[]): string[] {
  const unlistedCount = items.length - MAX_LISTED_ITEM_COUNT;
  return [
    `${title}: ${formatNumber(items.length)}`,
    ...items.slice(0, MAX_LISTED_ITEM_COUNT).map((item) => `  ${item}`),
    ...(unlistedCount > 0 ? [`  and ${formatNumber(unlistedCount)} more`] : []),
  ];
}

function describeResource({ id, name }: Resource): string {
  return `${name.en} (${id})`;
}

export function describeInput({
  files,
  duplicates,
  warnings,
}: BuildResult): string[] {
  const fileLines = files.flatMap(({ title, rows, notices }) => [
    `Read ${formatCount(rows.length, 'row')} from ${title}`,
    ...notices.map((notice) => `  ${notice}`),
  ]);
  const duplicateItems = duplicates.map(
    ({ skippedRow, keptRow }) =>
      `${formatPosition(skippedRow.position)} repeats ${describeResource(keptRow.resource)}`,
  );
  const confidentialItems = files
    .flatMap(({ rows }) => rows.filter((row) => row.isConfidential))
    .map(({ resource }) => describeResource(resource));
  return [
    ...fileLines,
    ...warnings.map(formatProblem),
    ...formatSection('Merged with a row of an earlier file', duplicateItems),
    ...formatSection(
      'Confidential, published with no address',
      confidentialItems,
    ),
  ];
}

export function describeChanges(
  { added, changed, removed }: Changes,
  previousVersion: number,
): string[] {
  return [
    '',
    `Compared with version ${previousVersion}`,
    ...formatSection('Added', added.map(describeResource)),
    ...formatSection(
      'Changed',
      changed.map(({ current }) => describeResource(current)),
    ),
    ...formatSection('Removed', removed.map(describeResource)),
  ];
}

export function describeOutput(
  outputPath: string,
  { version, categories, resources }: Feed,
  feedText: string,
): string[] {
  const size = formatSize(Buffer.byteLength(feedText));
  const gzippedSize = formatSize(gzipSync(feedText).length);
  const coveragePercent = formatNumber(getZipCoverage(resources) * 100);
  return [
    '',
    `ZIP codes with a resource within ${DEFAULT_RADIUS_MILES} miles: ${coveragePercent}%`,
    'Resources by category',
    ...categories.map(({ id, label }) =>
      formatCountLine(
        resources.filter(({ categoryIds }) => categoryIds.includes(id)).length,
        label.en,
      ),
    ),
    '',
    `Wrote ${outputPath}: version ${version}, ${formatCount(resources.length, 'resource')}, ${size} (${gzippedSize} gzipped)`,
  ];
}
