import { setUpFederalImport } from '@test/catalogTool/federalImport';
import { COLLEGE, COLLEGE_OFFERINGS } from '@test/catalogTool/federalRecords';

import { collegeSource } from './colleges';

const importFiles = setUpFederalImport(collegeSource);

describe('importing colleges', () => {
  it('converts a college that teaches English', async () => {
    const { resources } = await importFiles([COLLEGE], [COLLEGE_OFFERINGS]);

    expect(resources).toMatchObject([
      {
        id: 'colleges-999001',
        serviceTypeIds: ['english_classes'],
        phone: '+13125550199 ext. 1357',
      },
    ]);
  });

  it("publishes neither a cost nor the president's name", async () => {
    const { resources } = await importFiles([COLLEGE], [COLLEGE_OFFERINGS]);

    expect(JSON.stringify(resources)).not.toMatch(/cost|Pat Example/);
  });

  it('claims no English classes for a college that reports only adult education', async () => {
    const { resources } = await importFiles(
      [COLLEGE],
      [{ ...COLLEGE_OFFERINGS, NONCRDT7: '0', NONCRDT5: '1' }],
    );

    expect(resources[0].serviceTypeIds).toEqual(['adult_education']);
  });

  it.each([
    [{ CONTROL: '3' }, 'for-profit'],
    [{ INSTCAT: '2' }, 'not open to everyone'],
    [{ CYACTIVE: '3' }, 'closed'],
    [{ SECTOR: '0' }, 'administrative'],
    [{ UNITID: '999002' }, 'no service'],
  ])(
    'skips and counts a college with %j',
    async (overrides, expectedReason) => {
      const { resources, report } = await importFiles(
        [COLLEGE, { ...COLLEGE, ...overrides }],
        [COLLEGE_OFFERINGS],
      );

      expect(resources).toHaveLength(1);
      expect(report).toContain(`1  ${expectedReason}`);
    },
  );
});
