import type { Locale } from '../types';
import categoryLabels from './categories.json';
import { grammar } from './grammar';

export const en: Locale = {
  endonym: 'English',
  pickerIndex: 0,
  direction: 'ltr',
  script: 'latin',
  typeface: 'readexPro',
  voiceTags: ['en-US', 'en'],
  categoryLabels,
  grammar,
  loadTexts: () => require('./texts').texts,
  loadLexicon: () => require('./lexicon.json'),
};
