import type { Locale } from '../types';
import categoryLabels from './categories.json';
import { grammar } from './grammar';

export const es: Locale = {
  endonym: 'Español',
  pickerIndex: 2,
  direction: 'ltr',
  script: 'latin',
  typeface: 'readexPro',
  voiceTags: ['es-US', 'es-MX', 'es'],
  categoryLabels,
  grammar,
  loadTexts: () => require('./texts').texts,
  loadLexicon: () => require('./lexicon.json'),
};
