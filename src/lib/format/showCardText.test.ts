import { CLINIC, SHELTER } from '@test/factories/sampleCatalog';

import {
  createCardUtterance,
  formatCardMeaning,
  formatCardRequest,
} from './showCardText';

it.each([
  ['so', 'I speak Somali. Please get me an interpreter.'],
  ['en', 'Hello. Can you please help me?'],
])('for spoken language "%s" requests "%s"', (spokenLanguageCode, expected) => {
  expect(formatCardRequest(spokenLanguageCode, 'en')).toBe(expected);
});

it("writes the language's name in lower case inside a Spanish meaning", () => {
  expect(formatCardMeaning('ar', CLINIC, 'es')).toMatch(
    /^Hablo árabe\. .* llegar a este lugar\.$/,
  );
});

it.each([
  ['no resource', undefined, ''],
  [
    'a local resource',
    CLINIC,
    ' I am trying to get to Lakeside Clinic. 100 Sample St, Chicago, Illinois, 6 0 6 0 1. Phone: 3 1 2, 5 5 5, 0 1 9 9',
  ],
  [
    'a statewide resource',
    SHELTER,
    ' I am trying to contact Safe Harbor. Phone: 3 1 2, 5 5 5, 0 1 0 2',
  ],
])('speaks the card of %s', (_description, resource, expectedSuffix) => {
  expect(createCardUtterance('en', resource)).toEqual({
    text: `Hello. Can you please help me?${expectedSuffix}`,
    language: 'en',
  });
});
