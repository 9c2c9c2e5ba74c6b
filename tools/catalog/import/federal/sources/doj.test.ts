import { extractTextItems } from 'unpdf';

import { setUpFederalImport } from '@test/catalogTool/federalImport';

import { dojSource } from './doj';

// Jest cannot load PDF.js. rosterPdf.test.ts runs it in a process of its own.
jest.mock('unpdf', () => ({
  getDocumentProxy: jest.fn(),
  extractTextItems: jest.fn(),
}));

const importFiles = setUpFederalImport(dojSource);

const LINE_HEIGHT = 9;

const TITLE_PAGE = [
  {
    str: 'Recognized Organizations and Accredited Representatives Roster',
    x: 120,
    y: 743,
    fontSize: 10,
  },
  { str: 'Report Last Updated on: 09/13/26', x: 227, y: 707, fontSize: 8 },
];

const ADDRESS_LINES = [
  '100 N Sample St',
  'Chicago, IL 60601',
  '(312) 555-0199',
];

/** Lays out `lines` in the first column. An empty line separates paragraphs. */
function createPage(lines, status = 'Active') {
  return [
    ...lines.map((str, index) => ({
      str,
      x: 38,
      y: 700 - index * LINE_HEIGHT,
      fontSize: 7,
    })),
    { str: '01/01/20*', x: 434, y: 700, fontSize: 7 },
    { str: status, x: 506, y: 700, fontSize: 7 },
  ];
}

function createOfficePage({
  name = 'Sample Legal Center, Inc.',
  label = ['Principal Office'],
  address = ADDRESS_LINES,
  status = 'Active',
} = {}) {
  return createPage([name, '', ...label, ...address], status);
}

function importPages(...pages) {
  extractTextItems.mockResolvedValue({ items: [TITLE_PAGE, ...pages] });
  return importFiles('%PDF-1.7');
}

describe('importing the roster of recognized organizations', () => {
  it('converts an office whose renewal is pending', async () => {
    const { resources } = await importPages(createOfficePage());

    expect(resources).toMatchObject([
      {
        name: { en: 'Sample Legal Center' },
        street: '100 N Sample St',
        zip: '60601',
        phone: '+13125550199',
        updatedAt: '2026-09-13T00:00:00Z',
      },
    ]);
  });

  it('claims neither a lawyer nor free help', async () => {
    const { resources } = await importPages(createOfficePage());

    expect(resources[0].serviceTypeIds).toEqual([
      'immigration_legal_help',
      'immigration_applications',
    ]);
    expect(resources[0]).not.toHaveProperty('costType');
  });

  it.each([
    [['Loop Extention Offie']],
    [['Sample Legal Center at the Sample Building', 'Extension Office']],
  ])('keeps the label %j out of the street', async (label) => {
    const { resources } = await importPages(createOfficePage({ label }));

    expect(resources[0].street).toBe('100 N Sample St');
  });

  it.each([
    [{ address: ['P.O. Box 12', 'Chicago, IL 60601'] }, 'no public address'],
    [{ status: 'Inactive' }, 'closed'],
  ])(
    'skips and counts an office with %j',
    async (overrides, expectedReason) => {
      const { resources, report } = await importPages(
        createOfficePage(),
        createOfficePage({ name: 'Other Center', ...overrides }),
      );

      expect(resources).toHaveLength(1);
      expect(report).toContain(`1  ${expectedReason}`);
    },
  );

  it('lists an office for victims by phone for its state, with no address', async () => {
    const { resources } = await importPages(
      createOfficePage({ name: 'Sample Center Against Family Violence' }),
    );

    expect(resources).toMatchObject([
      { serviceStates: ['IL'], phone: '+13125550199' },
    ]);
    expect(JSON.stringify(resources)).not.toMatch(/Sample St|Chicago|60601/);
  });

  it('refuses a PDF that cannot be read to its end', async () => {
    extractTextItems.mockRejectedValue(new Error('Invalid PDF structure.'));

    await expect(importFiles('%PDF-1.7')).rejects.toThrow('cut short');
  });

  it('stops at the list of representatives', async () => {
    const { resources } = await importPages(
      createOfficePage(),
      createPage(['Accredited', 'Representative']),
      createOfficePage({ name: 'Example, Pat' }),
    );

    expect(resources).toMatchObject([{ name: { en: 'Sample Legal Center' } }]);
  });
});
