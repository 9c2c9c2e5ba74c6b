import endonyms from '../endonyms.json';
import type { Locale } from '../types';
import categoryLabels from './categories.json';
import { grammar } from './grammar';
import pickerTexts from './picker.json';

export const fr: Locale = {
  endonym: endonyms.fr,
  pickerIndex: 5,
  tag: 'fr',
  intlTag: 'fr',
  deviceLanguageCodes: ['fr'],
  direction: 'ltr',
  script: 'latin',
  typeface: 'readexPro',
  voiceTags: ['fr-FR', 'fr'],
  isReviewed: false,
  categoryLabels,
  pickerTexts,
  grammar,
  loadTexts: () => require('./texts').texts,
  loadLexicon: () => require('./lexicon.json'),
};
