import { countCharacters } from './userText';

it.each([
  ['an emoji', '🍎', 1],
  ['a letter with a combining accent', 'e\u0301', 1],
  ['text with surrounding spaces', '  a b \n', 3],
  ['direction marks alone', '\u200f\u2066', 0],
])('counts the code points of %s', (_description, text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});
