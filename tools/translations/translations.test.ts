import { attempt } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { parse } from 'papaparse';

import { TRANSLATED_LANGUAGES } from '@/lib/i18n/languages';
import { formatRows, setUpWorkspace } from '@test/catalogTool/spreadsheets';

import { exportTexts } from './exportTexts';
import { importTexts } from './importTexts';
import { parseCorrection } from './parseCorrection';
import { readTextFiles } from './textFiles';
import { getProjectPath } from '../catalog/projectPaths';

const MESSAGES_PATH = 'src/lib/i18n/locales/es/messages/home.json';
const CATALOG_PATH = 'catalog/nationwide-statewide.csv';
const ENGLISH_GUIDE = `Title: Fire
Date: 2026-12-01
Group: urgent
Icon: fire
Service types: crisis_hotline
Topics: emergency
Step: Get out
Text: Call 911.
Icon: fire
Source: Sample Agency`;

const { getPath, writeFile } = setUpWorkspace();

beforeEach(() => {
  writeFile(
    'src/lib/i18n/locales/en/messages/home.json',
    JSON.stringify({
      home: {
        title: 'Home',
        call: 'Call {{name}}',
        miles_one: '{{count}} mile',
        miles_other: '{{count}} miles',
      },
    }),
  );
  writeFile(MESSAGES_PATH, '{"home":{"title":"Casa"}}');
  writeFile('src/lib/i18n/locales/en/permissions.json', '{"location":"Why"}');
  writeFile('catalog/guides/en/fire.txt', ENGLISH_GUIDE);
  writeFile(
    CATALOG_PATH,
    'id,name,service_area,description\nline,Help Line,nationwide,Free\n',
  );
});

function readFile(fileName) {
  return readFileSync(getPath(fileName), 'utf8');
}

async function exportRows(language = 'es') {
  await exportTexts(getPath('.'), language, getPath('exported.csv'));
  return parse(readFile('exported.csv'), { header: true, skipEmptyLines: true })
    .data;
}

/** Returns the exported rows with the Spanish cells that `textByKey` gives. */
async function correctRows(textByKey) {
  const rows = await exportRows();
  return rows.map((row) => ({
    ...row,
    Spanish: textByKey[row.Key] ?? row.Spanish,
  }));
}

function importRows(rows, options) {
  return importTexts(
    getPath('.'),
    writeFile('reviewed.csv', formatRows(rows, options)),
  );
}

describe('export', () => {
  it("has a row for each of the language's plural forms", async () => {
    const rows = await exportRows('ar');

    expect(rows.flatMap(({ Key }) => Key.split('miles_')[1] ?? [])).toEqual([
      'zero',
      'one',
      'two',
      'few',
      'many',
      'other',
    ]);
  });

  it('does not overwrite a file', async () => {
    await exportRows();

    await expect(exportRows()).rejects.toThrow('This file exists');
  });

  it('writes a workbook that imports as unchanged', async () => {
    await exportTexts(getPath('.'), 'es', getPath('es.xlsx'));

    expect(await importTexts(getPath('.'), getPath('es.xlsx'))).toEqual([
      'No new corrections were found in the column Spanish.',
    ]);
  });
});

describe('import', () => {
  it.each([',', ';', '\t'])(
    'reads a file delimited by %j',
    async (delimiter) => {
      const rows = await correctRows({
        'messages/home.call': ' Llame a {{ name }}',
      });

      await importRows(rows, { delimiter });

      expect(JSON.parse(readFile(MESSAGES_PATH))).toEqual({
        home: { title: 'Casa', call: 'Llame a {{name}}' },
      });
    },
  );

  it('creates a missing guide, with Western digits', async () => {
    await importRows(
      await correctRows({
        'guides/fire.title': 'Incendio',
        'guides/fire.step1.title': 'Salga',
        'guides/fire.step1.text': 'Llame al ۹۱۱.',
      }),
    );

    expect(readFile('catalog/guides/es/fire.txt')).toBe(
      'Title: Incendio\nDate: 2026-12-01\n\nStep: Salga\nText: Llame al 911.\n',
    );
  });

  it('adds missing catalog columns', async () => {
    await importRows(
      await correctRows({ 'catalog/line.description': 'Gratis' }),
    );

    expect(readFile(CATALOG_PATH).trim().split('\n')).toEqual([
      'id,name,name_es,service_area,description,description_es',
      'line,Help Line,,nationwide,Free,Gratis',
    ]);
  });

  it('keeps a text that changed in the project after the export', async () => {
    const rows = await correctRows({
      'messages/home.call': 'Llame a {{name}}',
    });
    writeFile(MESSAGES_PATH, '{"home":{"title":"Inicio"}}');

    await importRows(rows);

    expect(JSON.parse(readFile(MESSAGES_PATH)).home.title).toBe('Inicio');
  });

  it.each([
    ['guides/fire.title', 'a'.repeat(101), 2, ''],
    ['guides/fire.step1.text', 'Llame al 119.', 4, 'The phone number 911'],
    ['messages/home.title', '', 5, 'The cell is empty'],
    ['messages/home.title', 'PÃ¡gina', 5, 'Letters were turned into signs'],
    ['messages/home.call', 'Llame', 6, '{{name}} is missing'],
    ['messages/home.call', 'A {{nombre}}', 6, 'The English has no {{nombre}}'],
    ['messages/home.call', 'A {name}}', 6, 'A placeholder is mistyped'],
    ['messages/home.miles_other', 'Millas', 9, '{{count}} is missing'],
    ['permissions/location', '"Por qué"', 10, 'A permission text cannot'],
  ])('refuses for %s the text "%s"', async (key, text, rowNumber, cause) => {
    const rows = await correctRows({ [key]: text });

    await expect(importRows(rows)).rejects.toThrow(
      `reviewed.csv, row ${rowNumber}, column Spanish: ${cause}`,
    );
  });

  it.each([
    [{ English: 'Start' }, 'The app\'s English is "Home"'],
    [{ Key: 'messages/removed' }, 'The app has no text with the key'],
    [{ Spanish: 'Portada' }, 'An earlier row corrects'],
  ])('refuses an added row with %j', async (cells, cause) => {
    const rows = await correctRows({ 'messages/home.title': 'Inicio' });
    const correctedRow = rows.find((row) => row.Spanish === 'Inicio');

    await expect(
      importRows([...rows, { ...correctedRow, ...cells }]),
    ).rejects.toThrow(cause);
  });

  it.each([
    ['a row has a problem', { 'messages/home.call': 'Llame' }],
    ['a new guide is incomplete', { 'guides/fire.title': 'Incendio' }],
  ])('writes nothing if %s', async (_cause, textByKey) => {
    const rows = await correctRows({
      'messages/home.title': 'Inicio',
      ...textByKey,
    });

    await expect(importRows(rows)).rejects.toThrow(/missing|Fill in/);

    expect(readFile(MESSAGES_PATH)).not.toContain('Inicio');
  });
});

it.each(TRANSLATED_LANGUAGES)(
  'accepts every text that the project has in "%s"',
  async (language) => {
    const files = await readTextFiles(getProjectPath('.'), language);

    const problems = files
      .flatMap((file) => file.entries)
      .filter((entry) => entry.translation !== '')
      .flatMap((entry) => {
        const [error] = attempt(() =>
          parseCorrection(entry.translation, entry, language),
        );
        return error ? `${entry.key}: ${error.message}` : [];
      });

    expect(problems).toEqual([]);
  },
);
