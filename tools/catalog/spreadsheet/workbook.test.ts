import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal';

import { createRow, setUpWorkspace } from '@test/catalogTool/spreadsheets';

const { buildCsv, buildFiles, writeFile } = setUpWorkspace();

function createSheet(name, ...rows) {
  return {
    sheet: name,
    data: [['Title'], Object.keys(rows[0]), ...rows.map(Object.values)],
  };
}

const NOTES_SHEET = { sheet: 'Notes', data: [['Ask before editing']] };

async function createWorkbook(...sheets) {
  const blob = await writeExcelFile(sheets).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

async function buildWorkbook(...sheets) {
  return buildFiles(writeFile('list.xlsx', await createWorkbook(...sheets)));
}

/** write-excel-file has no cell type for errors. */
function convertBooleanToError(workbook) {
  const entries = unzipSync(workbook);
  const entryName = 'xl/worksheets/sheet1.xml';
  const sheetXml = strFromU8(entries[entryName]).replace(
    't="b"><v>1',
    't="e"><v>#REF!',
  );
  return zipSync({ ...entries, [entryName]: strToU8(sheetXml) });
}

describe('a workbook', () => {
  it('gives the same feed from typed cells as a CSV file does from text', async () => {
    const row = createRow({
      city: 'Boston',
      state: 'MA',
      zip: '02108',
      lat: '42.36',
      lon: '-71.06',
      cost: '$20',
      source_date: '2026-10-18',
      is_confidential: 'no',
    });
    const { feed: expectedFeed } = await buildCsv([row]);

    const { feed } = await buildWorkbook(
      createSheet('List', {
        ...row,
        zip: 2108,
        lat: 42.36,
        lon: -71.06,
        phone: 3125550199,
        cost: { value: 20, format: '"$"0' },
        source_date: { value: new Date('2026-10-18'), format: 'mm/dd/yyyy' },
        is_confidential: false,
      }),
    );

    expect(feed).toEqual(expectedFeed);
  });

  it('gets a notice for a sheet that has no header', async () => {
    const { files } = await buildWorkbook(
      NOTES_SHEET,
      createSheet('List', createRow()),
    );

    expect(files[0].notices).toEqual([
      expect.stringContaining('sheet "Notes" is not published'),
    ]);
  });

  it('keeps programs of one site that are on different sheets', async () => {
    const { feed } = await buildWorkbook(
      createSheet('Classes', createRow()),
      createSheet('Food', createRow({ id: 'b', service_types: 'food_pantry' })),
    );

    expect(feed.resources).toHaveLength(2);
  });

  it('applies a merged is_confidential cell to each of its rows', async () => {
    const sheet = createSheet(
      'List',
      createRow({ is_confidential: { value: 'yes', rowSpan: 2 } }),
      createRow({ id: 'b', street: '5 Oak St', is_confidential: null }),
    );

    const { feed } = await buildWorkbook(NOTES_SHEET, sheet);

    expect(feed.resources.map(({ street }) => street)).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('is refused if the formula in is_confidential fails', async () => {
    const workbook = await createWorkbook(
      createSheet('List', createRow({ is_confidential: true })),
    );

    await expect(
      buildFiles(writeFile('list.xlsx', convertBooleanToError(workbook))),
    ).rejects.toThrow(
      'row 3, column is_confidential: The cell holds an Excel error',
    );
  });
});
