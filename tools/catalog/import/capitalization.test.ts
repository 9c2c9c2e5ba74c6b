import { fixCapitalization } from './capitalization';

describe('fixCapitalization', () => {
  it.each([
    "St. Mary's Library of the Plains",
    "McAllen-O'Fallon CHC II",
    'Clínica de Salud del Valle',
    'J.F. Sample Health Ctr (GLFHC)',
    'Ana B. and Luis C. Sample Library',
    'Sample Twnshp District #1/Oak+Elm',
    '100 NW 2nd St, Suite 4B',
    '5 N.E. US Hwy 20',
  ])('restores "%s" from capitals', (expectedText) => {
    expect(fixCapitalization(expectedText.toUpperCase())).toBe(expectedText);
  });

  it('converts a phrase in capitals inside other text', () => {
    expect(fixCapitalization("Pines WOMEN & CHILDREN'S CLINIC")).toBe(
      "Pines Women & Children's Clinic",
    );
  });

  it('keeps the acronyms and brand names of mixed-case text', () => {
    expect(fixCapitalization('ACCESS at SampleMed east')).toBe(
      'ACCESS at SampleMed east',
    );
  });
});
