import {
  ARABIC_GUIDE_TEXT,
  createGuide,
  ENGLISH_GUIDE_TEXT,
} from '@test/factories/guide';

import { MAX_GUIDE_COUNT } from './guideLimits';
import { parseGuides } from './guideSchema';

it('returns a valid guide unchanged', () => {
  expect(parseGuides([createGuide()])).toEqual([createGuide()]);
});

it.each([
  ['an id that is a path', { id: '../settings' }],
  ['an id that is a URL', { id: 'https://example.org' }],
  ['no English text', { texts: { ar: ARABIC_GUIDE_TEXT } }],
  ['no source', { sources: [] }],
  ['a key step past the last step', { keyStepIndex: 2 }],
  ['fewer icons than steps', { stepIcons: ['phone'] }],
  ['no date', { texts: { en: { ...ENGLISH_GUIDE_TEXT, updatedAt: 'soon' } } }],
  [
    'seven steps',
    {
      stepIcons: Array(7).fill('phone'),
      texts: {
        en: {
          ...ENGLISH_GUIDE_TEXT,
          steps: Array(7).fill(ENGLISH_GUIDE_TEXT.steps[0]),
        },
      },
    },
  ],
])('drops a guide with %s and keeps the others', (_fault, overrides) => {
  const validGuide = createGuide({ id: 'valid' });

  expect(parseGuides([createGuide(overrides), validGuide])).toEqual([
    validGuide,
  ]);
});

it.each([
  ['is malformed', 'text'],
  [
    'lacks a step',
    { ...ARABIC_GUIDE_TEXT, steps: [ARABIC_GUIDE_TEXT.steps[0]] },
  ],
])('keeps the English of a guide whose translation %s', (_fault, ar) => {
  const [guide] = parseGuides([
    createGuide({ texts: { en: ENGLISH_GUIDE_TEXT, ar } }),
  ]);

  expect(guide.texts).toStrictEqual({ en: ENGLISH_GUIDE_TEXT });
});

it('keeps a guide that uses values from a later release', () => {
  const record = createGuide({
    groupId: 'travel',
    color: 'gold',
    action: 'open_map',
    categoryIds: ['travel', 'legal'],
  });

  expect(parseGuides([record])).toEqual([
    createGuide({ groupId: 'daily_life' }),
  ]);
});

it('keeps the first of two guides with one id', () => {
  expect(parseGuides([createGuide(), createGuide({ icon: 'truck' })])).toEqual([
    createGuide(),
  ]);
});

it('reads at most MAX_GUIDE_COUNT guides', () => {
  const records = Array.from({ length: MAX_GUIDE_COUNT + 1 }, (_, index) =>
    createGuide({ id: `guide-${index}` }),
  );

  expect(parseGuides(records)).toHaveLength(MAX_GUIDE_COUNT);
});
