import { findRows } from './packedRows';

const BUCKET = ';ash|1;aspen|2;cedar|3';

it.each([
  [';as', ['ash|1', 'aspen|2']],
  ['dar', ['cedar|3']],
  ['e', ['aspen|2', 'cedar|3']],
  ['oak', []],
])('finds the rows that hold "%s"', (text, expectedRows) => {
  expect(findRows(text, BUCKET)).toEqual(expectedRows);
});

it('stops at maxCount', () => {
  expect(findRows('a', BUCKET, 2)).toEqual(['ash|1', 'aspen|2']);
});
