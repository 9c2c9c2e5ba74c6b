import { Workbook } from 'exceljs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createRow, setUpWorkspace } from '@test/catalogTool/spreadsheets';

import { MAX_WORKBOOK_XML_BYTES } from './limits';

const { buildCsv, buildFiles, writeFile } = setUpWorkspace();

const SECOND_ROW = createRow({ id: 'b', service_types: 'food_pantry' });

let workbook;
beforeEach(() => {
  workbook = new Workbook();
});

/** Adds a sheet with a title in row 1, the header in row 2, and `rows` from row 3. */
function addSheet(name, ...rows) {
  const sheet = workbook.addWorksheet(name);
  sheet.addRows([['Title'], Object.keys(rows[0]), ...rows.map(Object.values)]);
  return sheet;
}

/** `editors` maps the name of an XML part to a function that rewrites it. */
async function buildWorkbook(editors = {}, fileName = 'list.xlsx') {
  const parts = unzipSync(await workbook.xlsx.writeBuffer());
  for (const [name, editXml] of Object.entries(editors)) {
    parts[name] = strToU8(editXml(parts[name] && strFromU8(parts[name])));
  }
  return buildFiles(writeFile(fileName, zipSync(parts, { level: 1 })));
}

describe('a workbook', () => {
  it('gives the same feed from typed cells as a CSV file does from text', async () => {
    const row = createRow({
      city: 'Boston',
      state: 'MA',
      zip: '02108',
      lat: '42.36',
      lon: '-71.06',
      website: 'example.org',
      cost: '$20',
      source_date: '2026-10-18',
      is_confidential: 'no',
    });
    const { feed: expectedFeed } = await buildCsv([row]);
    addSheet('List', {
      ...row,
      name: {
        richText: [
          { text: 'Eastside', font: { bold: true } },
          { text: ' Learning Center' },
        ],
      },
      zip: 2108,
      lat: 42.36,
      lon: -71.06,
      phone: 3125550199,
      website: { text: 'example.org', hyperlink: 'https://example.org' },
      cost: 20,
      source_date: new Date('2026-10-18'),
      is_confidential: { formula: '1=2', result: false },
      hours: { formula: '""', result: '' },
    });

    const { feed } = await buildWorkbook();

    expect(feed).toEqual(expectedFeed);
  });

  it('gets a notice for a sheet that has no header', async () => {
    workbook.addWorksheet('Notes').addRow(['Ask before editing']);
    addSheet('List', createRow());

    const { files } = await buildWorkbook();

    expect(files[0].notices).toEqual([
      expect.stringContaining('sheet "Notes" is not published'),
    ]);
  });

  it('keeps programs of one site that are on different sheets', async () => {
    addSheet('Classes', createRow());
    addSheet('Food', SECOND_ROW);

    const { feed } = await buildWorkbook();

    expect(feed.resources).toHaveLength(2);
  });

  it('applies a merged is_confidential cell to each of its rows', async () => {
    const sheet = addSheet(
      'List',
      createRow({ is_confidential: 'yes' }),
      SECOND_ROW,
    );
    sheet.mergeCells('K3:K4');

    const { feed } = await buildWorkbook();

    expect(feed.resources.map(({ street }) => street)).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('is recognized under another extension', async () => {
    addSheet('List', createRow());

    const { feed } = await buildWorkbook({}, 'list.csv');

    expect(feed.resources).toHaveLength(1);
  });

  it.each([
    [
      'a chart that exceljs cannot parse',
      {
        'xl/drawings/drawing1.xml': () => '<wsDr/>',
        'xl/drawings/_rels/drawing1.xml.rels': () => '<Relationships/>',
      },
    ],
    [
      'a name for a whole sheet',
      {
        'xl/workbook.xml': (xml) =>
          xml.replace(
            '</sheets>',
            () =>
              '</sheets><definedNames><definedName name="All">List!$A$1:$XFD$1048576</definedName></definedNames>',
          ),
      },
    ],
    [
      'strike-through turned off',
      { 'xl/styles.xml': (xml) => xml.replace('<b/>', '<strike val="0"/>') },
    ],
  ])('is read with %s', async (_, editors) => {
    addSheet('List', createRow()).getCell('B3').font = { bold: true };

    const { feed } = await buildWorkbook(editors);

    expect(feed.resources).toHaveLength(1);
  });
});

describe('an unclear workbook', () => {
  it.each([
    [
      { is_confidential: { formula: 'Z1', result: { error: '#REF!' } } },
      'row 3, column is_confidential: The cell holds an Excel error',
    ],
    [
      { is_confidential: { formula: 'Z1' } },
      'row 3: The formula in cell K3 has no saved value',
    ],
  ])('is refused with %j', async (cells, expectedText) => {
    addSheet('List', createRow(cells));

    await expect(buildWorkbook()).rejects.toThrow(expectedText);
  });

  it('is refused with a phone number in a date format', async () => {
    const sheet = addSheet('List', createRow({ phone: 3125550199 }));
    sheet.getCell('J3').numFmt = 'mm/dd/yyyy';

    await expect(buildWorkbook()).rejects.toThrow(
      /row 3, column phone: .* formatted as a date/,
    );
  });

  it('is refused with a hidden sheet of resources', async () => {
    addSheet('List', createRow());
    addSheet('Drafts', SECOND_ROW).state = 'hidden';

    await expect(buildWorkbook()).rejects.toThrow(
      'sheet "Drafts": This sheet is hidden',
    );
  });

  it('is refused with a hidden row', async () => {
    addSheet('List', createRow(), SECOND_ROW).getRow(4).hidden = true;

    await expect(buildWorkbook()).rejects.toThrow('row 4: This row is hidden');
  });

  it('is refused with a struck-through cell', async () => {
    addSheet('List', createRow()).getCell('B3').font = { strike: true };

    await expect(buildWorkbook()).rejects.toThrow(
      'row 3: Text in cell B3 is struck through',
    );
  });

  it.each([
    ['64 MB unzipped', ' ', MAX_WORKBOOK_XML_BYTES],
    ['151,000 workbook rows', '<row r="1"/>', 200_000],
    ['850,000 workbook cells', '<c r="A1"/>', 900_000],
  ])(
    'is refused above %s before it is parsed',
    async (expectedLimit, xml, count) => {
      addSheet('List', createRow());

      await expect(
        buildWorkbook({ 'xl/worksheets/sheet1.xml': () => xml.repeat(count) }),
      ).rejects.toThrow(`over the limit of ${expectedLimit}`);
    },
  );
});
