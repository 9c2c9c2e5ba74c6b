import { convertDigitsToAscii } from './digits';

it.each([
  'arab',
  'arabext',
  'nkoo',
  'deva',
  'beng',
  'guru',
  'gujr',
  'orya',
  'tamldec',
  'telu',
  'knda',
  'mlym',
  'thai',
  'laoo',
  'tibt',
  'mymr',
  'khmr',
  'fullwide',
])('converts every digit of the numbering system %s', (numberingSystem) => {
  const text = (9876543210).toLocaleString('en', {
    numberingSystem,
    useGrouping: false,
  });

  expect(text).not.toMatch(/\d/);
  expect(convertDigitsToAscii(text)).toBe('9876543210');
});

it('leaves other characters unchanged', () => {
  expect(convertDigitsToAscii('شارع ٥, Apt 2½')).toBe('شارع 5, Apt 2½');
});
