import type { Locale } from '../types';
import categoryLabels from './categories.json';

export const es: Locale = {
  endonym: 'Español',
  pickerIndex: 2,
  direction: 'ltr',
  script: 'latin',
  typeface: 'readexPro',
  voiceTags: ['es-US', 'es-MX', 'es'],
  categoryLabels,
  loadTexts: () => require('./texts').texts,
  loadVocabulary: () => require('./vocabulary.json'),
};
