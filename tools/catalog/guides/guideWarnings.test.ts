import path from 'node:path';

import { mapLanguages } from '@/lib/i18n/languages';
import { createGuide, ENGLISH_GUIDE_TEXT } from '@test/factories/guide';

import { listGuideWarnings } from './guideWarnings';

function listWarnings(now, textOverrides = {}) {
  const texts = { ...mapLanguages(() => ENGLISH_GUIDE_TEXT), ...textOverrides };
  return listGuideWarnings([createGuide({ texts })], 'guides', new Date(now));
}

function createWarning(language, messagePart) {
  return {
    file: path.join('guides', language, 'sample.txt'),
    message: expect.stringContaining(messagePart),
  };
}

it('has no warning for a recent guide in every language', () => {
  expect(listWarnings('2026-12-01')).toEqual([]);
});

it('warns once of an old guide', () => {
  expect(listWarnings('2027-06-01')).toEqual([
    createWarning('en', 'over 180 days old'),
  ]);
});

it.each([
  [
    'older than the English',
    { ...ENGLISH_GUIDE_TEXT, updatedAt: '2026-10-01T00:00:00Z' },
  ],
  [
    'in the future',
    { ...ENGLISH_GUIDE_TEXT, updatedAt: '2062-11-01T00:00:00Z' },
  ],
  ['missing', undefined],
])('warns of a translation that is %s', (messagePart, es) => {
  expect(listWarnings('2026-12-01', { es })).toEqual([
    createWarning('es', messagePart),
  ]);
});
