import { setUpFederalImport } from '@test/catalogTool/federalImport';
import { LIBRARY } from '@test/catalogTool/federalRecords';
import { formatRows } from '@test/catalogTool/spreadsheets';

import { imlsSource } from './imls';

const importFiles = setUpFederalImport(imlsSource);

describe('importing IMLS outlets', () => {
  it('converts a library from Windows-1252', async () => {
    const { resources } = await importFiles(
      Buffer.from(formatRows([LIBRARY]), 'latin1'),
    );

    expect(resources).toMatchObject([
      {
        id: 'imls-il9999-002',
        name: { en: 'Peña Memorial Library' },
        serviceTypeIds: ['public_library'],
        street: '100 North Sample Street',
        phone: '+13125550188',
        lat: 41.88,
        lon: -87.63,
      },
    ]);
  });

  it.each([
    [{ C_OUT_TY: 'BS' }, 'mobile'],
    [{ C_OUT_TY: 'BM' }, 'mobile'],
    [{ STATSTRU: '23' }, 'closed'],
    [{ LIBNAME: 'SAMPLE COUNTY JAIL LIBRARY' }, 'jail'],
    [{ LIBNAME: 'SAMPLE SCHOOL/COMMUNITY LIBRARY' }, 'school'],
    [{ ADDRESS: '-1' }, 'no public address'],
  ])(
    'skips and counts an outlet with %j',
    async (overrides, expectedReason) => {
      const outlet = { ...LIBRARY, FSCS_SEQ: '003', ...overrides };

      const { resources, report } = await importFiles([outlet, LIBRARY]);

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
    const { resources } = await importFiles([
      { ...LIBRARY, LIBNAME: sourceName },
    ]);

    expect(resources[0].name.en).toBe(expectedName);
  });

  it.each(['-1', '-3', '-4'])(
    'reads the phone %s as no value',
    async (code) => {
      const { resources } = await importFiles([{ ...LIBRARY, PHONE: code }]);

      expect(resources[0]).not.toHaveProperty('phone');
    },
  );
});
