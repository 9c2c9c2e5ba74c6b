import { encodeUrlText } from './urlText';

it.each([
  ['query delimiters', 'a&b=c#d?', 'a%26b%3Dc%23d%3F'],
  ['parentheses', '(a)(b)', '%28a%29%28b%29'],
  ['a surrogate pair', '🍎', '%F0%9F%8D%8E'],
  ['a lone surrogate as U+FFFD', '\ud83c', '%EF%BF%BD'],
])('encodes %s', (_description, text, expected) => {
  expect(encodeUrlText(text)).toBe(expected);
});
