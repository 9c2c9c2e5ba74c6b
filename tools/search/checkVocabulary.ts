import { Argument, Command } from 'commander';

import { type Language, LANGUAGES } from '@/lib/i18n/languages';

import { listDangerCases, listFailures } from './dangerCases';
import { readVocabulary } from './vocabulary';

async function checkVocabularies(languages: Language[]): Promise<void> {
  for (const language of languages.length > 0 ? languages : LANGUAGES) {
    const failures = await listFailures(
      listDangerCases(readVocabulary(language)),
      language,
    );
    console.log(
      [`${language}: ${failures.length} failed`, ...failures].join('\n  '),
    );
    if (failures.length > 0) {
      process.exitCode = 1;
    }
  }
}

void new Command('check:vocabulary')
  .description(
    'check that each phrase of danger shows 911, and that no other keyword does',
  )
  .addArgument(
    new Argument('[languages...]', 'default: all').choices(LANGUAGES),
  )
  .action(checkVocabularies)
  .parseAsync();
