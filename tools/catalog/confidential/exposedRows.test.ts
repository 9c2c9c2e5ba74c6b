import { createRow, setUpWorkspace } from '@test/catalogTool/spreadsheets';

const { buildResource, findProblems } = setUpWorkspace();

describe('an emergency shelter', () => {
  const shelterCells = { service_types: 'emergency_shelter' };

  it.each([
    {},
    { 'Safe house': 'yes' },
    { street: '', lat: '', lon: '' },
    { service_area: 'IL', description: 'Come to 1420 Maple Court.' },
  ])('stops the build with %j', async (cells) => {
    const problems = await findProblems([
      createRow({ ...shelterCells, ...cells }),
    ]);

    expect(problems).toMatchObject([
      { rowNumber: 2, column: 'is_confidential' },
    ]);
  });

  it('has its address published if is_confidential says no', async () => {
    const resource = await buildResource({
      ...shelterCells,
      is_confidential: 'no',
    });

    expect(resource.street).toBe('100 N Sample St');
  });

  it('needs no answer if it is a phone line', async () => {
    const resource = await buildResource({
      ...shelterCells,
      service_area: 'IL',
    });

    expect(resource).not.toHaveProperty('street');
  });
});

describe('a row beside a confidential one', () => {
  const confidentialRow = createRow({
    id: 'haven',
    name: 'Willow Haven Shelter',
    service_types: 'domestic_violence',
    street: '1420 N Oak St',
    lat: '41.89',
    phone: '312-555-0100',
    website: 'www.example.org/shelter',
  });

  it.each([
    { phone: '(312) 555-0100 ext. 2' },
    { text_number: '312-555-0100' },
    { name: 'The Willow Haven, Inc.' },
    { name: 'Willow Haven Thrift Store' },
    { name: 'Eastside Clinic at Willow Haven' },
    { name: 'Willow Haven', street: '', city: '', state: '', zip: '' },
    { website: 'example.org/classes' },
    { street: '1420 North Oak Street Rear' },
    { street: '', lat: '41.89' },
  ])('stops the build if it has %j', async (cells) => {
    const problems = await findProblems([createRow(cells)], [confidentialRow]);

    expect(problems).toMatchObject([
      {
        column: 'is_confidential',
        message: expect.stringContaining('file2.csv, row 2'),
      },
    ]);
  });

  it('stops the build although the confidential row is closed', async () => {
    const problems = await findProblems([
      { ...confidentialRow, status: 'closed' },
      createRow({ phone: confidentialRow.phone }),
    ]);

    expect(problems).toMatchObject([{ rowNumber: 3 }]);
  });

  it.each([
    ['another organization', {}, {}],
    [
      'a no in is_confidential',
      {},
      { name: 'Willow Haven', is_confidential: 'no' },
    ],
    [
      'the same name in another state',
      {},
      { name: 'Willow Haven', state: 'MA', zip: '02108', lat: '', lon: '' },
    ],
    ['the same short code', { phone: '211' }, { phone: '211' }],
    [
      'only generic words in common',
      { name: 'Illinois Domestic Violence Hotline' },
      { name: 'Illinois Legal Aid' },
    ],
  ])('is published with %s', async (_, confidentialCells, cells) => {
    const problems = await findProblems([
      { ...confidentialRow, ...confidentialCells },
      createRow(cells),
    ]);

    expect(problems).toEqual([]);
  });
});
