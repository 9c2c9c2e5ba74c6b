import { createRow, setUpWorkspace } from '@test/catalogTool/spreadsheets';

const { buildResource, findProblems } = setUpWorkspace();

const NO_ADDRESS = {
  street: '',
  city: '',
  state: '',
  zip: '',
  lat: '',
  lon: '',
};

describe('a spreadsheet row', () => {
  it('becomes a feed record', async () => {
    const resource = await buildResource({ name_es: 'Centro Eastside' });

    expect(resource).toStrictEqual({
      id: 'eastside',
      name: { en: 'Eastside Learning Center', es: 'Centro Eastside' },
      categoryIds: ['education'],
      serviceTypeIds: ['english_classes'],
      lat: 41.88,
      lon: -87.63,
      street: '100 N Sample St',
      city: 'Chicago',
      state: 'IL',
      zip: '60601',
      phone: '+13125550199',
      languagesSpoken: [],
      nationwide: false,
      updatedAt: '2026-12-01T00:00:00Z',
    });
  });

  it('takes its city, state and approximate coordinates from the ZIP code', async () => {
    const resource = await buildResource({
      city: '',
      state: '',
      lat: '',
      lon: '',
    });

    expect(resource).toMatchObject({
      city: 'Chicago',
      state: 'IL',
      lat: 41.8858,
      lon: -87.6181,
      isLocationApproximate: true,
    });
  });

  it.each([
    ['02108-1234', '02108'],
    ["'02108", '02108'],
    ['="02108"', '02108'],
  ])('reads the ZIP code %s as %s', async (zip, expectedZip) => {
    const resource = await buildResource({ ...NO_ADDRESS, zip });

    expect(resource.zip).toBe(expectedZip);
  });

  it.each([
    [{ zip: '2108', city: 'Boston' }, '02108'],
    [{ zip: '901', state: 'PR' }, '00901'],
    [{ zip: '21081234', state: 'MA' }, '02108'],
  ])('restores the leading zeros of %j', async (cells, expectedZip) => {
    const resource = await buildResource({ ...NO_ADDRESS, ...cells });

    expect(resource.zip).toBe(expectedZip);
  });

  it.each([
    [
      { service_types: 'Food pantry; DENTIST, food_bank;' },
      {
        serviceTypeIds: ['food_pantry', 'dental_care', 'food_bank'],
        categoryIds: ['housing_food', 'health'],
      },
    ],
    [{ ...NO_ADDRESS, service_area: 'Nationwide' }, { nationwide: true }],
    [
      { ...NO_ADDRESS, service_area: 'il; Wisconsin' },
      { nationwide: false, serviceStates: ['IL', 'WI'] },
    ],
    [
      { ...NO_ADDRESS, service_area: 'Washington, DC' },
      { serviceStates: ['DC'] },
    ],
    [
      { ...NO_ADDRESS, service_area: 'MD; Washington D.C.; Washington' },
      { serviceStates: ['MD', 'DC', 'WA'] },
    ],
    [
      { street: '100 N Sample St, P.O. Box 875' },
      { street: '100 N Sample St' },
    ],
    [{ street: '12 Box Elder Rd' }, { street: '12 Box Elder Rd' }],
    [{ languages: 'ASL; Mixteco' }, { languagesSpoken: ['ase', 'mix'] }],
    [{ languages: 'Bangla' }, { languagesSpoken: ['bn'] }],
    [{ name_ar: 'YMCA' }, { name: { ar: 'YMCA' } }],
    [{ alias_ids: 'old-1; old-2' }, { aliasIds: ['old-1', 'old-2'] }],
    [{ Status: 'Open' }, { id: 'eastside' }],
    [{ 'Name (Spanish)': 'Centro' }, { name: { es: 'Centro' } }],
    [{ state: 'Illinois' }, { state: 'IL' }],
    [
      { lat: '41,88', lon: '−87,63' },
      { lat: 41.88, lon: -87.63 },
    ],
    [
      { lat: '41.88° N', lon: '87.63° W' },
      { lat: 41.88, lon: -87.63 },
    ],
    [{ phone: '1 (312) 555.0199' }, { phone: '+13125550199' }],
    [{ phone: '312-555-0199 (ext. 212)' }, { phone: '+13125550199 ext. 212' }],
    [{ phone: '2-1-1' }, { phone: '211' }],
    [
      { website: 'WWW.Example.org/Help' },
      { website: 'https://www.example.org/Help' },
    ],
    [{ website: 'http://example.org' }, { website: 'http://example.org' }],
    [
      { languages: 'EN, Spanish; Farsi; spa; sv' },
      { languagesSpoken: ['en', 'es', 'fa', 'sv'] },
    ],
    [
      { languages: 'Dari/Pashto and Mandarin' },
      { languagesSpoken: ['prs', 'ps', 'zh'] },
    ],
    [{ cost: 'Free*' }, { costNote: { en: 'Free*' } }],
    [{ cost: '12.5' }, { costNote: { en: '$12.50' } }],
    [{ cost: 'Sliding Scale' }, { costType: 'sliding_scale' }],
    [{ cost: 'Free for children' }, { costNote: { en: 'Free for children' } }],
    [{ sources: 'orr;doj' }, { sourceName: 'Office of Refugee Resettlement' }],
    [{ sources: 'Sample Aid, Inc.; orr' }, { sourceName: 'Sample Aid, Inc.' }],
    [
      { name: ' \u200eEastside\u00a0\nCenter ' },
      { name: { en: 'Eastside Center' } },
    ],
  ])('reads %j', async (cells, expectedFields) => {
    expect(await buildResource(cells)).toMatchObject(expectedFields);
  });

  it.each(['P.O. Box 875', 'PO BOX #875', 'HC 1, Box 875'])(
    'is listed for its town with the street %s',
    async (street) => {
      const resource = await buildResource({ street });

      expect(resource).not.toHaveProperty('street');
      expect(resource).toMatchObject({
        city: 'Chicago',
        isLocationApproximate: true,
      });
    },
  );

  it.each(['-', 'N/A'])('treats "%s" as an empty cell', async (website) => {
    expect(await buildResource({ website })).not.toHaveProperty('website');
  });

  it.each([
    [{ id: '' }, 'id', 'empty'],
    [{ name: '' }, 'name', 'empty'],
    [{ service_types: ';' }, 'service_types', 'lists nothing'],
    [
      { service_types: 'food_pantyr' },
      'service_types',
      'Did you mean "food_pantry"?',
    ],
    [
      { service_types: 'lawyer' },
      'service_types',
      'Did you mean "immigration_lawyer"?',
    ],
    [
      { service_types: 'fod_pantry; dentst' },
      'service_types',
      'Did you mean "dental_care"?',
    ],
    [NO_ADDRESS, 'zip', 'service_area'],
    [{ service_area: 'Cook County' }, 'service_area', 'not a state'],
    [
      { service_area: 'nationwide', phone: '' },
      'phone',
      'Add a phone or a website',
    ],
    [{ state: 'XX' }, 'state', 'two-letter code'],
    [{ zip: '10001' }, 'zip', 'is in New York, NY, not in IL'],
    [{ zip: '00000' }, 'zip', 'not found'],
    [{ phone: '312-555-O142' }, 'phone', 'not a phone number'],
    [{ phone: '312-555-1OOO' }, 'phone', 'not a phone number'],
    [{ ...NO_ADDRESS, zip: '6060' }, 'zip', 'lacks a digit'],
    [{ ...NO_ADDRESS, city: 'Chicago', zip: '6060' }, 'zip', 'lacks a digit'],
    [{ service_area: 'OR, Washington, DC' }, 'service_area', 'one area or two'],
    [{ phone: '+3125550199' }, 'phone', 'another country'],
    [{ phone: '1-900-555-0199' }, 'phone', 'premium number'],
    [{ street: 'PO Box 875', phone: '' }, 'phone', 'Add a phone or a website'],
    [{ status: 'Checked' }, 'status', 'Write open or closed'],
    [{ zip: '606011' }, 'zip', 'five digits'],
    [{ lon: '87.63' }, 'lon', 'minus sign is missing. Write -87.63'],
    [{ lat: '-87.63', lon: '41.88' }, 'lat', 'swapped'],
    [{ lat: '39.8' }, 'lat', '144 miles from ZIP code 60601'],
    [
      {
        city: 'Framingham',
        state: 'MA',
        zip: '01702',
        lat: '42.8',
        lon: '-71',
      },
      'lat',
      'miles from ZIP code 01702',
    ],
    [{ zip: '', lat: '0', lon: '0' }, 'lat', 'outside IL'],
    [{ lat: '418.858' }, 'lat', 'not a coordinate'],
    [{ lon: '' }, 'lon', 'both lat and lon'],
    [{ phone: '555-0199' }, 'phone', 'area code'],
    [{ phone: '3.12556E+09' }, 'phone', 'Excel shortened'],
    [{ website: 'help@example.org' }, 'website', 'e-mail'],
    [{ website: 'javascript:alert(1)' }, 'website', 'not a website'],
    [{ languages: 'Spansh' }, 'languages', 'not a known language'],
    [{ description_es: 'Clases' }, 'description', 'Add the English text'],
    [{ name_ar: '???? ??????' }, 'name_ar', 'CSV UTF-8'],
    [{ name: 'ClÃ¡sica' }, 'name', 'wrong encoding'],
    [{ name: 'Nińos' }, 'name', 'wrong encoding'],
    [{ name: '#REF!' }, 'name', 'Excel error'],
  ])('reports %j in column %s', async (cells, column, expectedText) => {
    const problems = await findProblems([createRow(cells)]);

    expect(problems).toMatchObject([
      { rowNumber: 2, column, message: expect.stringContaining(expectedText) },
    ]);
  });
});
