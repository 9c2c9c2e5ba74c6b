import { Argument, Command } from 'commander';

import { type Language, TRANSLATED_LANGUAGES } from '@/lib/i18n/languages';

import { exportTexts } from './exportTexts';
import { importTexts } from './importTexts';
import { getProjectPath } from '../catalog/projectPaths';
import { runCommand } from '../catalog/runCommand';

const PROJECT_DIRECTORY = getProjectPath('.');

const program = new Command('npm run translations --').description(
  "Lets native speakers review the app's texts in a spreadsheet. See docs/languages.md.",
);

program
  .command('export')
  .description("write a language's texts beside the English")
  .addArgument(new Argument('<language>').choices(TRANSLATED_LANGUAGES))
  .option(
    '--output <file>',
    'the .xlsx or .csv file to write (default: translations-<language>.xlsx)',
  )
  .action((language: Language, { output }: { output?: string }) =>
    runCommand(() =>
      exportTexts(
        PROJECT_DIRECTORY,
        language,
        output ?? `translations-${language}.xlsx`,
      ),
    ),
  );

program
  .command('import')
  .description("apply a reviewer's corrections, or none if any has a problem")
  .argument('<file>', 'the reviewed .xlsx or .csv file')
  .action((inputPath: string) =>
    runCommand(() => importTexts(PROJECT_DIRECTORY, inputPath)),
  );

void program.parseAsync();
