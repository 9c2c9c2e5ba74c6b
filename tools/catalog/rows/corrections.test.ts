import {
  createHotlineRow,
  createRow,
  formatRows,
  setUpWorkspace,
} from '@test/catalogTool/spreadsheets';

const { buildCsv, buildFiles, writeFile } = setUpWorkspace();

function buildCorrected(corrections, row = createRow()) {
  return buildFiles(
    writeFile(
      'corrections.csv',
      formatRows(corrections.map((cells) => ({ id: 'eastside', ...cells }))),
    ),
    writeFile('list.csv', formatRows([row, createHotlineRow()])),
  );
}

async function correctResource(cells, row) {
  const { feed } = await buildCorrected([cells], row);
  return feed.resources.find(({ id }) => id === 'eastside');
}

describe('a correction', () => {
  it('replaces only the cells that it fills in', async () => {
    const resource = await correctResource({ name: 'New Name', phone: '' });

    expect(resource).toMatchObject({
      name: { en: 'New Name' },
      phone: '+13125550199',
    });
  });

  it('empties a cell with (clear)', async () => {
    expect(await correctResource({ phone: '(clear)' })).not.toHaveProperty(
      'phone',
    );
  });

  it('drops the coordinates of the old street', async () => {
    const resource = await correctResource({ street: '5 Oak St' });

    expect(resource.isLocationApproximate).toBe(true);
  });

  it('removes its row with the status closed', async () => {
    expect(await correctResource({ status: 'Closed' })).toBeUndefined();
  });

  it('finds its row by an alias id', async () => {
    const resource = await correctResource(
      { id: 'OLD-1', cost: 'free' },
      createRow({ alias_ids: 'old-1' }),
    );

    expect(resource.costType).toBe('free');
  });

  it('is named in the problem of a faulty cell', async () => {
    await expect(correctResource({ phone: '12' })).rejects.toThrow(
      'corrections.csv, row 2, column phone',
    );
  });

  it('is refused if another has its id', async () => {
    await expect(
      buildCorrected([{ cost: 'free' }, { cost: '$5' }]),
    ).rejects.toThrow('corrections.csv, row 3, column id');
  });

  it('gets a warning if no row has its id', async () => {
    const { warnings } = await buildCorrected([{ id: 'absent', cost: 'free' }]);

    expect(warnings).toMatchObject([
      { rowNumber: 2, message: expect.stringContaining('No row has this id') },
    ]);
  });

  it('does not publish an address by changing the service type', async () => {
    await expect(
      correctResource(
        { service_types: 'family_support' },
        createRow({ service_types: 'domestic_violence' }),
      ),
    ).rejects.toThrow('column is_confidential');
  });
});

it('leaves out a closed row without checking its other cells', async () => {
  const { feed } = await buildCsv([
    createRow({ Status: 'Closed', phone: 'disconnected' }),
    createHotlineRow(),
  ]);

  expect(feed.resources).toMatchObject([{ id: 'hotline' }]);
});
