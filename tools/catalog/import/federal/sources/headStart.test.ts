import { setUpFederalImport } from '@test/catalogTool/federalImport';
import { HEAD_START_SITE } from '@test/catalogTool/federalRecords';

import { headStartSource } from './headStart';

const importFiles = setUpFederalImport(headStartSource);

describe('importing Head Start sites', () => {
  it('converts a site', async () => {
    const { resources } = await importFiles([HEAD_START_SITE]);

    expect(resources).toMatchObject([
      {
        name: { en: 'Sampleton Head Start' },
        serviceTypeIds: ['early_childhood'],
        street: '100 N Sample St',
        phone: '+13125550199 ext. 255',
        costType: 'free',
        sourceName: 'Office of Head Start',
      },
    ]);
  });

  it.each([
    [{ status: 'Closed' }, 'closed'],
    [{ status: 'Not Reported' }, 'type or status not reported'],
    [{ program_type: '5' }, 'not open to everyone'],
    [{ service_location_name: 'Sample Family Shelter' }, 'domestic-violence'],
    [{ service_location_name: 'Sample Correctional Center' }, 'jail'],
    [{ service_location_name: 'Sample Home-Based' }, 'private home'],
    [
      { service_location_name: 'Pat Example', funded_slots: '4' },
      'private home',
    ],
    [{ service_location_name: 'Administrative Office' }, 'administrative'],
  ])('skips and counts a site with %j', async (overrides, expectedReason) => {
    const site = {
      ...HEAD_START_SITE,
      address_line_one: '5 Oak St',
      ...overrides,
    };

    const { resources, report } = await importFiles([site, HEAD_START_SITE]);

    expect(resources).toMatchObject([{ street: '100 N Sample St' }]);
    expect(report).toContain(`1  ${expectedReason}`);
  });

  it.each([
    [{ service_location_name: 'SAMPLETON' }, 'Sampleton Head Start'],
    [{ service_location_name: 'Sampleton EHS' }, 'Sampleton Early Head Start'],
    [
      { service_location_name: 'Sampleton Elementary School' },
      'Head Start at Sampleton Elementary School',
    ],
    [{ program_type: '3' }, 'Sampleton Migrant and Seasonal Head Start'],
  ])('lists a site with %j as "%s"', async (overrides, expectedName) => {
    const { resources } = await importFiles([
      { ...HEAD_START_SITE, ...overrides },
    ]);

    expect(resources[0].name.en).toBe(expectedName);
  });

  it('lists the programs at one address once', async () => {
    const earlyProgram = {
      ...HEAD_START_SITE,
      program_type: '2',
      service_location_name: 'Sampleton EHS',
    };

    const { resources } = await importFiles([earlyProgram, HEAD_START_SITE]);

    expect(resources).toMatchObject([{ name: { en: 'Sampleton Head Start' } }]);
  });

  it('keeps the id when a later edition changes the grant, name and spelling', async () => {
    const firstImport = await importFiles([HEAD_START_SITE]);

    const { resources } = await importFiles([
      {
        ...HEAD_START_SITE,
        grant_Number: '05CH000002',
        service_location_name: 'Sampleton Center',
        address_line_one: '100 North Sample Street',
      },
    ]);

    expect(resources[0].id).toBe(firstImport.resources[0].id);
  });

  it("uses the site's phone if the registration phone is truncated", async () => {
    const { resources } = await importFiles([
      { ...HEAD_START_SITE, registration_phone_number: '(1) 312-555' },
    ]);

    expect(resources[0].phone).toBe('+13125550100');
  });
});
