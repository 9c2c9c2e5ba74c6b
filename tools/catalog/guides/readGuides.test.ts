import { encode } from 'iconv-lite';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { loadBundledGuides } from '@/lib/guides/bundledGuides';
import { setUpWorkspace } from '@test/catalogTool/spreadsheets';
import { ARABIC_GUIDE_TEXT } from '@test/factories/guide';

import { collectProblems } from '../problems';
import { GUIDES_DIRECTORY, readGuides } from './readGuides';

const ENGLISH_FILE = `Title: Sample guide
Date: 2026-11-01
Group: case
Icon: gavel
Key step: 2
Service types: immigration_lawyer
Topics: court_date

Step: Read the letter
Text: Keep the judge’s letter in a safe place.
Icon: email

Step: Ask for help
Text: Call today.
Icon: phone

Source: Sample Agency: https://example.org/rules
`;

const SPANISH_FILE = `Title: Guía de ejemplo
Date: 2026-11-02

Step: Lea la carta
Text: Guárdela en un lugar seguro.

Step: Diga: “Necesito ayuda”
Text: Llame hoy.
`;

const { getPath, writeFile } = setUpWorkspace();

function readFiles(overrides = {}) {
  const files = {
    'en/sample.txt': ENGLISH_FILE,
    'es/sample.txt': SPANISH_FILE,
    ...overrides,
  };
  for (const [fileName, content] of Object.entries(files)) {
    mkdirSync(getPath(path.dirname(fileName)), { recursive: true });
    writeFile(fileName, content);
  }
  return readGuides(getPath(''));
}

async function listProblems(overrides) {
  const problems = [];
  await collectProblems(readFiles(overrides), problems);
  return problems;
}

it('reads a guide with its translation', async () => {
  expect(await readFiles()).toMatchObject([
    {
      id: 'sample',
      groupId: 'case',
      icon: 'gavel',
      stepIcons: ['email', 'phone'],
      keyStepIndex: 1,
      serviceTypeIds: ['immigration_lawyer'],
      topicIds: ['court_date'],
      sources: ['Sample Agency: https://example.org/rules'],
      texts: {
        en: { title: 'Sample guide', updatedAt: '2026-11-01T00:00:00Z' },
        es: {
          steps: [
            { title: 'Lea la carta', text: 'Guárdela en un lugar seguro.' },
            { title: 'Diga: “Necesito ayuda”', text: 'Llame hoy.' },
          ],
        },
      },
    },
  ]);
});

it.each([
  ['Windows line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['the encoding UTF-16', (text) => encode(text, 'utf16')],
  ['the encoding ANSI', (text) => encode(text, 'windows-1252')],
  ['no blank lines', (text) => text.replaceAll('\n\n', '\n')],
  ['indented lines', (text) => text.replace(/^/gm, '\t\u00A0')],
  ['direction marks', (text) => text.replace(/^/gm, '\u200F')],
  ['labels in capitals', (text) => text.replaceAll('Text: ', 'TEXT :')],
  ['numbered steps', (text) => text.replaceAll('Step:', 'Step 1:')],
  ['wrapped lines', (text) => text.replace(/ (safe|seguro|https)/g, '\n$1')],
  ['a date in words', (text) => text.replace('2026-11-01', 'November 1, 2026')],
])('reads the same guide from files with %s', async (_variation, convert) => {
  const expectedGuides = await readFiles();

  const guides = await readFiles({
    'en/sample.txt': convert(ENGLISH_FILE),
    'es/sample.txt': convert(SPANISH_FILE),
  });

  expect(guides).toEqual(expectedGuides);
});

it('refuses Arabic that was saved as ANSI on an Arabic computer', async () => {
  const { title, steps } = ARABIC_GUIDE_TEXT;
  const lines = [
    `Title: ${title}\nDate: 2026-11-01`,
    ...steps.map((step) => `Step: ${step.title}\nText: ${step.text}`),
  ];

  const result = readFiles({
    'ar/sample.txt': encode(lines.join('\n'), 'windows-1256'),
  });

  await expect(result).rejects.toThrow('Choose the encoding "UTF-8"');
});

it('accepts a translation that keeps the other lines of the English file', async () => {
  const [guide] = await readFiles({
    'es/sample.txt': ENGLISH_FILE.replace('Sample guide', 'Guía'),
  });

  expect(guide.texts.es.title).toBe('Guía');
});

it('ignores hidden files and backups', async () => {
  const guides = await readFiles({
    '.DS_Store': 'x',
    'en/Thumbs.db': 'x',
    'en/sample.txt~': 'x',
  });

  expect(guides).toHaveLength(1);
});

it('takes the id from a file name with capitals and a doubled extension', async () => {
  const guides = await readFiles({ 'en/New-Guide.txt.TXT': ENGLISH_FILE });

  expect(guides.map(({ id }) => id)).toContain('new-guide');
});

it('sorts guides by group and then by order', async () => {
  const guides = await readFiles({
    'en/urgent.txt': ENGLISH_FILE.replace('Group: case', 'Group: Urgent'),
    'en/top.txt': `Order: 1\n${ENGLISH_FILE}`,
  });

  expect(guides.map(({ id }) => id)).toEqual(['urgent', 'top', 'sample']);
});

it.each([
  ['Text: Call', 'Txet: Call', 14, 'Did you mean "Text:"?'],
  ['Step: Ask', 'Ask', 13, 'This line has no label'],
  ['Text: Call today.\n', '', 13, 'A "Text:" line is missing'],
  ['Title: Sample guide', 'Title:', 1, 'Nothing follows "Title:"'],
  ['Icon: phone', 'Icon: phone\nIcon: car', 16, 'already on line 15'],
  ['Icon: phone', 'Icon: telefone', 15, '"telefone" is not an icon'],
  ['2026-11-01', 'last week', 2, 'is not a date'],
  ['Group: case', 'Group: legal', 3, 'urgent, case, daily life'],
  ['Key step: 2', 'Key step: 3', 5, 'from 1 to 2'],
  ['immigration_lawyer', 'imigration_lawyer', 6, 'is not a service type'],
  ['court_date', 'us-211', 7, 'is not a topic'],
  ['Call today.', 'a'.repeat(401), 14, 'the limit is 400'],
  ['Call today.', '???? ?????', 14, 'choose the encoding "UTF-8"'],
  [/Source.*/, '', 1, '"Source:" lines, and this one has 0'],
  [
    'Source',
    `${'Step: A\nText: B\nIcon: car\n'.repeat(5)}Source`,
    29,
    'this one has 7',
  ],
])(
  'names the line when %j becomes a fault (%#)',
  async (original, replacement, lineNumber, messagePart) => {
    const problems = await listProblems({
      'en/sample.txt': ENGLISH_FILE.replace(original, replacement),
    });

    expect(problems).toEqual([
      {
        file: getPath('en/sample.txt'),
        lineNumber,
        message: expect.stringContaining(messagePart),
      },
    ]);
  },
);

it.each([
  [
    'es/sample.txt',
    '1 here and 2 in the English',
    SPANISH_FILE.replace(/Step: Diga[^]*/, ''),
  ],
  ['es/ejemplo.txt', 'No English guide has this file name', SPANISH_FILE],
  ['en/sample.docx', 'plain text file', 'x'],
  ['en/sample - Copy.txt', 'spare copy', ENGLISH_FILE],
  ['en/sample.txt.txt', 'the same guide as', ENGLISH_FILE],
  ['en/empty.txt', 'empty', ''],
])('refuses %s with "%s"', async (fileName, messagePart, content) => {
  expect(await listProblems({ [fileName]: content })).toMatchObject([
    { file: getPath(fileName), message: expect.stringContaining(messagePart) },
  ]);
});

it('refuses a directory that is not a language', async () => {
  expect(
    await listProblems({ 'spanish/sample.txt': SPANISH_FILE }),
  ).toMatchObject([{ file: getPath('spanish') }]);
});

it('matches the bundled guides; if not, run "npm run catalog:bundle"', async () => {
  expect(await readGuides(GUIDES_DIRECTORY)).toEqual(loadBundledGuides());
});
