import { getStem, listBaseForms, listRoots } from './stemming';

describe('getStem', () => {
  it.each([
    ['pantry', 'pantries'],
    ['class', 'classes'],
    ['tax', 'taxes'],
    ['clase', 'clases'],
    ['ley', 'leyes'],
    ['juez', 'jueces'],
    ['عياده', 'بالعيادات'],
    ['محامي', 'للمحامين'],
    ['شقه', 'شقتي'],
  ])('joins "%s" and "%s"', (first, second) => {
    expect(getStem(first)).toBe(getStem(second));
  });

  it.each([
    ['care', 'car'],
    ['tps', 'tp'],
    ['مكتبه', 'مكتب'],
    ['عمليه', 'عملي'],
  ])('separates "%s" and "%s"', (first, second) => {
    expect(getStem(first)).not.toBe(getStem(second));
  });
});

describe('listBaseForms', () => {
  it.each([
    ['abogadas', 'abogado'],
    ['organizaciones', 'organizacion'],
    ['ولابني', 'ابني'],
    ['طبيبه', 'طبيب'],
  ])('reduces "%s" to "%s"', (word, baseForm) => {
    expect(listBaseForms(word)).toContain(baseForm);
  });
});

describe('listRoots', () => {
  it.each([
    ['golpeaba', 'golp'],
    ['وبيضربونا', 'ضرب'],
    ['هيضربها', 'ضربني'],
    ['مبيتنفسش', 'تنفس'],
  ])('gives "%s" the root "%s"', (word, expectedRoot) => {
    expect(listRoots(word)).toContain(expectedRoot);
  });

  it('does not cut an Arabic word at a letter that is no verb suffix', () => {
    expect(listRoots('دقيقه')).not.toContain('دق');
  });
});
