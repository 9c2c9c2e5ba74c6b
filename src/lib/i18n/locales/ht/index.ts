import endonyms from '../endonyms.json';
import type { Locale } from '../types';
import categoryLabels from './categories.json';
import { grammar } from './grammar';
import pickerTexts from './picker.json';

export const ht: Locale = {
  endonym: endonyms.ht,
  pickerIndex: 3,
  tag: 'ht',
  intlTag: 'en',
  deviceLanguageCodes: ['ht'],
  direction: 'ltr',
  script: 'latin',
  typeface: 'readexPro',
  voiceTags: ['ht'],
  isReviewed: false,
  categoryLabels,
  pickerTexts,
  grammar,
  loadTexts: () => require('./texts').texts,
  loadLexicon: () => require('./lexicon.json'),
};
