import { LOCALES } from '@/lib/i18n/languages';

import { getStem, listBaseForms, listRoots } from './grammar';

describe('getStem', () => {
  it.each([
    ['en', 'pantry', 'pantries'],
    ['en', 'class', 'classes'],
    ['en', 'tax', 'taxes'],
    ['es', 'clase', 'clases'],
    ['es', 'ley', 'leyes'],
    ['es', 'juez', 'jueces'],
    ['ar', 'عياده', 'بالعيادات'],
    ['ar', 'محامي', 'للمحامين'],
    ['ar', 'شقه', 'شقتي'],
  ])('in "%s" joins "%s" and "%s"', (language, first, second) => {
    expect(getStem(LOCALES[language].grammar, first)).toBe(
      getStem(LOCALES[language].grammar, second),
    );
  });

  it.each([
    ['en', 'care', 'car'],
    ['en', 'tps', 'tp'],
    ['ar', 'مكتبه', 'مكتب'],
    ['ar', 'عمليه', 'عملي'],
  ])('in "%s" separates "%s" and "%s"', (language, first, second) => {
    expect(getStem(LOCALES[language].grammar, first)).not.toBe(
      getStem(LOCALES[language].grammar, second),
    );
  });
});

describe('listBaseForms', () => {
  it.each([
    ['es', 'abogadas', 'abogado'],
    ['es', 'organizaciones', 'organizacion'],
    ['ar', 'ولابني', 'ابني'],
    ['ar', 'طبيبه', 'طبيب'],
  ])('in "%s" reduces "%s" to "%s"', (language, word, baseForm) => {
    expect(listBaseForms(LOCALES[language].grammar, word)).toContain(baseForm);
  });
});

describe('listRoots', () => {
  it.each([
    ['es', 'golpeaba', 'golp'],
    ['ar', 'وبيضربونا', 'ضرب'],
    ['ar', 'هيضربها', 'ضربني'],
    ['ar', 'مبيتنفسش', 'تنفس'],
  ])('in "%s" gives "%s" the root "%s"', (language, word, expectedRoot) => {
    expect(listRoots(LOCALES[language].grammar, word)).toContain(
      `${expectedRoot}*`,
    );
  });

  it('does not cut an Arabic word at a letter that is no verb suffix', () => {
    expect(listRoots(LOCALES.ar.grammar, 'دقيقه')).not.toContain('دق*');
  });
});
