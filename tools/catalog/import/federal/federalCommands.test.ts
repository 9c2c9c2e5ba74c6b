import { readFileSync } from 'node:fs';

import {
  CLINIC,
  COLLEGE,
  HRSA_SETTING,
  LIBRARY,
} from '@test/catalogTool/federalRecords';
import {
  createRow,
  formatRows,
  setUpWorkspace,
} from '@test/catalogTool/spreadsheets';

import { runFederalImport } from './federalCommands';
import { collegeSource } from './sources/colleges';
import { hrsaSource } from './sources/hrsa';

const { getPath, writeFile } = setUpWorkspace();

function importClinics(text, outputPath = getPath('clinics.csv')) {
  return runFederalImport(
    hrsaSource,
    [writeFile('download.csv', text)],
    outputPath,
  );
}

describe('a federal import', () => {
  it.each([
    ['between two cells', {}],
    ['inside a quoted cell', { quotes: true }],
  ])('refuses a download that was cut short %s', async (_, options) => {
    const text = formatRows([CLINIC, CLINIC], options).slice(0, -20);

    await expect(importClinics(text)).rejects.toThrow(/row 3: .* cut short/);
  });

  it('refuses a download that has far fewer rows than a whole list', async () => {
    const text = formatRows(Array(501).fill(CLINIC));

    await expect(importClinics(text)).rejects.toThrow(/501 rows.* cut short/);
  });

  it('names a site type that it does not know', async () => {
    const text = formatRows([
      CLINIC,
      { ...CLINIC, [HRSA_SETTING]: 'Safe Housing' },
    ]);

    await expect(importClinics(text)).rejects.toThrow(/row 3.* "Safe Housing"/);
  });

  it('names a missing column', async () => {
    const text = formatRows([CLINIC]).replace('Site Name', 'Label');

    await expect(importClinics(text)).rejects.toThrow('"Site Name" is missing');
  });

  it("names another publisher's file", async () => {
    await expect(importClinics(formatRows([LIBRARY]))).rejects.toThrow(
      'Public Libraries Survey',
    );
  });

  it('says where to get the second file of a pair', async () => {
    const filePath = writeFile('hd.csv', formatRows([COLLEGE]));

    await expect(
      runFederalImport(collegeSource, [filePath], getPath('colleges.csv')),
    ).rejects.toThrow(/offerings file.* https:/);
  });
});

describe('the output file of an import', () => {
  it.each([
    ["the editor's own spreadsheet", [createRow({ sources: 'hrsa' })]],
    [
      'a spreadsheet of corrections',
      [{ id: 'hrsa-bps-h80-000001', name: 'Clinic' }],
    ],
    [
      'an import of another list',
      [createRow({ id: 'imls-1', sources: 'imls' })],
    ],
    ['a download', [CLINIC]],
  ])('cannot replace %s', async (_, rows) => {
    const outputPath = writeFile('existing.csv', formatRows(rows));

    await expect(
      importClinics(formatRows([CLINIC]), outputPath),
    ).rejects.toThrow('another name');

    expect(readFileSync(outputPath, 'utf8')).toBe(formatRows(rows));
  });

  it('replaces an earlier import of the same list', async () => {
    await importClinics(formatRows([CLINIC]));

    await importClinics(
      formatRows([{ ...CLINIC, 'Site Name': 'Renamed Clinic' }]),
    );

    expect(readFileSync(getPath('clinics.csv'), 'utf8')).toContain(
      'Renamed Clinic',
    );
  });
});
