import { Command } from 'commander';

import { createBuildCommand } from './build/buildCommand';
import { createImportCommand } from './import/importCommand';
import { createSearchCommand } from './search/searchCommand';

void new Command('npm run catalog --')
  .description(
    "Builds the app's resource feed from spreadsheets. See docs/catalog.md.",
  )
  .addCommand(createBuildCommand())
  .addCommand(createImportCommand())
  .addCommand(createSearchCommand())
  .parseAsync();
