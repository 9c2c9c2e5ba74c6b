import { Command, InvalidArgumentError } from 'commander';

import { timestampSchema } from '@/lib/catalog/fieldSchemas';

import { CellError } from '../cells/cellError';
import { parseDate } from '../cells/date';
import { runCommand } from '../runCommand';
import { createAllowRemovalsOption, parseVersionOption } from './options';
import { type BuildOptions, runBuild } from './runBuild';
import { FIRST_PUBLISHED_VERSION } from './versions';

/** Returns an ISO 8601 timestamp as given, and any other date at midnight UTC. */
function parseDateOption(text: string): string {
  if (text.includes('T') && timestampSchema.safeParse(text).success) {
    return text;
  }
  try {
    return parseDate(text, 'monthFirst');
  } catch (error) {
    throw error instanceof CellError
      ? new InvalidArgumentError(error.message)
      : error;
  }
}

export function createBuildCommand(): Command {
  return new Command('build')
    .description('check spreadsheets and turn them into a feed')
    .argument(
      '<files...>',
      '.xlsx or .csv files; of two that list the same site, the earlier wins',
    )
    .requiredOption('--output <file>', 'the .json file to write')
    .option(
      '--previous-feed <file>',
      'the last published feed, to compare with (default: the output file)',
    )
    .option(
      '--guides <folder>',
      'the folder of the guides (default: catalog/guides)',
    )
    .addOption(createAllowRemovalsOption())
    .option(
      '--catalog-version <number>',
      `the feed's version (default: the previous feed's plus one, or ${FIRST_PUBLISHED_VERSION})`,
      parseVersionOption,
    )
    .option(
      '--published-at <date>',
      "the feed's date (default: today)",
      parseDateOption,
    )
    .action((filePaths: string[], options: BuildOptions) =>
      runCommand(() => runBuild(filePaths, options)),
    );
}
