import { findPhones, parsePhone } from './phone';

describe('parsePhone', () => {
  it.each(['+13125550199', '312-555-0199', '(312) 555 0199', '1.312.555.0199'])(
    'reads %s',
    (text) => {
      expect(parsePhone(text)).toEqual({
        dialString: '+13125550199',
        displayText: '(312) 555-0199',
        extension: null,
      });
    },
  );

  it.each(['312-555-0199 ext. 212', '3125550199x212', '+13125550199 ext. 212'])(
    'separates the extension of %s',
    (text) => {
      expect(parsePhone(text)).toEqual({
        dialString: '+13125550199',
        displayText: '(312) 555-0199',
        extension: '212',
      });
    },
  );

  it.each([
    ['911', '911'],
    ['988', '988'],
    ['2-1-1', '211'],
  ])('dials the short code %s with no prefix', (text, dialString) => {
    expect(parsePhone(text)).toMatchObject({ dialString });
  });

  it('shows the country code of a foreign number', () => {
    expect(parsePhone('+442079460958').displayText).toBe('+44 20 7946 0958');
  });

  it.each(['1-900-555-0199', '+19005550199', '+44 909 879 0123'])(
    'returns null for the premium-rate number %s',
    (text) => {
      expect(parsePhone(text)).toBeNull();
    },
  );

  it.each(['', '310-1234', '000-000-0000', '312-000-0000', '*67#', 'Call us'])(
    'returns null for "%s"',
    (text) => {
      expect(parsePhone(text)).toBeNull();
    },
  );
});

it.each([
  ['Call 800-555-0100 or 911.', ['+18005550100', '911']],
  ['Call 911. Tell 911 where you are.', ['911']],
  ['Dial 2150# or send Form I-211 in 180 days.', []],
  ['Never call 900-555-0199.', []],
])('finds in %j the numbers %j', (text, expected) => {
  expect(findPhones(text).map((phone) => phone.dialString)).toEqual(expected);
});
