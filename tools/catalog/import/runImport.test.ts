import { encode } from 'iconv-lite';

import { formatRows, setUpWorkspace } from '@test/catalogTool/spreadsheets';

import { hrsaImporter } from './hrsa';
import { imlsImporter } from './imls';
import { runImport } from './runImport';

const { buildFiles, getPath, writeFile } = setUpWorkspace();

const SETTING =
  'Health Center Service Delivery Site Location Setting Description';
const LATITUDE = 'Geocoding Artifact Address Primary Y Coordinate';

const CLINIC = {
  'BPHC Assigned Number': 'BPS-H80-000001',
  'Site Name': 'SAMPLE FAMILY CHC',
  'Site Address': '100 N SAMPLE ST',
  'Site City': 'CHICAGO',
  'Site State Abbreviation': 'IL',
  'Site Postal Code': '60601-1234',
  'Site Telephone Number': '312-555-0199 x12',
  'Site Web Address': 'www.example.org',
  [SETTING]: 'All Other Clinic Types',
  'Health Center Location Type Description': 'Permanent',
  'Health Center Type Description': 'Service Delivery Site',
  'Health Center Organization Street Address': '1 Parent Plaza',
  'Geocoding Artifact Address Primary X Coordinate': '-87.63000012',
  [LATITUDE]: '41.88000034',
  'Data Warehouse Record Create Date': '11/03/2026',
  '': '',
};

const LIBRARY = {
  STABR: 'IL',
  FSCSKEY: 'IL9999',
  FSCS_SEQ: '002',
  LIBNAME: 'PEÑA MEMORIAL LIBRARY',
  ADDRESS: '100 NORTH SAMPLE STREET',
  CITY: 'CHICAGO',
  ZIP: '60601',
  PHONE: '3125550199',
  C_OUT_TY: 'CE',
  YR_SUB: '2023',
  STATSTRU: '00',
  LONGITUD: '-87.63',
  LATITUDE: '41.88',
};

/** Imports `rows` and builds the result, as the editor does. */
async function importRows(importer, rows, encoding = 'utf8') {
  const sourcePath = writeFile(
    'source.csv',
    encode(formatRows(rows), encoding),
  );
  const reportLines = await runImport(
    importer,
    sourcePath,
    getPath('imported.csv'),
  );
  const { feed } = await buildFiles(getPath('imported.csv'));
  return { resources: feed.resources, report: reportLines.join('\n') };
}

describe('importing HRSA sites', () => {
  it('converts a clinic', async () => {
    const { resources } = await importRows(hrsaImporter, [CLINIC]);

    expect(resources).toMatchObject([
      {
        id: 'hrsa-bps-h80-000001',
        name: { en: 'Sample Family CHC' },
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
    [{ [SETTING]: 'Domestic Violence' }, 'domestic-violence'],
    [{ 'Site Name': 'Sample DV Program' }, 'domestic-violence'],
    [{ 'Site Name': "SAMPLE WOMEN'S SHELTER" }, 'domestic-violence'],
    [{ 'Site Name': 'Sample Shelterhouse' }, 'domestic-violence'],
    [{ 'Site Name': 'Clinic at Sample House' }, 'possible shelter'],
    [{ 'Site Name': 'Zelda’s Place' }, 'possible shelter'],
    [{ 'Site Name': 'Sample Navigation Center' }, 'possible shelter'],
    [{ 'Site Name': 'Sample Mobile Health Unit' }, 'mobile'],
    [{ [SETTING]: 'School' }, 'school'],
    [{ 'Site Name': 'Sample Elementary SBHC' }, 'school'],
    [{ [SETTING]: 'Transitional Care in Carceral Setting' }, 'jail'],
    [{ [SETTING]: 'Nursing Home' }, 'nursing home'],
    [{ 'Health Center Location Type Description': 'Mobile Van' }, 'mobile'],
    [{ 'Health Center Location Type Description': 'Seasonal' }, 'seasonal'],
    [{ 'Health Center Type Description': 'Administrative' }, 'administrative'],
    [{ 'Site Name': 'Sample Pharmacy' }, 'pharmacy'],
    [{ 'Site Address': '' }, 'no public address'],
    [{ 'Site Address': 'Undisclosed' }, 'no public address'],
    [{ [LATITUDE]: '' }, 'no public address or coordinates'],
    [{ [LATITUDE]: '39.8' }, 'coordinates far'],
    [{ 'Site Address': '100 North Sample Street Ste 2' }, 'repeats'],
  ])('skips and counts a site with %j', async (overrides, expectedReason) => {
    const site = {
      ...CLINIC,
      'BPHC Assigned Number': 'BPS-H80-000002',
      'Site Address': '5 Oak St',
      ...overrides,
    };

    const { resources, report } = await importRows(hrsaImporter, [
      site,
      CLINIC,
    ]);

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
        [SETTING]: 'Domestic Violence',
      },
    ];

    const { resources } = await importRows(hrsaImporter, sites);

    expect(resources).toMatchObject([{ street: '5 Oak St' }]);
  });

  it.each([
    ['Sample Dental Clinic and Administration', ['dental_care']],
    ['Sample Medical & Behavioral Health', ['primary_care', 'mental_health']],
    ['Sample Clinic of West Mobile', ['primary_care']],
    ['Sample Clinic on School Street', ['primary_care']],
    ['Sample Clinic - House Springs', ['primary_care']],
    ['SCH Sample Clinic', ['primary_care']],
    ['=Sample()', ['primary_care']],
  ])('lists "%s" with the service types %j', async (name, serviceTypeIds) => {
    const { resources } = await importRows(hrsaImporter, [
      { ...CLINIC, 'Site Name': name },
    ]);

    expect(resources).toMatchObject([{ name: { en: name }, serviceTypeIds }]);
  });

  it.each([
    ['website', { 'Site Web Address': 'info@example.org' }],
    ['phone', { 'Site Telephone Number': '312-000-0000' }],
    ['zip', { 'Site Postal Code': '00000' }],
  ])('keeps a site without its faulty %s', async (field, overrides) => {
    const { resources } = await importRows(hrsaImporter, [
      { ...CLINIC, ...overrides },
    ]);

    expect(resources[0]).not.toHaveProperty(field);
  });

  it("refuses another publisher's file", async () => {
    await expect(importRows(hrsaImporter, [LIBRARY])).rejects.toThrow(
      '"BPHC Assigned Number" is missing',
    );
  });

  it('refuses to overwrite the source file', async () => {
    const sourcePath = writeFile('source.csv', formatRows([CLINIC]));

    await expect(
      runImport(hrsaImporter, sourcePath, sourcePath),
    ).rejects.toThrow('another name');
  });
});

describe('importing IMLS outlets', () => {
  it('converts a library from Windows-1252', async () => {
    const { resources } = await importRows(
      imlsImporter,
      [LIBRARY],
      'windows-1252',
    );

    expect(resources).toMatchObject([
      {
        id: 'imls-il9999-002',
        name: { en: 'Peña Memorial Library' },
        serviceTypeIds: ['public_library'],
        street: '100 North Sample Street',
        phone: '+13125550199',
        lat: 41.88,
        lon: -87.63,
      },
    ]);
  });

  it.each([
    [{ C_OUT_TY: 'BS' }, 'mobile'],
    [{ C_OUT_TY: 'BM' }, 'mobile or by mail'],
    [{ STATSTRU: '23' }, 'closed'],
    [{ LIBNAME: 'SAMPLE COUNTY JAIL LIBRARY' }, 'jail'],
    [{ LIBNAME: 'SAMPLE SCHOOL/COMMUNITY LIBRARY' }, 'school'],
    [{ ADDRESS: '-1' }, 'no public address'],
  ])(
    'skips and counts an outlet with %j',
    async (overrides, expectedReason) => {
      const outlet = { ...LIBRARY, FSCS_SEQ: '003', ...overrides };

      const { resources, report } = await importRows(imlsImporter, [
        outlet,
        LIBRARY,
      ]);

      expect(resources).toMatchObject([{ id: 'imls-il9999-002' }]);
      expect(report).toContain(`1  ${expectedReason}`);
    },
  );

  it.each([
    ['CORRECTIONVILLE SAMPLE LIBRARY', 'Correctionville Sample Library'],
    ['SHELTER ISLAND SAMPLE LIBRARY', 'Shelter Island Sample Library'],
    ['SAMPLE BRANCH', 'Sample Branch Library'],
    ['SAMPLE PL', 'Sample Public Library'],
  ])('lists "%s" as "%s"', async (sourceName, expectedName) => {
    const { resources } = await importRows(imlsImporter, [
      { ...LIBRARY, LIBNAME: sourceName },
    ]);

    expect(resources[0].name.en).toBe(expectedName);
  });

  it.each(['-1', '-3', '-4'])(
    'reads the phone %s as no value',
    async (code) => {
      const { resources } = await importRows(imlsImporter, [
        { ...LIBRARY, PHONE: code },
      ]);

      expect(resources[0]).not.toHaveProperty('phone');
    },
  );
});
