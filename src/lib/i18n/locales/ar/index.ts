import endonyms from '../endonyms.json';
import type { Locale } from '../types';
import categoryLabels from './categories.json';
import { grammar } from './grammar';
import pickerTexts from './picker.json';

export const ar: Locale = {
  endonym: endonyms.ar,
  pickerIndex: 1,
  tag: 'ar',
  intlTag: 'ar',
  deviceLanguageCodes: ['ar'],
  direction: 'rtl',
  script: 'arabic',
  typeface: 'readexPro',
  voiceTags: ['ar'],
  isReviewed: false,
  categoryLabels,
  pickerTexts,
  grammar,
  loadTexts: () => require('./texts').texts,
  loadLexicon: () => require('./lexicon.json'),
};
