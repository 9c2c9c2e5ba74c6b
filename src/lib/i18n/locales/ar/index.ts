import type { Locale } from '../types';
import categoryLabels from './categories.json';
import { grammar } from './grammar';

export const ar: Locale = {
  endonym: 'العربية',
  pickerIndex: 1,
  direction: 'rtl',
  script: 'arabic',
  typeface: 'readexPro',
  voiceTags: ['ar'],
  categoryLabels,
  grammar,
  loadTexts: () => require('./texts').texts,
  loadLexicon: () => require('./lexicon.json'),
};
