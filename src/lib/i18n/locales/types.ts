import type { Grammar } from '@/lib/search/text/grammar';
import type { Lexicon } from '@/lib/search/vocabulary/lexicon';

import type englishCategoryLabels from './en/categories.json';
import type { texts as englishTexts } from './en/texts';

export type LocaleTexts = typeof englishTexts;

export type TextDirection = 'ltr' | 'rtl';

export type Script = 'latin' | 'arabic';

/** One language's metadata. Its texts and vocabulary are evaluated on first use. */
export interface Locale {
  /** The language's name in its own script. */
  endonym: string;
  /** The language's position in the pickers. */
  pickerIndex: number;
  direction: TextDirection;
  script: Script;
  typeface: 'readexPro';
  /** The BCP 47 tags of the voices that may read the language, preferred first. */
  voiceTags: string[];
  categoryLabels: typeof englishCategoryLabels;
  grammar: Grammar;
  loadTexts: () => LocaleTexts;
  /** Returns the compiled form of the directory's vocabulary.json. */
  loadLexicon: () => Lexicon;
}
