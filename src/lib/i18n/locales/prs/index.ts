import endonyms from '../endonyms.json';
import type { Locale } from '../types';
import categoryLabels from './categories.json';
import { grammar } from './grammar';
import pickerTexts from './picker.json';

export const prs: Locale = {
  endonym: endonyms.prs,
  pickerIndex: 4,
  tag: 'fa-AF',
  intlTag: 'fa-AF',
  deviceLanguageCodes: ['fa', 'prs'],
  direction: 'rtl',
  script: 'arabic',
  typeface: 'vazirmatn',
  voiceTags: ['fa-AF', 'prs'],
  isReviewed: false,
  categoryLabels,
  pickerTexts,
  grammar,
  loadTexts: () => require('./texts').texts,
  loadLexicon: () => require('./lexicon.json'),
};
