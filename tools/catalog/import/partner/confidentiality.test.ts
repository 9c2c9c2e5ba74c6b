import {
  OTHER_PANTRY,
  PANTRY,
  setUpPartnerImports,
} from '@test/catalogTool/partnerImports';

const { importList } = setUpPartnerImports();

const LOCATION_PATTERN = /Sample|60601|41\.88/;
const SITE = { ...PANTRY, Lat: '41.88', Lon: '-87.63' };

describe('the address of an imported row', () => {
  it.each(['emergency_shelter', 'domestic_violence'])(
    'is left out for the type %s',
    async (serviceTypeId) => {
      const { outputText, resource } = await importList([SITE], {
        serviceTypes: [serviceTypeId],
      });

      expect(outputText).not.toMatch(LOCATION_PATTERN);
      expect(resource).toMatchObject({
        serviceStates: ['IL'],
        phone: '+13125550199',
      });
    },
  );

  it.each([
    { 'Confidential location?': 'Yes' },
    { Confidental: 'ask first' },
    { 'Publish address': 'no' },
    { Category: 'Food; Domestic Violence' },
    { Notes: 'Do not share the address' },
    { Address: '100 N Sample St (confidential)' },
    {
      Confidential: 'x',
      Description: 'Ring at 100 Sample St',
      Website: '100 N Sample St',
    },
  ])('is in neither the output nor the report with %j', async (cells) => {
    const { outputText, report } = await importList([{ ...SITE, ...cells }]);

    expect(outputText + report).not.toMatch(LOCATION_PATTERN);
  });

  it('is kept for a shelter that the list marks as not confidential', async () => {
    const { resource } = await importList([{ ...SITE, Confidential: 'no' }], {
      serviceTypes: ['emergency_shelter'],
    });

    expect(resource.street).toBe('100 N Sample St');
  });

  it('is kept if only the service is confidential', async () => {
    const { resource } = await importList([
      { ...SITE, Description: 'Free and confidential.' },
    ]);

    expect(resource.street).toBe('100 N Sample St');
  });

  it.each([
    ['building', { Address: '100 Sample Street, Suite 2' }],
    ['phone', { Telephone: '(312) 555-0199 x2' }],
    ['organization', { Agency: 'Harbor, Inc.' }],
  ])(
    'is left out if it shares the %s of a confidential row, even a skipped one',
    async (_, cells) => {
      const { resources } = await importList([
        { ...SITE, Agency: 'Harbor', Confidential: 'yes', Status: 'Paused' },
        { ...OTHER_PANTRY, ...cells },
        { 'Site Name': 'Unrelated', Address: '5 Elm St', 'Zip Code': '60602' },
      ]);

      expect(resources.map(({ street }) => street)).toEqual(['5 Elm St']);
    },
  );

  it('is left out if its name resembles that of a confidential row', async () => {
    const { outputText } = await importList([
      { ...OTHER_PANTRY, 'Site Name': 'Willow Bend', Confidential: 'yes' },
      { ...SITE, 'Site Name': 'Willow Bend Thrift Store' },
    ]);

    expect(outputText).not.toMatch(LOCATION_PATTERN);
  });

  it('is no input to the id of a confidential row', async () => {
    const first = await importList([{ ...SITE, Confidential: 'yes' }]);

    const second = await importList([
      { ...SITE, Confidential: 'yes', Address: '5 Elm St' },
    ]);

    expect(second.resource.id).toBe(first.resource.id);
  });
});

describe('a row of which only the name suggests a shelter', () => {
  it.each([
    { 'Site Name': 'Eastside Family Shelter' },
    { 'Site Name': 'Willow House', Hours: '24 hrs' },
  ])(
    'is skipped with %j, and its organization keeps its other sites',
    async (cells) => {
      const { resources } = await importList([
        { ...SITE, ...cells, Agency: 'Harbor' },
        { ...OTHER_PANTRY, Agency: 'Harbor' },
      ]);

      expect(resources.map(({ street }) => street)).toEqual([
        '7 W Example Ave',
      ]);
    },
  );
});
