import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { unparse } from 'papaparse';

import { buildFeed } from '../../tools/catalog/build/buildFeed';
import { collectProblems } from '../../tools/catalog/problems';
import { readSourceFiles } from '../../tools/catalog/rows/readSourceFiles';

/** Returns the cells of a valid local resource in downtown Chicago. */
export function createRow(overrides = {}) {
  return {
    id: 'eastside',
    name: 'Eastside Learning Center',
    service_types: 'english_classes',
    street: '100 N Sample St',
    city: 'Chicago',
    state: 'IL',
    zip: '60601',
    lat: '41.88',
    lon: '-87.63',
    phone: '312-555-0199',
    ...overrides,
  };
}

/** Returns the cells of a valid nationwide hotline. */
export function createHotlineRow(overrides = {}) {
  return {
    id: 'hotline',
    name: 'Nightlight Hotline',
    service_types: 'crisis_hotline',
    service_area: 'nationwide',
    phone: '800-555-0111',
    ...overrides,
  };
}

/** Returns CSV text with a column for every key of any of `rows`. */
export function formatRows(rows, options = {}) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return unparse(rows, { columns, ...options });
}

/** Gives each test of the calling file an empty directory, and returns helpers that work in it. */
export function setUpWorkspace() {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'candil-catalog-'));
  });
  afterEach(() => {
    rmSync(directory, { recursive: true });
  });

  function getPath(fileName) {
    return path.join(directory, fileName);
  }

  function writeFile(fileName, content) {
    mkdirSync(path.dirname(getPath(fileName)), { recursive: true });
    writeFileSync(getPath(fileName), content);
    return getPath(fileName);
  }

  async function buildFiles(...filePaths) {
    return buildFeed(await readSourceFiles(filePaths), {
      version: 6,
      publishedAt: '2026-12-01T00:00:00Z',
    });
  }

  /** Each of `contents` becomes one CSV file: a list of rows, or the file's text or bytes. */
  function buildCsv(...contents) {
    return buildFiles(
      ...contents.map((content, index) =>
        writeFile(
          `file${index + 1}.csv`,
          Array.isArray(content) ? formatRows(content) : content,
        ),
      ),
    );
  }

  async function buildResource(overrides) {
    const { feed } = await buildCsv([createRow(overrides)]);
    return feed.resources[0];
  }

  async function findProblems(...contents) {
    const problems = [];
    await collectProblems(buildCsv(...contents), problems);
    return problems;
  }

  return {
    getPath,
    writeFile,
    buildFiles,
    buildCsv,
    buildResource,
    findProblems,
  };
}
