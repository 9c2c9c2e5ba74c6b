import {
  ARABIC_GUIDE_TEXT,
  createGuide,
  ENGLISH_GUIDE_TEXT,
} from '@test/factories/guide';

import {
  formatDisplayText,
  formatGuideShareText,
  formatGuideTitle,
  formatKeyStep,
  formatStepParagraph,
  isGuideTextOld,
  isTranslationOutdated,
} from './guideText';

it('marks the English title of a guide with no translation', () => {
  expect(formatGuideTitle(createGuide(), 'es')).toBe('Sample guide (English)');
});

it('formats the key step as one paragraph', () => {
  expect(formatKeyStep(createGuide(), 'en')).toBe(
    'Read the letter. Keep it in a safe place.',
  );
});

it('adds no period after a command that ends a sentence', () => {
  expect(
    formatStepParagraph({ title: 'Ask: “Why?”', text: 'Then wait.' }),
  ).toBe('Ask: “Why?” Then wait.');
});

it('keeps a dialed code left to right in Arabic text', () => {
  expect(formatDisplayText('اطلب 2150# الآن', 'ar')).toBe(
    'اطلب \u20662150#\u2069 الآن',
  );
});

it('keeps a phone number on one line', () => {
  expect(formatDisplayText('Call 800-555-0100', 'en')).toBe(
    'Call 800-\u2060555-\u20600100',
  );
});

it('shares the steps, the date, the disclaimer and the sources', () => {
  expect(formatGuideShareText(createGuide(), 'en').split('\n\n')).toEqual([
    'Sample guide',
    '1. Read the letter\nKeep it in a safe place.',
    '2. Ask for help\nCall 800-555-0100 today.',
    'General information, not legal advice. Updated November 2026.',
    'Sources\nSample Agency: example.org/rules',
  ]);
});

it('keeps a phone number left to right in shared Arabic text', () => {
  expect(formatGuideShareText(createGuide(), 'ar')).toContain(
    '\u2066800-555-0100\u2069',
  );
});

it.each([
  ['2027-04-30T12:00:00Z', false],
  ['2027-05-01T12:00:00Z', true],
])('treats a guide of 2026-11-01 as old at %s: %s', (now, expected) => {
  expect(isGuideTextOld(ENGLISH_GUIDE_TEXT, new Date(now))).toBe(expected);
});

it.each([
  ['2026-10-31T00:00:00Z', true],
  ['2026-11-01T00:00:00Z', false],
])('treats a translation of %s as outdated: %s', (updatedAt, expected) => {
  const guide = createGuide({
    texts: { en: ENGLISH_GUIDE_TEXT, ar: { ...ARABIC_GUIDE_TEXT, updatedAt } },
  });

  expect(isTranslationOutdated(guide, 'ar')).toBe(expected);
});
