import { Command } from 'commander';
import { sumBy } from 'es-toolkit';

import type { Resource } from '@/lib/catalog/types';
import { DEFAULT_RADIUS_MILES } from '@/lib/geo/radius';

import { createCoverageTest } from '../build/zipCoverage';
import { readFeedFile } from '../feedFile';
import { formatTable } from '../formatTable';
import { runCommand } from '../runCommand';
import { formatNumber } from '../text';
import { type Population, readPopulationFile } from './populationFile';

interface CoverageOptions {
  feed: string;
  population: string;
}

/** Returns, for each group of residents, the percentage that has one of `resources` nearby. */
function formatCoveredShares(
  resources: Resource[],
  { groupNames, areas }: Population,
): string[] {
  const isCovered = createCoverageTest(resources);
  const coveredAreas = areas.filter(
    ({ zipRecord }) => zipRecord && isCovered(zipRecord),
  );
  return groupNames.map((_, groupIndex) => {
    const countResidents = (items: Population['areas']): number =>
      sumBy(items, ({ residentCounts }) => residentCounts[groupIndex] ?? 0);
    const share = countResidents(coveredAreas) / (countResidents(areas) || 1);
    return `${(share * 100).toFixed(1)}%`;
  });
}

/** Returns the lines of a table of each category's coverage, weighted by residents. */
export async function runCoverage(options: CoverageOptions): Promise<string[]> {
  const population = await readPopulationFile(options.population);
  const { categories, resources } = await readFeedFile(options.feed);
  const rows = categories.map(({ id, label }) => {
    const categoryResources = resources.filter(({ categoryIds }) =>
      categoryIds.includes(id),
    );
    return [
      label.en,
      formatNumber(categoryResources.length),
      ...formatCoveredShares(categoryResources, population),
    ];
  });
  return [
    `Residents with a resource within ${DEFAULT_RADIUS_MILES} miles of the center of their ZIP code`,
    ...formatTable([
      ['Category', 'Resources', ...population.groupNames],
      ...rows,
    ]),
  ];
}

export function createCoverageCommand(): Command {
  return new Command('coverage')
    .description(
      'show the share of residents who have help nearby, by category',
    )
    .requiredOption('--feed <file>', 'the feed to measure')
    .requiredOption(
      '--population <file>',
      'a spreadsheet of ZIP codes, with a column for each group of residents',
    )
    .action((options: CoverageOptions) =>
      runCommand(() => runCoverage(options)),
    );
}
