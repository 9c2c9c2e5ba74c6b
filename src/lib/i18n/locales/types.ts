import type { Grammar } from '@/lib/search/text/grammar';
import type { Lexicon } from '@/lib/search/vocabulary/lexicon';

import type englishCategoryLabels from './en/categories.json';
import type englishPickerTexts from './en/picker.json';
import type { texts as englishTexts } from './en/texts';

export type LocaleTexts = typeof englishTexts;

export type TextDirection = 'ltr' | 'rtl';

export type Script = 'latin' | 'arabic';

export type Typeface = 'readexPro' | 'vazirmatn';

/** One language's metadata. Its texts and vocabulary are evaluated on first use. */
export interface Locale {
  /** The language's name in its own script. */
  endonym: string;
  /** The language's position in the pickers. */
  pickerIndex: number;
  /** The canonical BCP 47 tag of the language's code, for screen readers and the operating system. */
  tag: string;
  /** The tag whose plural rules and collation apply. For a tag that it lacks, Intl uses the device's. */
  intlTag: string;
  /** The ISO 639 codes of the device languages that select this language. */
  deviceLanguageCodes: string[];
  direction: TextDirection;
  script: Script;
  typeface: Typeface;
  /** The BCP 47 tags of the voices that may read the language, preferred first. */
  voiceTags: string[];
  /** False while the texts are machine translations that no native speaker has reviewed. */
  isReviewed: boolean;
  categoryLabels: typeof englishCategoryLabels;
  pickerTexts: typeof englishPickerTexts;
  grammar: Grammar;
  loadTexts: () => LocaleTexts;
  /** Returns the compiled form of the directory's vocabulary.json. */
  loadLexicon: () => Lexicon;
}
