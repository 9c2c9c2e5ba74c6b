import { formatList, joinParts } from './list';

it('skips absent and empty parts', () => {
  expect(joinParts(['a', null, '', false, undefined, 'b'], '-')).toBe('a-b');
});

it.each([
  ['en', 'a, b'],
  ['es', 'a, b'],
  ['ar', 'a، b'],
])('joins a list with the comma of "%s"', (language, expected) => {
  expect(formatList(['a', 'b'], language)).toBe(expected);
});
