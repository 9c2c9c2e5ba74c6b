import { getStateName } from './states';

describe('getStateName', () => {
  it.each([
    ['IL', 'Illinois'],
    ['DC', 'District of Columbia'],
    ['PR', 'Puerto Rico'],
  ])('names %s', (code, expectedName) => {
    expect(getStateName(code)).toBe(expectedName);
  });

  it.each(['XX', 'AE', 'constructor', ''])('returns null for "%s"', (code) => {
    expect(getStateName(code)).toBeNull();
  });
});
