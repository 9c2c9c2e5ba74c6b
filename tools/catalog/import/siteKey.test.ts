import { createSiteKey } from './siteKey';

const SITE = {
  name: 'Sample Legal Center',
  street: '12 N Oak St',
  zip: '02118',
};

describe('createSiteKey', () => {
  it('gives the key that published ids already have', () => {
    expect(createSiteKey(SITE)).toBe('d32f5d4828a4');
  });

  it.each([
    { name: 'THE SAMPLE LEGAL CENTER, INC.' },
    { street: '12 North Oak Street, Suite 4' },
    { zip: '2118' },
    { zip: '02118-1234' },
  ])('does not change with %j', (overrides) => {
    expect(createSiteKey({ ...SITE, ...overrides })).toBe(createSiteKey(SITE));
  });

  it.each([
    { name: 'Other Center' },
    { street: '14 N Oak St' },
    { zip: '02119' },
  ])('changes with %j', (overrides) => {
    expect(createSiteKey({ ...SITE, ...overrides })).not.toBe(
      createSiteKey(SITE),
    );
  });
});
