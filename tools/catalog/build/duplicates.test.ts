import { createRow, setUpWorkspace } from '@test/catalogTool/spreadsheets';

const { buildCsv } = setUpWorkspace();

function createLaterRow(overrides) {
  return createRow({ id: 'later', phone: '312-555-0100', ...overrides });
}

describe('a row of a later file', () => {
  it.each([
    [
      'another spelling of the name',
      { name: 'THE EASTSIDE LEARNING CENTER, INC.' },
    ],
    ['a branch suffix', { name: 'Eastside Learning Center - Loop' }],
    [
      'another spelling of the street',
      { street: '100 North Sample Street, Suite 4' },
    ],
    ['a misspelled street', { street: '100 N Samples St' }],
    ['another ZIP code of the city', { zip: '60602' }],
    [
      'another name, the same phone and the same category',
      { name: 'ELC', phone: '312-555-0199' },
    ],
  ])('is merged if it has %s', async (_, overrides) => {
    const { feed, duplicates } = await buildCsv(
      [createRow()],
      [createLaterRow(overrides)],
    );

    expect(feed.resources).toMatchObject([{ id: 'eastside' }]);
    expect(duplicates).toHaveLength(1);
  });

  it.each([
    ['another organization in the building', { name: 'Lakeview Tutors' }],
    [
      'the host of the earlier program',
      {
        name: 'Loop Library',
        service_types: 'public_library',
        phone: '312-555-0199',
      },
    ],
    [
      'a department with its own name, service and phone',
      {
        name: 'Eastside Learning Center Legal Services',
        service_types: 'immigration_legal_help',
      },
    ],
    ['another house number', { street: '102 N Sample St' }],
    ['the other end of the street', { street: '100 S Sample St' }],
  ])('is kept if it is %s', async (_, overrides) => {
    const { feed } = await buildCsv([createRow()], [createLaterRow(overrides)]);

    expect(feed.resources).toHaveLength(2);
  });
});

describe('two offices of one organization', () => {
  it.each([
    ['another service', 'immigration_legal_help'],
    ['the same service', 'food_pantry'],
  ])(
    'stay apart in their own suites with their own phones and %s',
    async (_, serviceTypes) => {
      const { feed } = await buildCsv(
        [
          createRow({
            name: 'Catholic Charities',
            service_types: 'food_pantry',
            street: '100 N Sample St, Suite 100',
          }),
        ],
        [
          createLaterRow({
            name: 'Catholic Charities Immigration Legal Services',
            service_types: serviceTypes,
            street: '100 N Sample St, Suite 900',
          }),
        ],
      );

      expect(feed.resources).toHaveLength(2);
    },
  );
});

describe('a merged record', () => {
  async function mergeRows(overrides, laterOverrides) {
    const { feed } = await buildCsv(
      [createRow(overrides)],
      [createLaterRow(laterOverrides)],
    );
    expect(feed.resources).toHaveLength(1);
    return feed.resources[0];
  }

  it('unites the services, with the main one of the earlier row first', async () => {
    const resource = await mergeRows(
      {},
      { service_types: 'job_search;english_classes' },
    );

    expect(resource).toMatchObject({
      serviceTypeIds: ['english_classes', 'job_search'],
      categoryIds: ['education', 'jobs'],
    });
  });

  it('keeps every other id as an alias', async () => {
    const resource = await mergeRows({}, { alias_ids: 'oldest' });

    expect(resource.aliasIds).toEqual(['later', 'oldest']);
  });

  it("keeps the earlier row's facts", async () => {
    const resource = await mergeRows(
      { languages: 'es', cost: 'free' },
      { languages: 'ar', cost: 'low_cost', lat: '41.881' },
    );

    expect(resource).toMatchObject({
      phone: '+13125550199',
      languagesSpoken: ['es'],
      costType: 'free',
      lat: 41.88,
    });
  });

  it('takes the facts that only the later row has', async () => {
    const resource = await mergeRows(
      { lat: '', lon: '' },
      { website: 'example.org', languages: 'ar', cost: 'free' },
    );

    expect(resource).toMatchObject({
      website: 'https://example.org',
      languagesSpoken: ['ar'],
      costType: 'free',
      lat: 41.88,
    });
  });

  it("takes the later row's schedule with its time zone", async () => {
    const resource = await mergeRows({}, { hours: 'Mo-Fr 09:00-17:00' });

    expect(resource).toMatchObject({
      schedule: expect.anything(),
      timeZone: 'America/Chicago',
    });
  });

  it("does not take another service's cost", async () => {
    const resource = await mergeRows(
      {},
      { service_types: 'food_pantry', cost: 'free' },
    );

    expect(resource.costType).toBeUndefined();
  });

  it.each([
    ['', undefined],
    ['low_cost', undefined],
    ['free', 'free'],
  ])(
    'that was free and gains a service of cost "%s" has the cost %s',
    async (cost, expectedCostType) => {
      const resource = await mergeRows(
        { cost: 'free' },
        { service_types: 'adult_education', cost },
      );

      expect(resource.costType).toBe(expectedCostType);
    },
  );

  it('does not reveal a street that the editor left out', async () => {
    const resource = await mergeRows({ street: '', lat: '', lon: '' }, {});

    expect(resource.street).toBeUndefined();
    expect(resource.isLocationApproximate).toBe(true);
  });
});

describe('rows of one file', () => {
  it('are all kept at the same site', async () => {
    const { feed } = await buildCsv([createRow(), createLaterRow()]);

    expect(feed.resources).toHaveLength(2);
  });
});
