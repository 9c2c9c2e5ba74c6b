import { readFileSync, rmSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { CLINIC } from '@test/catalogTool/federalRecords';
import { setUpRelease } from '@test/catalogTool/release';
import { createHotlineRow, createRow } from '@test/catalogTool/spreadsheets';
import { createFeed, createResource } from '@test/factories/resource';

import { CATALOG_DIRECTORY } from '../starterFeed';

const { getPath, listOutput, readOutput, releaseFiles } = setUpRelease();

const CATALOG = {
  'catalog/hotlines.csv': [createHotlineRow()],
  'catalog/local.csv': [createRow()],
};

describe('runRelease', () => {
  it('publishes the catalog, imported spreadsheets and a renamed federal file', async () => {
    const { ids } = await releaseFiles({
      'catalog/hotlines.csv': [createHotlineRow()],
      'imports/partner.csv': [createRow({ street: '5 Oak St' })],
      'imports/download (2)': [CLINIC],
    });

    expect(ids).toEqual(['eastside', 'hotline', 'hrsa-bps-h80-000001']);
  });

  it('writes a gzipped copy of the feed', async () => {
    await releaseFiles(CATALOG);

    const copy = gunzipSync(readFileSync(getPath('feeds/feed.json.gz')));
    expect(copy.toString()).toBe(readOutput('feed.json'));
  });

  it('says where to get the federal lists that are old or missing', async () => {
    const oldClinic = {
      ...CLINIC,
      'Data Warehouse Record Create Date': '01/15/2024',
    };

    const { output } = await releaseFiles({
      ...CATALOG,
      'imports/clinics.csv': [oldClinic],
    });

    expect(output).toMatch(
      /old, from Jan 15, 2024\n +https:\/\/data\.hrsa\.gov/,
    );
    expect(output).toMatch(/missing\n +https:\/\/www\.imls\.gov/);
  });

  it('names a file in imports that it did not read', async () => {
    const { output } = await releaseFiles({
      ...CATALOG,
      'imports/notes.txt': 'Ask Ana',
    });

    expect(output).toContain('notes.txt: This is neither a spreadsheet');
  });

  it('continues from the kept releases if feed.json was deleted', async () => {
    await releaseFiles(CATALOG);
    rmSync(getPath('feeds/feed.json'));

    const { feed } = await releaseFiles();

    expect(feed.version).toBe(7);
  });

  it('continues from a published feed that the editor put there, and keeps it', async () => {
    const resources = [createResource({ id: 'eastside' })];

    const { feed } = await releaseFiles({
      ...CATALOG,
      'feeds/feed.json': JSON.stringify(createFeed({ version: 41, resources })),
    });

    expect(feed.version).toBe(42);
    expect(listOutput().join()).toContain('feed-41.json.gz');
  });

  it("compares the first release of the project's catalog with the bundled feed", async () => {
    const { output } = await releaseFiles(
      {},
      { catalog: CATALOG_DIRECTORY, allowRemovals: true },
    );

    expect(output).toContain('Compared with');
  });

  it('stops if a spreadsheet of the last release is missing', async () => {
    await releaseFiles(CATALOG);
    rmSync(getPath('catalog/hotlines.csv'));

    await expect(releaseFiles()).rejects.toThrow('1 of the 1 nationwide');
  });

  it('leaves the last feed and adds no file if a row has a problem', async () => {
    await releaseFiles(CATALOG);
    const expectedFeedText = readOutput('feed.json');
    const expectedFileNames = listOutput();

    await expect(
      releaseFiles({ 'catalog/local.csv': [createRow({ phone: '12' })] }),
    ).rejects.toThrow('local.csv, row 2, column phone');

    expect(readOutput('feed.json')).toBe(expectedFeedText);
    expect(listOutput()).toEqual(expectedFileNames);
  });
});

describe('runRelease with republish', () => {
  it('publishes the old resources under a new version', async () => {
    const { feed: oldFeed } = await releaseFiles(CATALOG);
    await releaseFiles({ 'catalog/local.csv': [createRow({ name: 'Wrong' })] });

    const { feed } = await releaseFiles({}, { republish: 6 });

    expect(feed).toEqual({ ...oldFeed, version: 8 });
  });

  it.each([
    ['in the street', {}],
    [
      'in the text of a phone line',
      { service_area: 'IL', description: 'At 100 N Sample St' },
    ],
    ['under another id', { id: 'deleted' }],
  ])('does not restore a now confidential address %s', async (_, oldCells) => {
    await releaseFiles({
      ...CATALOG,
      'catalog/local.csv': [createRow(oldCells)],
    });
    await releaseFiles(
      { 'catalog/local.csv': [createRow({ is_confidential: 'yes' })] },
      { allowRemovals: true },
    );

    const { feed } = await releaseFiles({}, { republish: 6 });

    expect(JSON.stringify(feed)).not.toContain('Sample St');
  });

  it('lists the kept versions if it lacks the requested one', async () => {
    await releaseFiles(CATALOG);

    await expect(releaseFiles({}, { republish: 3 })).rejects.toThrow(
      'It has these versions: 6.',
    );
  });
});
