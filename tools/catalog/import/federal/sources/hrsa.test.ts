import { setUpFederalImport } from '@test/catalogTool/federalImport';
import {
  CLINIC,
  HRSA_LATITUDE,
  HRSA_SETTING,
} from '@test/catalogTool/federalRecords';

import { hrsaSource } from './hrsa';

const importFiles = setUpFederalImport(hrsaSource);

describe('importing HRSA sites', () => {
  it('converts a clinic', async () => {
    const { resources } = await importFiles([CLINIC]);

    expect(resources).toMatchObject([
      {
        id: 'hrsa-bps-h80-000001',
        name: { en: 'Sample Family Community Health Center' },
        serviceTypeIds: ['primary_care'],
        street: '100 N Sample St',
        city: 'Chicago',
        zip: '60601',
        lat: 41.88,
        lon: -87.63,
        phone: '+13125550199 ext. 12',
        website: 'https://www.example.org',
        costType: 'sliding_scale',
        updatedAt: '2026-11-03T00:00:00Z',
      },
    ]);
  });

  it.each([
    [{ [HRSA_SETTING]: 'Domestic Violence' }, 'domestic-violence'],
    [{ 'Site Name': 'Sample DV Program' }, 'domestic-violence'],
    [{ 'Site Name': "SAMPLE WOMEN'S SHELTER" }, 'domestic-violence'],
    [{ 'Site Name': 'Sample Shelterhouse' }, 'domestic-violence'],
    [{ 'Site Name': 'Clinic at Sample House' }, 'possible shelter'],
    [{ 'Site Name': 'Zelda’s Place' }, 'possible shelter'],
    [{ 'Site Name': 'Sample Navigation Center' }, 'possible shelter'],
    [{ 'Site Name': 'Sample Mobile Health Unit' }, 'mobile'],
    [{ [HRSA_SETTING]: 'School' }, 'school'],
    [{ 'Site Name': 'Sample Elementary SBHC' }, 'school'],
    [{ [HRSA_SETTING]: 'Transitional Care in Carceral Setting' }, 'jail'],
    [{ [HRSA_SETTING]: 'Nursing Home' }, 'nursing home'],
    [{ 'Health Center Location Type Description': 'Mobile Van' }, 'mobile'],
    [{ 'Health Center Location Type Description': 'Seasonal' }, 'seasonal'],
    [{ 'Health Center Type Description': 'Administrative' }, 'administrative'],
    [{ 'Site Name': 'Sample Pharmacy' }, 'pharmacy'],
    [{ 'Site Address': '' }, 'no public address'],
    [{ 'Site Address': 'Undisclosed' }, 'no public address'],
    [{ 'Site Address': '100 North Sample Street Ste 2' }, 'repeats'],
  ])('skips and counts a site with %j', async (overrides, expectedReason) => {
    const site = {
      ...CLINIC,
      'BPHC Assigned Number': 'BPS-H80-000002',
      'Site Address': '5 Oak St',
      ...overrides,
    };

    const { resources, report } = await importFiles([site, CLINIC]);

    expect(resources).toMatchObject([{ id: 'hrsa-bps-h80-000001' }]);
    expect(report).toContain(`1  ${expectedReason}`);
  });

  it("skips a clinic at a shelter's address", async () => {
    const sites = [
      { ...CLINIC, 'Site Address': '5 Oak St' },
      { ...CLINIC, 'BPHC Assigned Number': 'BPS-H80-000002' },
      {
        ...CLINIC,
        'BPHC Assigned Number': 'BPS-H80-000003',
        [HRSA_SETTING]: 'Domestic Violence',
      },
    ];

    const { resources } = await importFiles(sites);

    expect(resources).toMatchObject([{ street: '5 Oak St' }]);
  });

  it.each([
    ['Sample Dental Clinic and Administration', ['dental_care']],
    ['Sample Medical & Behavioral Health', ['primary_care', 'mental_health']],
    ['Sample Clinic of West Mobile', ['primary_care']],
    ['Sample Clinic on School Street', ['primary_care']],
    ['Sample Clinic - House Springs', ['primary_care']],
    ['SCH Sample Clinic', ['primary_care']],
    ['Sample Recovery Clinic', ['substance_use']],
    ['=Clinic()', ['primary_care']],
  ])('lists "%s" with the service types %j', async (name, serviceTypeIds) => {
    const { resources } = await importFiles([{ ...CLINIC, 'Site Name': name }]);

    expect(resources).toMatchObject([{ name: { en: name }, serviceTypeIds }]);
  });

  it.each([
    ['website', { 'Site Web Address': 'info@example.org' }],
    ['phone', { 'Site Telephone Number': '312-000-0000' }],
    ['zip', { 'Site Postal Code': '00000' }],
  ])('keeps a site without its faulty %s', async (field, overrides) => {
    const { resources } = await importFiles([{ ...CLINIC, ...overrides }]);

    expect(resources[0]).not.toHaveProperty(field);
  });

  it.each([
    ['missing', ''],
    ['far from its ZIP code', '39.8'],
  ])(
    'pins a site at its ZIP code if its coordinates are %s',
    async (_, lat) => {
      const { resources } = await importFiles([
        { ...CLINIC, [HRSA_LATITUDE]: lat },
      ]);

      expect(resources).toMatchObject([
        { zip: '60601', isLocationApproximate: true },
      ]);
    },
  );

  it('keeps the coordinates of a site whose ZIP code is in another city', async () => {
    const { resources } = await importFiles([
      { ...CLINIC, 'Site Postal Code': '62701' },
    ]);

    expect(resources).toMatchObject([{ city: 'Chicago', lat: 41.88 }]);
  });

  it.each([
    ['Oak Street', 'Lakeshore Health Network - Oak Street'],
    ['LHN - Oak Street', 'Lakeshore Health Network - Oak Street'],
    ['Pat Example, DDS', 'Lakeshore Health Network'],
  ])(
    'names the site "%s" after its organization',
    async (name, expectedName) => {
      const { resources } = await importFiles([
        { ...CLINIC, 'Site Name': name },
      ]);

      expect(resources[0].name.en).toBe(expectedName);
    },
  );

  it('keeps the id of a repeated site as an alias, in any order of the rows', async () => {
    const repeat = { ...CLINIC, 'BPHC Assigned Number': 'BPS-H80-000002' };

    const { resources } = await importFiles([repeat, CLINIC]);

    expect(resources).toMatchObject([
      { id: 'hrsa-bps-h80-000001', aliasIds: ['hrsa-bps-h80-000002'] },
    ]);
  });
});
