import type { Locale } from '../types';
import categoryLabels from './categories.json';

export const ar: Locale = {
  endonym: 'العربية',
  pickerIndex: 1,
  direction: 'rtl',
  script: 'arabic',
  typeface: 'readexPro',
  voiceTags: ['ar'],
  categoryLabels,
  loadTexts: () => require('./texts').texts,
  loadVocabulary: () => require('./vocabulary.json'),
};
