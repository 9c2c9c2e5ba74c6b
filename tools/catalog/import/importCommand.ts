import { Command } from 'commander';

import { createFederalCommands } from './federal/federalCommands';

export function createImportCommand(): Command {
  const command = new Command('import').description(
    'turn another publisher\'s list into a spreadsheet for "release" or "build"',
  );
  for (const subcommand of createFederalCommands()) {
    command.addCommand(subcommand);
  }
  return command;
}
