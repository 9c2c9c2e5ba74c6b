import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  createRow,
  formatRows,
  setUpWorkspace,
} from '@test/catalogTool/spreadsheets';

const { getPath, writeFile } = setUpWorkspace();

function runCatalogTool(...commandArguments) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'main.ts'), ...commandArguments],
    { encoding: 'utf8' },
  );
}

describe('the build command', () => {
  it('writes a feed with the given version and date', () => {
    const inputPath = writeFile('list.csv', formatRows([createRow()]));
    const outputPath = getPath('feed.json');

    const { status } = runCatalogTool(
      'build',
      inputPath,
      `--output=${outputPath}`,
      '--catalog-version=12',
      '--published-at=2026-12-24',
    );

    expect(status).toBe(0);
    expect(JSON.parse(readFileSync(outputPath, 'utf8'))).toMatchObject({
      version: 12,
      publishedAt: '2026-12-24T00:00:00Z',
    });
  });

  it('exits with 1 and leaves the output as it was if a row has a problem', () => {
    const inputPath = writeFile(
      'list.csv',
      formatRows([createRow({ lon: '87.63' })]),
    );
    const outputPath = writeFile('feed.json', 'earlier content');

    const { status, stderr } = runCatalogTool(
      'build',
      inputPath,
      `--output=${outputPath}`,
    );

    expect(status).toBe(1);
    expect(stderr).toContain(
      'list.csv, row 2, column lon: The minus sign is missing.',
    );
    expect(readFileSync(outputPath, 'utf8')).toBe('earlier content');
  });
});
