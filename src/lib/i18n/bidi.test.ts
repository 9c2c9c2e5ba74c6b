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

it.each([
  ['Casa', 'ar', '\u2068Casa\u2069'],
  ['بيت', 'en', '\u2068بيت\u2069'],
  ['Casa', 'en', 'Casa'],
])('shows the user text "%s" inside "%s" as %j', (text, language, expected) => {
  expect(isolateUserText(text, language)).toBe(expected);
});

it.each([
  [{ text: 'Clinic', language: 'en' }, '\u2066Clinic\u2069'],
  [{ text: 'عيادة', language: 'ar' }, 'عيادة'],
])('keeps %j in the direction of its language', (taggedText, expected) => {
  expect(isolateTaggedText(taggedText, 'ar')).toBe(expected);
});
