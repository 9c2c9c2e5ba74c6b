import { setUpFederalImport } from '@test/catalogTool/federalImport';
import { MENTAL_HEALTH_CLINIC } from '@test/catalogTool/federalRecords';

import { samhsaSource } from './samhsa';

const importFiles = setUpFederalImport(samhsaSource);

async function importCodes(codeList) {
  const { resources } = await importFiles([
    { ...MENTAL_HEALTH_CLINIC, service_code_info: codeList },
  ]);
  return resources[0];
}

describe('importing SAMHSA clinics', () => {
  it('converts a clinic', async () => {
    const { resources } = await importFiles([MENTAL_HEALTH_CLINIC]);

    expect(resources).toMatchObject([
      {
        name: { en: 'Sample Counseling - Loop Clinic' },
        serviceTypeIds: ['mental_health', 'substance_use'],
        street: '100 North Sample Street, Suite 2',
        isLocationApproximate: true,
        languagesSpoken: ['en', 'es', 'ar'],
        costType: 'sliding_scale',
      },
    ]);
  });

  it.each([
    [{ service_code_info: 'MH * SMOP * SS' }, 'no service'],
    [{ service_code_info: 'MH * OP * PVTP * SS' }, 'for-profit'],
    [{ service_code_info: 'MH * OP * VAMC * SS' }, 'not open to everyone'],
    [{ service_code_info: 'MH * OP RES * SS' }, 'possible shelter'],
    [{ service_code_info: 'MH * OP * PALIP' }, 'no help with the cost'],
    [{ street1: '- - -' }, 'no public address'],
    [{ street1: '--' }, 'no public address'],
    [{ name2: 'Family Violence Program' }, 'domestic-violence'],
  ])('skips and counts a clinic with %j', async (overrides, expectedReason) => {
    const { resources, report } = await importFiles([
      MENTAL_HEALTH_CLINIC,
      { ...MENTAL_HEALTH_CLINIC, street1: '5 Oak St', ...overrides },
    ]);

    expect(resources).toHaveLength(1);
    expect(report).toContain(`1  ${expectedReason}`);
  });

  it('claims no sliding scale for a clinic that has only payment assistance', async () => {
    expect(await importCodes('MH * OP * PA')).not.toHaveProperty('costType');
  });

  it('says so if a clinic sees no adults', async () => {
    const { name } = await importCodes('MH * OP * SS * CHLD');

    expect(name.en).toContain('for children and teens');
  });
});
