import { createRow, setUpWorkspace } from '@test/catalogTool/spreadsheets';

const { buildCsv, buildResource, findProblems } = setUpWorkspace();

describe('a confidential row', () => {
  it.each([
    { is_confidential: 'yes' },
    { is_confidential: 'TRUE' },
    { Confidential: 'x' },
    { 'Is confidential? (yes/no)': 'Y' },
    { street: 'Confidential location' },
    { street: '100 N Sample St (undisclosed)' },
    { service_types: 'food_pantry; Domestic violence help' },
  ])('is statewide and has no location with %j', async (cells) => {
    const resource = await buildResource(cells);

    expect(resource.serviceStates).toEqual(['IL']);
    expect(JSON.stringify(resource)).not.toMatch(/Sample St|60601|41\.8|87\.6/);
  });

  it('does not gain a city or a centroid from its ZIP code', async () => {
    const resource = await buildResource({
      is_confidential: 'yes',
      city: '',
      lat: '',
      lon: '',
    });

    expect(JSON.stringify(resource)).not.toMatch(/Chicago|"lat"|Approximate/);
  });

  it('is public if the editor writes no for a domestic-violence service', async () => {
    const resource = await buildResource({
      service_types: 'domestic_violence',
      is_confidential: 'No',
    });

    expect(resource.street).toBe('100 N Sample St');
  });

  it.each([
    ['nationwide', { nationwide: true }],
    ['IN;WI', { serviceStates: ['IN', 'WI'] }],
  ])('keeps the service area %s', async (serviceArea, expectedFields) => {
    const resource = await buildResource({
      is_confidential: 'yes',
      service_area: serviceArea,
    });

    expect(resource).toMatchObject(expectedFields);
  });

  it.each([
    ['description', 'Come to 100 North Sample Street.'],
    ['description', 'The blue door on Sample St.'],
    ['description', 'Also at 55 Other Ave'],
    ['description', 'also at 55 other street'],
    ['description', 'ALSO AT 55 OTHER ST'],
    ['name_es', 'Refugio en el 100 de la calle Sample'],
    ['description', 'In the 60601 area'],
    ['description', 'Find us at 41.8801, -87.6302'],
    ['name_ar', 'مأوى ١٠٠ شارع سامبل'],
    ['id', 'shelter-100-sample'],
    ['hours', 'Mornings at 100 Sample'],
    ['website', 'https://maps.app.goo.gl/abc'],
    ['is_confidential', 'maybe'],
    ['phone', ''],
  ])('is refused with the %s "%s"', async (column, text) => {
    const problems = await findProblems([
      createRow({ is_confidential: 'yes', [column]: text }),
    ]);

    expect(problems).toMatchObject([{ column }]);
  });

  it.each([
    { street: 'Confidential', description: 'Confidential help, 24 hours.' },
    { description: '100% free, with over 100 beds.' },
    { street: '800 W Oak St', description: 'Call 1-800-555-0199.' },
    { name: '24 Hour Street Outreach' },
    { name: '24/7 Hotline St. Louis' },
    { id: 'r-100' },
  ])('is accepted with the harmless cells %j', async (cells) => {
    const problems = await findProblems([
      createRow({ is_confidential: 'yes', ...cells }),
    ]);

    expect(problems).toEqual([]);
  });

  it.each([
    'is_confidental',
    'is_cofidential',
    'Confidencial',
    'Private?',
    'Hide address',
    'Do not publish',
    "Don't show address",
    'Address is private',
    'Protected',
    'Safe house',
  ])('is not published under the heading "%s"', async (heading) => {
    const problems = await findProblems([createRow({ [heading]: 'yes' })]);

    expect(problems).toMatchObject([
      {
        rowNumber: 1,
        column: heading,
        message: expect.stringContaining('Did you mean "is_confidential"?'),
      },
    ]);
  });

  describe('with a public copy of the same site', () => {
    const confidentialRow = createRow({ is_confidential: 'yes' });
    const publicRow = createRow({
      id: 'copy',
      name: 'Annex',
      service_types: 'primary_care',
    });

    it('has the copy skipped if it is in a later file', async () => {
      const { feed } = await buildCsv([confidentialRow], [publicRow]);

      expect(JSON.stringify(feed)).not.toContain('Sample St');
    });

    it.each([
      ['an earlier file', [[publicRow], [confidentialRow]]],
      ['the same file', [[publicRow, confidentialRow]]],
    ])('stops the build if the copy is in %s', async (_, files) => {
      const problems = await findProblems(...files);

      expect(problems).toMatchObject([
        { rowNumber: 2, column: 'is_confidential' },
      ]);
    });

    it('allows a copy that the editor marks as not confidential', async () => {
      const problems = await findProblems([
        { ...publicRow, is_confidential: 'no' },
        confidentialRow,
      ]);

      expect(problems).toEqual([]);
    });
  });
});
