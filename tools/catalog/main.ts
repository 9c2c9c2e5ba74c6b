import { Command } from 'commander';

import { createBuildCommand } from './build/buildCommand';
import { createCoverageCommand } from './coverage/coverageCommand';
import { createImportCommand } from './import/importCommand';
import { createReleaseCommand } from './release/releaseCommand';
import { createSearchCommand } from './search/searchCommand';

void new Command('npm run catalog --')
  .description(
    "Builds the app's resource feed from spreadsheets. See docs/catalog.md.",
  )
  .addCommand(createReleaseCommand())
  .addCommand(createBuildCommand())
  .addCommand(createImportCommand())
  .addCommand(createSearchCommand())
  .addCommand(createCoverageCommand())
  .parseAsync();
