import { getContrastRatio } from './contrast';

it.each([
  ['#000000', '#FFFFFF', 21],
  ['#ffffff', '#000000', 21],
  ['#767676', '#FFFFFF', 4.54],
  ['#0000FF', '#FFFFFF', 8.59],
  ['#FF0000', '#FF0000', 1],
])('gives %s against %s a contrast ratio of %d', (colorA, colorB, expected) => {
  expect(getContrastRatio(colorA, colorB)).toBeCloseTo(expected, 2);
});
