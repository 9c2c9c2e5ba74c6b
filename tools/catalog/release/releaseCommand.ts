import { Command } from 'commander';

import { runRelease } from './runRelease';
import type { ReleaseOptions } from './types';
import {
  createAllowRemovalsOption,
  parseVersionOption,
} from '../build/options';
import { getProjectPath } from '../projectPaths';
import { runCommand } from '../runCommand';
import { CATALOG_DIRECTORY } from '../starterFeed';

export function createReleaseCommand(): Command {
  return new Command('release')
    .description('check the whole list, and write the next feed and its report')
    .option(
      '--catalog <folder>',
      'your spreadsheets and corrections',
      CATALOG_DIRECTORY,
    )
    .option(
      '--imports <folder>',
      'federal downloads and imported spreadsheets (default: "imports", if it exists)',
    )
    .option(
      '--feeds <folder>',
      'the feed, its report and earlier releases',
      getProjectPath('feeds'),
    )
    .addOption(createAllowRemovalsOption())
    .option(
      '--republish <version>',
      'publish an earlier release again under a new version',
      parseVersionOption,
    )
    .action((options: ReleaseOptions) =>
      runCommand(
        () =>
          runRelease(options, {
            now: new Date(),
            reportProgress: (text) => console.log(`${text} ...`),
          }),
        'The feed was not changed.',
      ),
    );
}
