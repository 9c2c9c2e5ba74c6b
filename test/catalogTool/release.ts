import { readdirSync, readFileSync } from 'node:fs';

import { formatRows, setUpWorkspace } from './spreadsheets';
import { runRelease } from '../../tools/catalog/release/runRelease';

const NOW = new Date(2026, 11, 1);

/** Gives each test empty catalog/, imports/ and feeds/ directories, and returns helpers that work in them. */
export function setUpRelease() {
  const { getPath, writeFile } = setUpWorkspace();
  beforeEach(() => {
    writeFile('imports/.keep', '');
  });

  function readOutput(fileName) {
    return readFileSync(getPath(`feeds/${fileName}`), 'utf8');
  }

  function listOutput() {
    return readdirSync(getPath('feeds'), { recursive: true }).sort();
  }

  /** Writes `files`, which maps paths to rows or to text, and makes a release. */
  async function releaseFiles(files = {}, options = {}) {
    for (const [filePath, content] of Object.entries(files)) {
      writeFile(
        filePath,
        Array.isArray(content) ? formatRows(content) : content,
      );
    }
    const progressLines = [];
    const summaryLines = await runRelease(
      {
        catalog: getPath('catalog'),
        imports: getPath('imports'),
        feeds: getPath('feeds'),
        ...options,
      },
      { now: NOW, reportProgress: (text) => progressLines.push(text) },
    );
    const feed = JSON.parse(readOutput('feed.json'));
    return {
      feed,
      ids: feed.resources.map(({ id }) => id).sort(),
      output: [...progressLines, ...summaryLines].join('\n'),
      report: readOutput('report.html'),
    };
  }

  return { getPath, readOutput, listOutput, releaseFiles };
}
