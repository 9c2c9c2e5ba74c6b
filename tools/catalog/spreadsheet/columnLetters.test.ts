import { formatColumnLetters } from './columnLetters';

describe('formatColumnLetters', () => {
  it.each([
    [0, 'A'],
    [25, 'Z'],
    [26, 'AA'],
    [702, 'AAA'],
  ])('names column index %i as %s', (columnIndex, expectedLetters) => {
    expect(formatColumnLetters(columnIndex)).toBe(expectedLetters);
  });
});
