import endonyms from '../endonyms.json';
import type { Locale } from '../types';
import categoryLabels from './categories.json';
import { grammar } from './grammar';
import pickerTexts from './picker.json';

export const es: Locale = {
  endonym: endonyms.es,
  pickerIndex: 2,
  tag: 'es',
  intlTag: 'es',
  deviceLanguageCodes: ['es'],
  direction: 'ltr',
  script: 'latin',
  typeface: 'readexPro',
  voiceTags: ['es-US', 'es-MX', 'es'],
  isReviewed: false,
  categoryLabels,
  pickerTexts,
  grammar,
  loadTexts: () => require('./texts').texts,
  loadLexicon: () => require('./lexicon.json'),
};
