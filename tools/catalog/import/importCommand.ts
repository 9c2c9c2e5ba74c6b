import { Command } from 'commander';

import { createFederalCommands } from './federal/federalCommands';
import { createHsdsCommand } from './hsds/hsdsCommand';
import { createListCommand } from './list/listCommand';

export function createImportCommand(): Command {
  const command = new Command('import').description(
    'turn another publisher\'s list into a spreadsheet for "release" or "build"',
  );
  for (const subcommand of [
    createListCommand(),
    createHsdsCommand(),
    ...createFederalCommands(),
  ]) {
    command.addCommand(subcommand);
  }
  return command;
}
