import { CLINIC } from '@test/catalogTool/federalRecords';
import { setUpRelease } from '@test/catalogTool/release';
import { createHotlineRow, createRow } from '@test/catalogTool/spreadsheets';

const { releaseFiles } = setUpRelease();

const CLINIC_ID = 'hrsa-bps-h80-000001';
const CLINIC_LOCATION_PATTERN = /Sample St|60601|41\.88|87\.63/;

describe('a federal row with the phone of a confidential row', () => {
  const files = {
    'catalog/list.csv': [
      createHotlineRow({
        service_types: 'domestic_violence',
        phone: '312-555-0199',
      }),
    ],
    'imports/clinics.csv': [CLINIC],
  };

  it('is left out, and the report gives its id but not its address', async () => {
    const { ids, report } = await releaseFiles({
      ...files,
      'imports/clinics.csv': [
        { ...CLINIC, 'Site Name': 'Clinic at 100 N Sample St' },
      ],
    });

    expect(ids).toEqual(['hotline']);
    expect(report).toContain(CLINIC_ID);
    expect(report).not.toMatch(CLINIC_LOCATION_PATTERN);
  });

  it('stays out after the confidential row changes its phone', async () => {
    await releaseFiles(files);

    const { ids } = await releaseFiles({
      'catalog/list.csv': [createHotlineRow()],
    });

    expect(ids).toEqual(['hotline']);
  });

  it.each([
    ['no', '100 N Sample St'],
    ['yes', undefined],
  ])(
    'is settled by a correction that says %s',
    async (answer, expectedStreet) => {
      await releaseFiles(files);

      const { feed, report } = await releaseFiles({
        'catalog/corrections.csv': [{ id: CLINIC_ID, is_confidential: answer }],
      });

      const clinic = feed.resources.find(({ id }) => id === CLINIC_ID);
      expect(clinic.street).toBe(expectedStreet);
      expect(report).not.toContain('Left out until you decide');
    },
  );
});

describe('an office that two imported lists have', () => {
  const files = {
    'catalog/list.csv': [createHotlineRow()],
    'imports/clinics.csv': [CLINIC],
    'imports/partner.csv': [
      createRow({ name: 'Sample Family CHC', service_types: 'primary_care' }),
    ],
  };

  it.each(['eastside', CLINIC_ID])(
    'has no address if a correction makes %s confidential',
    async (id) => {
      const { feed } = await releaseFiles({
        ...files,
        'catalog/corrections.csv': [{ id, is_confidential: 'yes' }],
      });

      expect(JSON.stringify(feed)).not.toMatch(CLINIC_LOCATION_PATTERN);
    },
  );

  it('is removed from both by a correction that closes it', async () => {
    const { ids } = await releaseFiles({
      ...files,
      'catalog/corrections.csv': [{ id: 'eastside', status: 'closed' }],
    });

    expect(ids).toEqual(['hotline']);
  });
});

it('keeps a correction through a newer edition of the federal list', async () => {
  await releaseFiles({
    'catalog/list.csv': [createHotlineRow()],
    'catalog/corrections.csv': [{ id: CLINIC_ID, phone: '312-555-0142' }],
    'imports/clinics.csv': [CLINIC],
  });

  const { feed } = await releaseFiles({
    'imports/clinics.csv': [{ ...CLINIC, 'Site Web Address': 'example.net' }],
  });

  expect(feed.resources.find(({ id }) => id === CLINIC_ID)).toMatchObject({
    phone: '+13125550142',
    website: 'https://example.net',
  });
});
