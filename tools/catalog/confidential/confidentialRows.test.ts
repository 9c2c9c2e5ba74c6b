import { createRow, setUpWorkspace } from '@test/catalogTool/spreadsheets';

const { buildResource, findProblems } = setUpWorkspace();

describe('a confidential row', () => {
  it.each([
    { is_confidential: 'yes' },
    { is_confidential: 'TRUE' },
    { Confidential: 'x' },
    { 'Is confidential? (yes/no)': 'Y' },
    { street: 'Confidential location' },
    { street: '100 N Sample St (undisclosed)' },
    { street: '100 N Sample St (do not publish)' },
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
    ['description', '1420 Maple Court, Chicago'],
    ['description', 'behind 1420 maple'],
    ['description', 'At 12 Broadway'],
    ['description', 'At 211 Maple Court'],
    ['description', 'At 1985 Maple'],
    ['cost', 'Pay at 7B Elm'],
    ['website', 'example.org/visit/1420-maple-ct'],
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
    { description: 'Help with form I-360.' },
    { description: 'Since 1978. In danger, call 911. Press 2 for Spanish.' },
    { description: 'Text START to 88788, or call 1-800-799-SAFE (7233).' },
    { description: 'For ages 13 to 24.', hours: '9 AM to 5 PM', cost: '$125' },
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
});
