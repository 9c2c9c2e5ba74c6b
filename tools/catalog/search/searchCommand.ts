import { Command, InvalidArgumentError, Option } from 'commander';

import type { ZipRecord } from '@/lib/geo/types';
import { parseZip } from '@/lib/geo/zipInput';
import { bundledZipLookup } from '@/lib/geo/zipTable';
import { LANGUAGES } from '@/lib/i18n/languages';

import { runCommand } from '../runCommand';
import { runSearch, type SearchOptions } from './runSearch';

function parseZipOption(text: string): ZipRecord {
  const zip = parseZip(text);
  if (zip === null) {
    throw new InvalidArgumentError('Enter a 5-digit ZIP code.');
  }

  const zipRecord = bundledZipLookup.findByZip(zip);
  if (zipRecord === null) {
    throw new InvalidArgumentError('ZIP code not found.');
  }
  return zipRecord;
}

export function createSearchCommand(): Command {
  return new Command('search')
    .description("show the first ten results of the app's search")
    .argument(
      '<queries...>',
      'what a user types; put quotes around a query of several words',
    )
    .addOption(
      new Option('--language <code>', "the app's language")
        .choices(LANGUAGES)
        .default('en'),
    )
    .option(
      '--zip <code>',
      "the user's ZIP code (default: no location)",
      parseZipOption,
    )
    .option(
      '--feed <file>',
      'the feed to search (default: the bundled catalog)',
    )
    .option('--json', 'print the feed records as JSON instead of a table')
    .action((queries: string[], options: SearchOptions) =>
      runCommand(() => runSearch(queries, options)),
    );
}
