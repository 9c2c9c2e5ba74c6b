import {
  isolateLeftToRight,
  isolateTaggedText,
  isolateUserText,
  markDigitGroups,
  removeDirectionMarks,
} from './bidi';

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

describe('markDigitGroups', () => {
  const CASES = [
    ['رقم 773-254-1400', 'رقم \u200e773-254-1400'],
    ['رقم (773) 254 1400 غدا', 'رقم \u200e(773) 254 1400 غدا'],
    ['رقم +17732541400', 'رقم \u200e+17732541400'],
    ['رقم ٧٧٣-٢٥٤', 'رقم \u200e٧٧٣\u200e-\u200e٢٥٤'],
    ['773 254 رقم', '\u200f\u200e773 254 رقم'],
    ['الساعة 10، 11', 'الساعة 10، 11'],
    ['Call 773-254-1400', 'Call 773-254-1400'],
  ];

  it.each(CASES)('marks "%s" as %j', (text, expected) => {
    expect(markDigitGroups(text, 'en')).toBe(expected);
  });

  it.each(CASES)('is undone to "%s"', (text, markedText) => {
    expect(removeDirectionMarks(markedText)).toBe(text);
  });

  it('marks a number with no letters inside a right-to-left language', () => {
    expect(markDigitGroups('773 254', 'ar')).toBe('\u200e773 254');
  });
});
