import { isDoubleTap } from './doubleTap';

const FIRST_TAP = { x: 100, y: 100, timestampMs: 1000 };

it.each([
  ['200 ms later, 10 points away', { x: 110, timestampMs: 1200 }, true],
  ['400 ms later', { timestampMs: 1400 }, false],
  ['on an adjacent control', { x: 148, timestampMs: 1100 }, false],
  [
    'from a screen reader, with no coordinates',
    { x: undefined, y: undefined },
    false,
  ],
])('classifies a second tap %s', (_description, changes, expected) => {
  expect(isDoubleTap(FIRST_TAP, { ...FIRST_TAP, ...changes })).toBe(expected);
});
