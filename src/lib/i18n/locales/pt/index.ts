import endonyms from '../endonyms.json';
import type { Locale } from '../types';
import categoryLabels from './categories.json';
import { grammar } from './grammar';
import pickerTexts from './picker.json';

export const pt: Locale = {
  endonym: endonyms.pt,
  pickerIndex: 6,
  tag: 'pt',
  intlTag: 'pt',
  deviceLanguageCodes: ['pt'],
  direction: 'ltr',
  script: 'latin',
  typeface: 'readexPro',
  voiceTags: ['pt-BR', 'pt'],
  isReviewed: false,
  categoryLabels,
  pickerTexts,
  grammar,
  loadTexts: () => require('./texts').texts,
  loadLexicon: () => require('./lexicon.json'),
};
