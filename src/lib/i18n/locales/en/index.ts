import type { Locale } from '../types';
import categoryLabels from './categories.json';

export const en: Locale = {
  endonym: 'English',
  pickerIndex: 0,
  direction: 'ltr',
  script: 'latin',
  typeface: 'readexPro',
  voiceTags: ['en-US', 'en'],
  categoryLabels,
  loadTexts: () => require('./texts').texts,
  loadVocabulary: () => require('./vocabulary.json'),
};
