import { createRow, setUpWorkspace } from '@test/catalogTool/spreadsheets';

const { buildCsv } = setUpWorkspace();

function createLaterRow(overrides) {
  return createRow({ id: 'later', phone: '312-555-0100', ...overrides });
}

describe('a row of a later file', () => {
  it.each([
    [
      'another spelling of the name',
      { name: 'THE EASTSIDE LEARNING CENTER, INC.' },
    ],
    ['a branch suffix', { name: 'Eastside Learning Center - Loop' }],
    [
      'another spelling of the street',
      { street: '100 North Sample Street, Suite 4' },
    ],
    ['another ZIP code of the city', { zip: '60602' }],
    [
      'another name, the same phone and the same category',
      { name: 'ELC', phone: '312-555-0199' },
    ],
  ])('is skipped with %s', async (_, overrides) => {
    const { feed, duplicates } = await buildCsv(
      [createRow()],
      [createLaterRow(overrides)],
    );

    expect(feed.resources).toMatchObject([{ id: 'eastside' }]);
    expect(duplicates).toHaveLength(1);
  });

  it.each([
    ['another organization in the building', { name: 'Lakeview Tutors' }],
    [
      'the host of the earlier program',
      {
        name: 'Loop Library',
        service_types: 'public_library',
        phone: '312-555-0199',
      },
    ],
    ['another house number', { street: '102 N Sample St' }],
    ['the other end of the street', { street: '100 S Sample St' }],
  ])('is kept if it is %s', async (_, overrides) => {
    const { feed } = await buildCsv([createRow()], [createLaterRow(overrides)]);

    expect(feed.resources).toHaveLength(2);
  });
});

describe('rows of one file', () => {
  it('are all kept at the same site', async () => {
    const { feed } = await buildCsv([createRow(), createLaterRow()]);

    expect(feed.resources).toHaveLength(2);
  });
});
