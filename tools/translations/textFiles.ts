import path from 'node:path';

import type { Language } from '@/lib/i18n/languages';

import { readCatalogFile } from './catalogFile';
import { readGuideFiles } from './guideFiles';
import { readLocaleFiles } from './localeFiles';
import type { TextFile } from './types';

/** Reads every file under `projectDirectory` that holds texts of `language`. Guides come first, because their errors do the most harm. */
export async function readTextFiles(
  projectDirectory: string,
  language: Language,
): Promise<TextFile[]> {
  const catalogDirectory = path.join(projectDirectory, 'catalog');
  return [
    ...(await readGuideFiles(path.join(catalogDirectory, 'guides'), language)),
    ...readLocaleFiles(
      path.join(projectDirectory, 'src/lib/i18n/locales'),
      language,
    ),
    readCatalogFile(
      path.join(catalogDirectory, 'nationwide-statewide.csv'),
      language,
    ),
  ];
}
