import { readFileSync } from 'node:fs';

import { listBundledTowns } from '@/lib/geo/townTable';
import { type Language, LOCALES } from '@/lib/i18n/languages';

import { getLocaleFilePath } from './vocabulary';

const MIN_POPULATION = 100_000;

/** Returns the names of towns and states whose typos search corrects in `language`. */
export function listLargeTownNames(language: Language): string[] {
  const aliasesByTown: Record<string, string[]> = JSON.parse(
    readFileSync(getLocaleFilePath(language, 'townNames.json'), 'utf8'),
  );
  const englishNames = listBundledTowns()
    .filter(({ population }) => population >= MIN_POPULATION)
    .map(({ name }) => name);
  return [
    ...(LOCALES[language].script === 'latin' ? englishNames : []),
    ...Object.values(aliasesByTown).flat(),
  ];
}
