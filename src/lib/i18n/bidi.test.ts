import { isolateLeftToRight, isolateTaggedText, isolateUserText } from './bidi';

it.each(['en', 'es'])('adds no mark inside "%s"', (language) => {
  expect(isolateLeftToRight('(312) 555-0199', language)).toBe('(312) 555-0199');
});

it('isolates each line that is not empty inside Arabic', () => {
  expect(isolateLeftToRight('a\n\nb', 'ar')).toBe(
    '\u2066a\u2069\n\n\u2066b\u2069',
  );
});

it('leaves an empty string empty', () => {
  expect(isolateLeftToRight('', 'ar')).toBe('');
});

it('gives user text the direction of its first letter', () => {
  expect(isolateUserText('Casa', 'ar')).toBe('\u2068Casa\u2069');
});

it.each([
  [{ text: 'Clinic', language: 'en' }, '\u2066Clinic\u2069'],
  [{ text: 'عيادة', language: 'ar' }, 'عيادة'],
])('keeps %j in the direction of its language', (taggedText, expected) => {
  expect(isolateTaggedText(taggedText, 'ar')).toBe(expected);
});
