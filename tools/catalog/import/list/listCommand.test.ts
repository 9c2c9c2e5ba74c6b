import { Workbook } from 'exceljs';

import {
  OTHER_PANTRY,
  PANTRY,
  setUpPartnerImports,
} from '@test/catalogTool/partnerImports';
import { formatRows } from '@test/catalogTool/spreadsheets';

const { getPath, importList, importListFile } = setUpPartnerImports();

describe('the columns', () => {
  it('are found under a title, by their usual headings', async () => {
    const { resource } = await importList(
      `Pantries by name and city\n\n${formatRows([PANTRY])}`,
    );

    expect(resource).toMatchObject({
      name: { en: 'Eastside Pantry' },
      serviceTypeIds: ['food_pantry'],
      street: '100 N Sample St',
      zip: '60601',
      phone: '+13125550199',
      sourceName: 'Lakeside Food Bank',
    });
  });

  it('can be named by the editor', async () => {
    const column = [
      { field: 'name', heading: 'who' },
      { field: 'street', heading: 'Where' },
    ];

    const { resource } = await importList(
      [{ Who: 'Eastside Pantry', Where: '100 N Sample St, Chicago, IL 60601' }],
      { column },
    );

    expect(resource).toMatchObject({
      street: '100 N Sample St',
      city: 'Chicago',
      zip: '60601',
    });
  });

  it('are asked for if no heading is known', async () => {
    await expect(
      importList([{ Who: 'Eastside Pantry', Where: 'Chicago' }]),
    ).rejects.toThrow('--column');
  });

  it("never include a person's name or a mailing address", async () => {
    const { outputText, report } = await importList([
      { 'Contact Name': 'Pat Doe', 'Mailing Address': '9 Home Ln', ...PANTRY },
    ]);

    expect(outputText).not.toMatch(/Pat Doe|Home Ln/);
    expect(report).toContain('"Contact Name", "Mailing Address"');
  });
});

describe('the location', () => {
  it.each([
    ['the ZIP code', { State: '' }],
    [
      'the coordinates',
      {
        State: '',
        'Zip Code': '',
        City: '',
        Latitiude: '41.88',
        Longitude: '-87.63',
      },
    ],
  ])('takes its state from %s', async (_, cells) => {
    const { resource } = await importList([{ ...PANTRY, ...cells }]);

    expect(resource.state).toBe('IL');
  });

  it('takes the state of an ambiguous town from the other rows', async () => {
    const { resources } = await importList(
      'Name,Address,Town\nEast,1 Oak St,Springfield\nWest,2 Elm St,Naperville',
    );

    expect(resources.map(({ state }) => state)).toEqual(['IL', 'IL']);
  });

  it('is approximate and reported if the row has only a town', async () => {
    const { resource, report } = await importList([
      { ...PANTRY, 'Zip Code': '' },
    ]);

    expect(resource.isLocationApproximate).toBe(true);
    expect(report).toMatch(/row 2, column zip: .* center of its town/);
  });
});

describe('a cell', () => {
  it('is left empty and reported if it is faulty', async () => {
    const { resource, report } = await importList([
      { ...PANTRY, Telephone: 'ask at the desk' },
    ]);

    expect(resource.phone).toBeUndefined();
    expect(report).toContain('row 2, column phone');
  });

  it.each([
    ['312-555-0101 or 312-555-0102', '+13125550101'],
    ['Call (312) 555-0101, ext: 4 on Mondays', '+13125550101 ext. 4'],
    ['Fax: 312-555-0102 Phone: 312-555-0101', '+13125550101'],
    ['312-555-0102 (TTY) / 312-555-0101', '+13125550101'],
    ['312-555-0102 fax', undefined],
    ['312-555-0102, fax', undefined],
  ])('gives the voice number of "%s"', async (text, expectedPhone) => {
    const { resource } = await importList([{ ...PANTRY, Telephone: text }]);

    expect(resource.phone).toBe(expectedPhone);
  });

  it('keeps its known languages beside an unknown one', async () => {
    const { resource } = await importList([
      { ...PANTRY, Languages: 'Spanish, Elvish and Arabic' },
    ]);

    expect(resource.languagesSpoken).toEqual(['es', 'ar']);
  });

  it('stays text in the output if it looks like a formula', async () => {
    const { outputText, resource } = await importList([
      { ...PANTRY, Description: '=1+1' },
    ]);

    expect(outputText).toContain(`"'=1+1"`);
    expect(resource.description.en).toBe('=1+1');
  });
});

describe('a row', () => {
  it.each([
    { Status: 'Temporarily closed' },
    { 'Active (Y/N)': 'N' },
    { 'Closed?': 'x' },
    { Notes: 'Permanently closed in May' },
    { 'Site Name': 'Westgate Cupboard (CLOSED)' },
    { 'Site Name': '' },
    { City: 'Windsor', State: 'ON', 'Zip Code': 'N9A 1A1' },
  ])('with %j is skipped and reported', async (cells) => {
    const { resources, report } = await importList([
      PANTRY,
      { ...OTHER_PANTRY, ...cells },
    ]);

    expect(resources).toHaveLength(1);
    expect(report).toMatch(/skipped:\n.*row 3/);
  });

  it('is kept if it is closed only on holidays', async () => {
    const { resources } = await importList([
      { ...PANTRY, Notes: 'Closed on holidays' },
    ]);

    expect(resources).toHaveLength(1);
  });

  it('is skipped if a workbook hides it', async () => {
    const workbook = new Workbook();
    const sheet = workbook.addWorksheet('Pantries');
    sheet.addRows([Object.keys(PANTRY), Object.values(PANTRY)]);
    sheet.addRow(Object.values(OTHER_PANTRY)).hidden = true;
    await workbook.xlsx.writeFile(getPath('list.xlsx'));

    const { resources } = await importListFile(getPath('list.xlsx'));

    expect(resources.map(({ name }) => name.en)).toEqual(['Eastside Pantry']);
  });
});

describe('an id', () => {
  it.each([
    [
      'a new spelling, phone and ZIP code',
      {},
      {
        'Site Name': 'EASTSIDE PANTRY, INC.',
        Address: '100 North Sample Street #2',
        Telephone: '',
        'Zip Code': '60602',
      },
    ],
    ['new row numbers', { ID: '1' }, { ID: '2' }],
    [
      "a new name and address under the partner's id",
      { ID: '0417' },
      { ...OTHER_PANTRY, ID: '417' },
    ],
  ])('lasts through %s', async (_, oldCells, newCells) => {
    const oldEdition = await importList([{ ...PANTRY, ...oldCells }]);

    const newEdition = await importList([{ ...PANTRY, ...newCells }]);

    expect(newEdition.resource.id).toBe(oldEdition.resource.id);
  });

  it('is not shared by two sites that the partner gives one id', async () => {
    const { resources } = await importList([
      { ...PANTRY, ID: 'A7' },
      { ...OTHER_PANTRY, ID: 'A7' },
    ]);

    expect(resources).toHaveLength(2);
  });
});
