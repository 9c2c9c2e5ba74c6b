import { utimesSync } from 'node:fs';

import {
  CLINIC,
  HEAD_START_SITE,
  HOUSING_AGENCY,
  LIBRARY,
} from '@test/catalogTool/federalRecords';
import {
  createRow,
  formatRows,
  setUpWorkspace,
} from '@test/catalogTool/spreadsheets';

import { readFederalFiles } from './federalFiles';

const { writeFile } = setUpWorkspace();

function readFiles(...filePaths) {
  return readFederalFiles(filePaths, {
    now: new Date('2027-01-09T00:00:00Z'),
    reportProgress: () => {},
  });
}

function writeRows(fileName, ...rows) {
  return writeFile(fileName, formatRows(rows));
}

describe('readFederalFiles', () => {
  it('recognizes each list by its content, whatever its name', async () => {
    const { lists } = await readFiles(
      writeFile('a.csv', JSON.stringify([HOUSING_AGENCY])),
      writeRows('b', LIBRARY),
      writeRows('c.txt', CLINIC),
    );

    expect(lists.map(({ rows }) => rows[0].cells.id)).toEqual([
      'hrsa-bps-h80-000001',
      'imls-il9999-002',
      'hud-90001',
    ]);
  });

  it("returns an editor's spreadsheet as another file", async () => {
    const filePath = writeRows('pantries.csv', createRow());

    const { otherFilePaths } = await readFiles(
      filePath,
      writeRows('a.csv', CLINIC),
    );

    expect(otherFilePaths).toEqual([filePath]);
  });

  it('leaves out an earlier import of a list whose download is there too', async () => {
    const earlierImport = writeRows(
      'clinics.csv',
      createRow({ id: 'hrsa-1', sources: 'hrsa' }),
    );

    const { otherFilePaths, warnings } = await readFiles(
      earlierImport,
      writeRows('a.csv', CLINIC),
    );

    expect(otherFilePaths).toEqual([]);
    expect(warnings).toMatchObject([{ file: earlierImport }]);
  });

  it('tells current, old and missing lists apart', async () => {
    const { statuses } = await readFiles(
      writeRows('a.csv', CLINIC),
      writeRows('b.csv', LIBRARY),
    );

    expect(statuses.slice(0, 3)).toMatchObject([
      { state: 'current', editionDate: '2026-11-03' },
      { state: 'old', editionDate: '2023-01-01' },
      {
        state: 'missing',
        downloadUrls: [expect.stringContaining('justice.gov')],
      },
    ]);
  });

  it('dates a list that gives no date by the day on which it was saved', async () => {
    const filePath = writeRows('a.csv', HEAD_START_SITE);
    const saveTime = new Date('2025-06-15T12:00:00Z');
    utimesSync(filePath, saveTime, saveTime);

    const { statuses } = await readFiles(filePath);

    expect(statuses.at(-1)).toMatchObject({
      state: 'old',
      editionDate: '2025-06-15',
    });
  });

  it('reports two editions of one list', async () => {
    const { problems } = await readFiles(
      writeRows('a.csv', CLINIC),
      writeRows('b.csv', CLINIC),
    );

    expect(problems).toMatchObject([
      { message: expect.stringContaining('Keep only the newer one') },
    ]);
  });
});
