import { cpSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { loadBundledGuides } from '@/lib/guides/bundledGuides';
import {
  createRow,
  formatRows,
  setUpWorkspace,
} from '@test/catalogTool/spreadsheets';

import { runBuild } from '../build/runBuild';
import { readFeedFile } from '../feedFile';
import { GUIDES_DIRECTORY } from './readGuides';
import { runRelease } from '../release/runRelease';

const { getPath, writeFile } = setUpWorkspace();

beforeEach(() => {
  cpSync(GUIDES_DIRECTORY, getPath('catalog/guides'), { recursive: true });
  writeFile('catalog/list.csv', formatRows([createRow()]));
  mkdirSync(getPath('imports'));
});

function buildWorkspace() {
  return runBuild([getPath('catalog/list.csv')], {
    output: getPath('feeds/feed.json'),
    guides: getPath('catalog/guides'),
  });
}

function releaseWorkspace() {
  return runRelease(
    {
      catalog: getPath('catalog'),
      imports: getPath('imports'),
      feeds: getPath('feeds'),
    },
    { now: new Date('2099-01-01'), reportProgress: jest.fn() },
  );
}

describe.each([
  ['build', buildWorkspace],
  ['release', releaseWorkspace],
])('%s', (_commandName, runWorkspaceCommand) => {
  it('writes the guides into the feed', async () => {
    await runWorkspaceCommand();

    const feed = await readFeedFile(getPath('feeds/feed.json'));
    expect(feed.guides).toEqual(loadBundledGuides());
  });

  it('stops at a faulty guide, and names its file and line', async () => {
    const file = writeFile('catalog/guides/es/moving.txt', '\nTítulo: Mudanza');

    await expect(runWorkspaceCommand()).rejects.toThrow(
      `${file}, line 2: "Título:" is not a label`,
    );
  });
});

it('lists an old guide in the report', async () => {
  await releaseWorkspace();

  const report = readFileSync(getPath('feeds/report.html'), 'utf8');
  expect(report).toContain(path.join('en', 'moving.txt'));
  expect(report).toContain('This guide is over 180 days old');
});
