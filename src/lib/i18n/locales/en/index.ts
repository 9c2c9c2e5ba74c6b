import endonyms from '../endonyms.json';
import type { Locale } from '../types';
import categoryLabels from './categories.json';
import { grammar } from './grammar';
import pickerTexts from './picker.json';

export const en: Locale = {
  endonym: endonyms.en,
  pickerIndex: 0,
  tag: 'en',
  intlTag: 'en',
  deviceLanguageCodes: ['en'],
  direction: 'ltr',
  script: 'latin',
  typeface: 'readexPro',
  voiceTags: ['en-US', 'en'],
  isReviewed: true,
  categoryLabels,
  pickerTexts,
  grammar,
  loadTexts: () => require('./texts').texts,
  loadLexicon: () => require('./lexicon.json'),
};
