import { setUpFederalImport } from '@test/catalogTool/federalImport';
import { DISTRICT, DISTRICT_GEOCODE } from '@test/catalogTool/federalRecords';

import { schoolDistrictSource } from './schoolDistricts';

const importFiles = setUpFederalImport(schoolDistrictSource);

describe('importing school districts', () => {
  it('converts a district with its geocode', async () => {
    const { resources } = await importFiles([DISTRICT_GEOCODE], [DISTRICT]);

    expect(resources).toMatchObject([
      {
        id: 'school-districts-0199999',
        name: { en: 'Sampleton School District' },
        serviceTypeIds: ['school_enrollment'],
        street: '100 N Sample St',
        lat: 41.88,
        updatedAt: '2025-10-01T00:00:00Z',
      },
    ]);
  });

  it('keeps the id and the geocode after Excel strips leading zeros', async () => {
    const { resources } = await importFiles(
      [{ ...DISTRICT, LEAID: '199999' }],
      [DISTRICT_GEOCODE],
    );

    expect(resources).toMatchObject([
      { id: 'school-districts-0199999', lat: 41.88 },
    ]);
  });

  it.each([
    ['has moved', { STREET: '5 Oak St' }],
    ['has no geocode', { LEAID: '0100001' }],
  ])('pins an office that %s at its ZIP code', async (_, overrides) => {
    const { resources } = await importFiles(
      [DISTRICT],
      [{ ...DISTRICT_GEOCODE, ...overrides }],
    );

    expect(resources[0].isLocationApproximate).toBe(true);
  });

  it.each([
    [{ LEA_TYPE: '7' }, 'not open to everyone'],
    [{ UPDATED_STATUS: '2' }, 'closed'],
    [{ OPERATIONAL_SCHOOLS: '0' }, 'no service'],
    [{ LEA_NAME: 'Sample Virtual School' }, 'mobile, online'],
  ])(
    'skips and counts a district with %j',
    async (overrides, expectedReason) => {
      const { resources, report } = await importFiles(
        [DISTRICT, { ...DISTRICT, LEAID: '0100001', ...overrides }],
        [DISTRICT_GEOCODE],
      );

      expect(resources).toHaveLength(1);
      expect(report).toContain(`1  ${expectedReason}`);
    },
  );

  it.each([
    ['Sample County', 'Sample County School District'],
    ['Sampleton CUSD 9', 'Sampleton School District 9'],
    ['Sample Unified District (4403)', 'Sample Unified School District'],
    [
      'Sample School District No. 2 in the county of El Paso a',
      'Sample School District No. 2',
    ],
    ['RSU 99', 'Regional School Unit 99 - Chicago'],
    ['Sampleton Public Schools', 'Sampleton Public Schools'],
  ])('lists "%s" as "%s"', async (name, expectedName) => {
    const { resources } = await importFiles(
      [{ ...DISTRICT, LEA_NAME: name }],
      [DISTRICT_GEOCODE],
    );

    expect(resources[0].name.en).toBe(expectedName);
  });
});
