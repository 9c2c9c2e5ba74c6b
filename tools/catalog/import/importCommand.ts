import { Command } from 'commander';

import { runCommand } from '../runCommand';
import { hrsaImporter } from './hrsa';
import { imlsImporter } from './imls';
import { runImport } from './runImport';
import type { Importer } from './types';

function createPublisherCommand(name: string, importer: Importer): Command {
  return new Command(name)
    .description(`import ${importer.fileDescription}`)
    .argument('<file>', 'the file as downloaded')
    .requiredOption('--output <file>', 'the .csv file to write')
    .action((filePath: string, { output }: { output: string }) =>
      runCommand(() => runImport(importer, filePath, output)),
    );
}

export function createImportCommand(): Command {
  return new Command('import')
    .description('turn a federal list of sites into a spreadsheet for "build"')
    .addCommand(createPublisherCommand('hrsa', hrsaImporter))
    .addCommand(createPublisherCommand('imls', imlsImporter));
}
