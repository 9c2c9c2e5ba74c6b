import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

import {
  createService,
  HSDS_LOCATION,
  setUpPartnerImports,
} from '@test/catalogTool/partnerImports';

const { getPath, writeFile, importHsdsPath, importServices } =
  setUpPartnerImports();

describe('a JSON directory', () => {
  it("gives a service its organization's name, its languages and its cost", async () => {
    const service = createService({
      languages: [{ code: 'ar' }, { name: 'Spanish: español' }],
      cost_options: [{ amount: 0 }, { amount: 5, valid_to: '2020-01-01' }],
    });

    const { resource } = await importServices([service]);

    expect(resource).toMatchObject({
      name: { en: 'Eastside Neighbors - Food pantry' },
      languagesSpoken: ['ar', 'es'],
      costType: 'free',
    });
  });

  it.each([
    ['a page of the API', { contents: [createService()] }],
    [
      'an organization',
      { name: 'Eastside Neighbors', services: [createService()] },
    ],
    [
      'a service at a location',
      [{ location: HSDS_LOCATION, service: createService() }],
    ],
    [
      'an extension with the category',
      [createService({ attributes: null, x_city: { category: 'food' } })],
    ],
  ])('can have %s', async (_, json) => {
    const { resource } = await importServices(json);

    expect(resource.street).toBe('100 N Sample St');
  });

  it('never gives a fax or TTY number', async () => {
    const phones = [
      { number: '312-555-0101', type: 'fax' },
      { number: '312-555-0102', type: 'textphone' },
      { number: '312-555-0103', description: 'TTY line' },
      { number: '312-555-0104', type: 'text' },
      { number: '312-555-0105', extension: 12 },
    ];

    const { resource } = await importServices([createService({ phones })]);

    expect(resource).toMatchObject({
      phone: '+13125550105 ext. 12',
      textNumber: '+13125550104',
    });
  });

  it.each([
    { status: 'inactive' },
    { status: 'defunct' },
    { status: 'temporarily closed' },
    { attributes: [{ taxonomy_term: { name: 'Pets' } }] },
  ])('leaves out a service with %j', async (overrides) => {
    const { resources } = await importServices([
      createService(),
      createService({ id: 'service-2', name: 'Other', ...overrides }),
    ]);

    expect(resources).toHaveLength(1);
  });

  it("lists a service with no location for the directory's state", async () => {
    const helpline = createService({
      id: 'service-2',
      name: 'Helpline',
      service_at_locations: [],
    });

    const { resources } = await importServices([createService(), helpline]);

    expect(resources).toContainEqual(
      expect.objectContaining({ serviceStates: ['IL'] }),
    );
  });

  it("keeps no shelter's address, in a repeated import either", async () => {
    const shelter = createService({
      attributes: [{ taxonomy_term: { name: 'Beds' } }],
    });
    await importServices([shelter]);

    const { outputText, resource } = await importServices([shelter]);

    expect(outputText).not.toMatch(/Sample|60601/);
    expect(resource.serviceTypeIds).toEqual(['emergency_shelter']);
  });

  it('keeps an id when a service is renamed', async () => {
    const oldEdition = await importServices([createService()]);

    const newEdition = await importServices([
      createService({ name: 'Market' }),
    ]);

    expect(newEdition.resource.id).toBe(oldEdition.resource.id);
  });

  it.each([
    ['[{"id": "a", "na', 'cut short'],
    ['{"error": "Not found"}', 'No Open Referral services'],
  ])('is refused if it is %s', async (text, expectedMessage) => {
    await expect(
      importHsdsPath(writeFile('services.json', text)),
    ).rejects.toThrow(expectedMessage);
  });
});

describe('a CSV package', () => {
  const COMMON_TABLES = {
    'organizations.csv': 'id,name\n1,Eastside Neighbors',
    'locations.csv': 'id,organization_id\n1,1',
  };
  const TABLES_BY_VERSION = {
    '1.0': {
      'services.csv':
        'id,location_id,name,status,taxonomy_ids\n1,1,Pantry,,"7, 8"',
      'taxonomy.csv': 'taxonomy_id,name\n8,Food',
      'addresses.csv':
        'id,location_id,address_1,city,state_province,postal_code\n1,1,100 N Sample St,Chicago, IL ,60601',
      'phones.csv':
        'id,location_id,number,number_type\n1,1,312-555-0101,fax\n2,1,312-555-0199,voice',
      'regular_schedules.csv':
        'id,location_id,weekday,opens_at,closes_at\n1,1,Monday,8:00am,1:00pm',
    },
    '1.1': {
      'services.csv': 'id,organization_id,name\n1,1,Pantry',
      'services_at_location.csv': 'id,service_id,location_id\n1,1,1',
      'services_taxonomy.csv': 'id,service_id,taxonomy_id\n1,1,8',
      'taxonomy.csv': 'id,name\n8,Food',
      'physical_addresses.csv':
        'id,location_id,address_1,postal_code\n1,1,100 N Sample St,60601',
      'postal_addresses.csv':
        'id,location_id,address_1,postal_code\n1,1,9 Home Ln,60602',
      'phones.csv': 'id,organization_id,number\n1,1,312-555-0199',
      'regular_schedules.csv':
        'id,service_id,weekday,opens_at,closes_at\n1,1,1,08:00,13:00',
    },
    '2.0': {
      'services.csv': 'id,organization_id,name,status\n1,1,Pantry,active',
      'services_at_location.csv': 'id,service_id,location_id\n1,1,1',
      'service_attributes.csv': 'id,service_id,taxonomy_term_id\n5,1,8',
      'other_attributes.csv':
        'id,link_id,link_type,taxonomy_term_id\n6,1,location,9',
      'taxonomy_terms.csv': 'id,term,taxonomy\n8,Food,Local\n9,Beds,Local',
      'physical_addresses.csv':
        'id,location_id,address_1,postal_code\n1,1,100 N Sample St,60601',
      'phones.csv':
        'id,service_at_location_id,number,type\n1,1,312-555-0101,fax\n2,1,312-555-0199,voice',
      'schedules.csv':
        'id,service_id,freq,byday,opens_at,closes_at\n1,1,WEEKLY,MO,08:00,13:00',
    },
    '3.0': {
      'services.csv': 'id,organization_id,name,status\n1,1,Pantry,active',
      'service_at_location.csv': 'id,service_id,location_id\n1,1,1',
      'attributes.csv':
        'id,link_id,link_entity,taxonomy_term_id\n1,1,service,8\n2,1,location,9',
      'taxonomy_terms.csv': 'id,name,taxonomy_id\n8,Food,8\n9,Beds,8',
      'taxonomies.csv': 'id,name\n8,Local terms',
      'addresses.csv':
        'id,location_id,address_1,postal_code,address_type\n1,1,9 Home Ln,60602,postal\n2,1,100 N Sample St,60601,physical',
      'phones.csv':
        'id,service_id,location_id,number\n1,1,2,312-555-0101\n2,1,1,312-555-0199',
      'schedules.csv':
        'id,service_at_location_id,freq,byday,opens_at,closes_at\n1,1,WEEKLY,MO,08:00:00,13:00:00',
      'languages.csv': '',
    },
  };
  const EXPECTED_RESOURCE = {
    name: { en: 'Eastside Neighbors - Pantry' },
    serviceTypeIds: ['food_pantry'],
    street: '100 N Sample St',
    phone: '+13125550199',
    schedule: 'Mo 08:00-13:00',
  };

  it.each(Object.entries(TABLES_BY_VERSION))(
    'of version %s is joined into services',
    async (_, tables) => {
      for (const [fileName, text] of Object.entries({
        ...COMMON_TABLES,
        ...tables,
      })) {
        writeFile(`package/${fileName}`, text);
      }

      const { resource } = await importHsdsPath(getPath('package'));

      expect(resource).toMatchObject(EXPECTED_RESOURCE);
    },
  );

  it('can be zipped', async () => {
    const tables = { ...COMMON_TABLES, ...TABLES_BY_VERSION['3.0'] };
    const bytes = zipSync({
      export: mapValues(tables, (text) => strToU8(text)),
    });

    const { resource } = await importHsdsPath(writeFile('package.zip', bytes));

    expect(resource).toMatchObject(EXPECTED_RESOURCE);
  });
});
