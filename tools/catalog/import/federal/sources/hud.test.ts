import { setUpFederalImport } from '@test/catalogTool/federalImport';
import { HOUSING_AGENCY } from '@test/catalogTool/federalRecords';

import { hudSource } from './hud';

const importFiles = setUpFederalImport(hudSource);

function importAgencies(...overrides) {
  return importFiles(
    JSON.stringify(
      overrides.map((fields) => ({ ...HOUSING_AGENCY, ...fields })),
    ),
  );
}

describe('importing HUD agencies', () => {
  it('converts an agency', async () => {
    const { resources } = await importAgencies({});

    expect(resources).toMatchObject([
      {
        id: 'hud-90001',
        name: { en: 'Sample Housing Services' },
        serviceTypeIds: ['housing_assistance'],
        street: '100 N Sample St',
        phone: '+13125550199 ext. 229',
        languagesSpoken: ['en', 'es', 'ase', 'ht'],
      },
    ]);
  });

  it.each([
    [{ services: 'PPC,HIC' }, 'no service'],
    [{ agc_STATUS: 'C' }, 'closed'],
    [{ counslg_METHOD: 'Phone Counseling Only' }, 'mobile, online'],
  ])(
    'skips and counts an agency with %j',
    async (overrides, expectedReason) => {
      const { resources, report } = await importAgencies(
        {},
        { agcid: '90002', ...overrides },
      );

      expect(resources).toHaveLength(1);
      expect(report).toContain(`1  ${expectedReason}`);
    },
  );

  it.each(['N/A', 'http://site.notavailable.org'])(
    'reads the website %s as no value',
    async (weburl) => {
      const { resources } = await importAgencies({ weburl });

      expect(resources[0]).not.toHaveProperty('website');
    },
  );

  it('refuses a list that was cut short', async () => {
    await expect(
      importFiles(JSON.stringify([HOUSING_AGENCY]).slice(0, -9)),
    ).rejects.toThrow('cut short');
  });
});
