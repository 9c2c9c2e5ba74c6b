import { createResource } from '@test/factories/resource';
import {
  CLINIC,
  HOTLINE,
  PANTRY,
  SAMPLE_RESOURCES,
} from '@test/factories/sampleCatalog';

import { createResourceUtterances } from './utterances';

/** Thursday, 6 AM in Chicago. */
const NOW = new Date('2026-12-10T12:00:00Z');

function listSpokenTexts(resource, language = 'en') {
  return createResourceUtterances(resource, language, NOW).map(
    ({ text }) => text,
  );
}

it.each([
  ['Corner Pantry', PANTRY],
  ['Groceries every week.', PANTRY],
  ['Open 24 hours', HOTLINE],
])(
  'gives the untranslated "%s" the English voice and no marker',
  (text, resource) => {
    expect(createResourceUtterances(resource, 'ar', NOW)).toContainEqual({
      text,
      language: 'en',
    });
  },
);

it.each([
  [{ zip: '02108' }, '100 Sample St, Chicago, Illinois, 0 2 1 0 8'],
  [{ phone: '988' }, '9 8 8'],
  [
    { phone: '+13125550199 ext. 212' },
    '3 1 2, 5 5 5, 0 1 9 9, extension 2 1 2',
  ],
  [{ name: { en: '211 Illinois' } }, '2 1 1 Illinois'],
  [
    { description: { en: 'Ages 18 and up: call 312-555-0100.' } },
    'Ages 18 and up: call 3 1 2, 5 5 5, 0 1 0 0.',
  ],
  [
    { hours: { en: 'At night call 312-555-0100' } },
    'At night call 3 1 2, 5 5 5, 0 1 0 0',
  ],
])('speaks the phone or ZIP in %j digit by digit', (fields, expected) => {
  expect(listSpokenTexts(createResource(fields))).toContain(expected);
});

it('does not speak the website', () => {
  expect(listSpokenTexts(CLINIC).join()).not.toMatch(/Website|clinic\.example/);
});

it('passes no direction mark to the voice', () => {
  const texts = SAMPLE_RESOURCES.flatMap((resource) =>
    listSpokenTexts(resource, 'ar'),
  );

  expect(texts.join()).not.toMatch(/[\u2066-\u2069]/);
});

it.each(['Opens today, 9\u00a0AM', 'Monday to Friday 9 AM to 5 PM'])(
  'speaks a schedule as "%s"',
  (expectedText) => {
    const resource = createResource({
      schedule: 'Mo-Fr 09:00-17:00',
      timeZone: 'America/Chicago',
    });

    expect(listSpokenTexts(resource)).toContain(expectedText);
  },
);

it('says "24 hours" once for a resource that never closes', () => {
  const texts = listSpokenTexts({ ...HOTLINE, schedule: '24/7' });

  expect(texts.filter((text) => text.includes('24 hours'))).toHaveLength(1);
});
