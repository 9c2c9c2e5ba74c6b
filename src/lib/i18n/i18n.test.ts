import { LANGUAGES, LOCALES } from './languages';

const NativePluralRules = Intl.PluralRules;
let getTranslator;

// Hermes has no Intl.PluralRules, so the module must load without it.
beforeAll(() => {
  delete Intl.PluralRules;
  ({ getTranslator } = jest.requireActual('./i18n'));
});

afterAll(() => {
  Intl.PluralRules = NativePluralRules;
});

it.each([
  ['zero', 0, 'لا أماكن'],
  ['one', 1, 'مكان واحد'],
  ['two', 2, 'مكانان'],
  ['few', 10, '10 أماكن'],
  ['many', 25, '25 مكانًا'],
  ['other', 100, '100 مكان'],
])('selects the Arabic plural form "%s" for %d', (_form, count, expected) => {
  expect(getTranslator('ar')('nearby.resourceCount', { count })).toBe(expected);
});

it.each(["Tom & Ana's <Clinic>", '{{name}}', '$t(common.save)', '$& $1'])(
  'interpolates "%s" unchanged',
  (name) => {
    expect(getTranslator('en')('resource.callName', { name })).toBe(
      `Call ${name}`,
    );
  },
);

describe.each(LANGUAGES)('"%s"', (language) => {
  it('has plural rules that do not depend on the device', () => {
    const { intlTag } = LOCALES[language];

    expect(Intl.PluralRules.supportedLocalesOf(intlTag)).toEqual([intlTag]);
  });

  it('writes a count in Western digits', () => {
    expect(
      getTranslator(language)('nearby.resourceCount', { count: 1234 }),
    ).toMatch(/1,?234/);
  });
});
