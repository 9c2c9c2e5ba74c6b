import { encode } from 'iconv-lite';
import { truncateSync } from 'node:fs';

import { MAX_RESOURCE_COUNT } from '@/lib/catalog/feedLimits';
import {
  createRow,
  formatRows,
  setUpWorkspace,
} from '@test/catalogTool/spreadsheets';

const { buildCsv, buildFiles, findProblems, getPath, writeFile } =
  setUpWorkspace();

const ROW = createRow({
  name: 'Clínica del Niño, "La Esperanza"',
  description: 'The city’s “walk-in” clinic – no appointment',
  service_types: 'primary_care;dental_care;mental_health',
  city: 'Boston',
  state: 'MA',
  zip: '02108',
  lat: '42.36',
  lon: '-71.06',
  source_date: '9/1/2026',
});
const CSV = formatRows([ROW]);
const [HEADER_LINE, ROW_LINE] = CSV.split('\r\n');

describe('a file as people save it', () => {
  it.each([
    [
      'semicolons, decimal commas and a title',
      `Resources, 2026\n\n${formatRows([{ ...ROW, lat: '42,36', lon: '-71,06' }], { delimiter: ';' })}`,
    ],
    ['a sep= line', `sep=;\n${formatRows([ROW], { delimiter: ';' })}`],
    [
      'tabs in UTF-16',
      encode(formatRows([ROW], { delimiter: '\t' }), 'utf16le', {
        addBOM: true,
      }),
    ],
    ['Windows-1252', encode(CSV, 'windows-1252')],
    ['a byte order mark', `\uFEFF${CSV}`],
    ['decomposed accents', CSV.normalize('NFD')],
    [
      'spaced headings in capitals',
      `${HEADER_LINE.toUpperCase().replaceAll('_', ' ').replaceAll(',', ' , ')}\n${ROW_LINE}`,
    ],
    [
      'empty rows and mixed line endings',
      `,,,\r${HEADER_LINE}\r\n , ,\n${ROW_LINE},,\n\n`,
    ],
    ['a repeated header', `${CSV}\n${HEADER_LINE}`],
  ])('gives the same feed with %s', async (_, content) => {
    const { feed: expectedFeed } = await buildCsv(CSV);

    const { feed } = await buildCsv(content);

    expect(feed).toEqual(expectedFeed);
  });

  it.each([
    [
      { 'Private notes': 'Ask for Ana' },
      'The column "Private notes" is not published.',
    ],
    [
      { source_date: '9/1/2026' },
      'Dates such as 9/1/2026 were read with the month first.',
    ],
  ])('gets a notice for %j', async (cells, expectedNotice) => {
    const { files } = await buildCsv([createRow(cells)]);

    expect(files[0].notices).toEqual([expectedNotice]);
  });

  it.each(['Private insurance', 'Publisher', 'Date published', 'Host'])(
    'may have a column of its own headed "%s"',
    async (heading) => {
      const problems = await findProblems([createRow({ [heading]: 'yes' })]);

      expect(problems).toEqual([]);
    },
  );
});

describe('a faulty file', () => {
  it('has its problems reported together with those of other files', async () => {
    const firstFile = `Title\n\n${formatRows([createRow({ phone: '12', lon: '87.63' })])}`;

    const problems = await findProblems(firstFile, [
      createRow({ id: 'Eastside' }),
    ]);

    expect(problems).toMatchObject([
      { file: getPath('file1.csv'), rowNumber: 4, column: 'lon' },
      { file: getPath('file1.csv'), rowNumber: 4, column: 'phone' },
      {
        file: getPath('file2.csv'),
        rowNumber: 2,
        column: 'id',
        message: expect.stringContaining('file1.csv, row 4'),
      },
    ]);
  });

  it.each([
    ['no content', '', 'This file is empty'],
    [
      'the layout of a federal list',
      'LIBNAME,CITY,ZIP\nA,B,60601',
      'go through "import" first',
    ],
    [
      'an overlong cell',
      [createRow({ description: 'a'.repeat(5001) })],
      'Shorten it to 5,000',
    ],
    ['only a header', HEADER_LINE, 'no rows'],
    [
      'a misspelled heading',
      CSV.replace('service_types', 'servce_types'),
      'Did you mean "service_types"?',
    ],
    [
      'a missing column',
      CSV.replace('id,', 'Reference,'),
      'Add a column headed "id"',
    ],
    [
      'two columns of one meaning',
      [createRow({ Address: '5 Oak St' })],
      'Two columns mean "street"',
    ],
    [
      'Arabic in Windows-1256',
      encode(formatRows([createRow({ name_ar: 'مركز' })]), 'windows-1256'),
      'holds no Arabic letters',
    ],
    [
      'Spanish in Mac Roman',
      encode(formatRows([createRow({ name: 'Misión' })]), 'macintosh'),
      'cannot be read in the format',
    ],
    ['a cell with no heading', `${CSV},yes`, 'column with no heading'],
    ['an unclosed quotation mark', `${CSV}\nb,"Open`, 'quotation mark'],
  ])('gets one message for %s', async (_, content, expectedText) => {
    expect(await findProblems(content)).toMatchObject([
      { message: expect.stringContaining(expectedText) },
    ]);
  });

  it.each([
    ['list.xlsx', 'not a readable .xlsx workbook'],
    ['list.xls', 'Save the file as'],
  ])('is refused if it is an unreadable %s', async (fileName, expectedText) => {
    await expect(buildFiles(writeFile(fileName, 'damaged'))).rejects.toThrow(
      expectedText,
    );
  });

  it('is checked no further after 500 problems', async () => {
    const problems = await findProblems(CSV + '\n,,,,,,60601'.repeat(2000));

    expect(problems.length).toBeLessThan(510);
  });

  it('is refused if it does not exist', async () => {
    await expect(buildFiles(getPath('absent.csv'))).rejects.toThrow(
      'absent.csv: This file or folder does not exist',
    );
  });

  it('is refused above the size limit', async () => {
    const filePath = writeFile('large.csv', '');
    truncateSync(filePath, 65 * 1024 * 1024);

    await expect(buildFiles(filePath)).rejects.toThrow('the limit is 64 MB');
  });

  it.each([
    ['2,000,000 lines', '\n', 20_000_000],
    ['1,000,000 characters in one line', ',', 20_000_000],
    ['151,000 filled rows', '\n,,60601', 1_048_575],
  ])('is refused above %s', async (expectedLimit, text, count) => {
    await expect(buildCsv(CSV + text.repeat(count))).rejects.toThrow(
      `over the limit of ${expectedLimit}`,
    );
  });

  it('is refused above the record limit before its cells are checked', async () => {
    const problems = await findProblems(
      `id,name,service_types\n${'a,b,c\n'.repeat(MAX_RESOURCE_COUNT + 1)}`,
    );

    expect(problems).toMatchObject([
      { message: expect.stringContaining('at most 150,000') },
    ]);
  });
});
