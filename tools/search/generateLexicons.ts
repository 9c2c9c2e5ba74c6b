import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/lib/i18n/languages';

import { compileLexicon } from './compileLexicon';
import { getLocaleFilePath, readVocabulary } from './vocabulary';

for (const language of LANGUAGES) {
  const filePath = getLocaleFilePath(language, 'lexicon.json');
  const lexicon = compileLexicon(language, readVocabulary(language));
  writeFileSync(filePath, `${JSON.stringify(lexicon, null, 2)}\n`);
  console.log(`Wrote ${path.relative('.', filePath)}`);
}
