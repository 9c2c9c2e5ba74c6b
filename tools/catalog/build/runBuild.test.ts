import { existsSync, readFileSync } from 'node:fs';

import { MAX_FEED_BYTES } from '@/lib/catalog/feedLimits';
import {
  createRow,
  formatRows,
  setUpWorkspace,
} from '@test/catalogTool/spreadsheets';
import { createFeed, createResource } from '@test/factories/resource';

import { readFeedFile, writeFeedFile } from '../feedFile';
import { runBuild } from './runBuild';

const { getPath, writeFile } = setUpWorkspace();

const OLD_DATE = '2026-11-01T00:00:00Z';
const NEW_DATE = '2026-12-01T00:00:00Z';
const ROWS = ['a', 'b', 'c', 'd', 'e'].map((id) =>
  createRow({ id, name: `Center ${id}` }),
);

async function buildRows(rows, options = {}) {
  const output = options.output ?? getPath('feed.json');
  const reportLines = await runBuild(
    [writeFile('list.csv', formatRows(rows))],
    { publishedAt: NEW_DATE, ...options, output },
  );
  return { feed: await readFeedFile(output), report: reportLines.join('\n') };
}

async function writePreviousFeed(rows = ROWS) {
  const output = getPath('old.json');
  await buildRows(rows, { output, catalogVersion: 9, publishedAt: OLD_DATE });
  return output;
}

describe('runBuild', () => {
  it('starts published feeds at version 6', async () => {
    const { feed } = await buildRows(ROWS);

    expect(feed.version).toBe(6);
  });

  it('sorts by name without regard to case or accents, then by id', async () => {
    const rows = [
      ['4', 'Bravo'],
      ['3', 'alpha'],
      ['2', 'Alpha'],
      ['1', 'Ábaco'],
    ].map(([id, name]) => createRow({ id, name }));

    const { feed } = await buildRows(rows);

    expect(feed.resources.map(({ id }) => id)).toEqual(['1', '2', '3', '4']);
  });

  it('ends its report with the counts per category and the size', async () => {
    const { report } = await buildRows(ROWS);

    expect(report).toMatch(
      /5 {2}Education and English[^]*5 resources, [\d.]+ KB \([\d.]+ KB gzipped\)$/,
    );
  });

  it('creates a missing output directory', async () => {
    await buildRows(ROWS, { output: getPath('feeds/new/feed.json') });

    expect(existsSync(getPath('feeds/new/feed.json'))).toBe(true);
  });

  it('refuses to write over a spreadsheet', async () => {
    await expect(
      buildRows(ROWS, { output: getPath('list.csv') }),
    ).rejects.toThrow('ends in .json');

    expect(readFileSync(getPath('list.csv'), 'utf8')).toBe(formatRows(ROWS));
  });

  it('continues from the version that it replaces', async () => {
    await buildRows(ROWS);

    const { feed } = await buildRows(ROWS);

    expect(feed.version).toBe(7);
  });

  it('refuses a version that is not above the bundled one', async () => {
    await expect(buildRows(ROWS, { catalogVersion: 2 })).rejects.toThrow(
      'would ignore version 2',
    );
  });

  it('refuses a list whose rows are all closed', async () => {
    await expect(buildRows([createRow({ status: 'closed' })])).rejects.toThrow(
      'no empty feed',
    );
  });
});

describe('runBuild with a previous feed', () => {
  it('sets the next version', async () => {
    const previousFeed = await writePreviousFeed();

    const { feed } = await buildRows(ROWS, { previousFeed });

    expect(feed.version).toBe(10);
  });

  it('passes the version that it replaces if the previous feed is stale', async () => {
    const previousFeed = await writePreviousFeed();
    await buildRows(ROWS, { previousFeed });

    const { feed } = await buildRows(ROWS, { previousFeed });

    expect(feed.version).toBe(11);
  });

  it('refuses a version that phones could not get past', async () => {
    const previousFeed = writeFile(
      'old.json',
      JSON.stringify(createFeed({ version: Number.MAX_SAFE_INTEGER })),
    );

    await expect(buildRows(ROWS, { previousFeed })).rejects.toThrow(
      'no later one',
    );
  });

  it('refuses a version that phones would ignore', async () => {
    const previousFeed = await writePreviousFeed();

    await expect(
      buildRows(ROWS, { previousFeed, catalogVersion: 9 }),
    ).rejects.toThrow('would ignore version 9');
  });

  it('keeps the date of an undated row only if the row is unchanged', async () => {
    const previousFeed = await writePreviousFeed();

    const { feed } = await buildRows(
      [{ ...ROWS[0], cost: 'free' }, ...ROWS.slice(1)],
      { previousFeed },
    );

    expect(feed.resources.slice(0, 2)).toMatchObject([
      { updatedAt: NEW_DATE },
      { updatedAt: OLD_DATE },
    ]);
  });

  it('reports what was added, changed and removed', async () => {
    const previousFeed = await writePreviousFeed();
    const rows = [
      { ...ROWS[0], cost: 'free' },
      ...ROWS.slice(2),
      createRow({ id: 'f', name: 'Center f' }),
    ];

    const { report } = await buildRows(rows, { previousFeed });

    expect(report).toContain(
      'Added: 1\n  Center f (f)\nChanged: 1\n  Center a (a)\nRemoved: 1\n  Center b (b)',
    );
  });

  it('refuses to remove over a fifth of the records', async () => {
    const previousFeed = await writePreviousFeed();

    await expect(buildRows(ROWS.slice(2), { previousFeed })).rejects.toThrow(
      '--allow-removals',
    );

    expect(existsSync(getPath('feed.json'))).toBe(false);
  });

  it('removes over a fifth of the records with allowRemovals', async () => {
    const previousFeed = await writePreviousFeed();

    const { feed } = await buildRows(ROWS.slice(2), {
      previousFeed,
      allowRemovals: true,
    });

    expect(feed.resources).toHaveLength(3);
  });

  it('refuses to publish an address after its is_confidential column was deleted', async () => {
    const previousFeed = await writePreviousFeed([
      createRow({ is_confidential: 'yes' }),
    ]);

    await expect(buildRows([createRow()], { previousFeed })).rejects.toThrow(
      'An earlier feed gave no address',
    );
  });

  it('accepts a number in the text of a hotline that never had an address', async () => {
    const rows = [createRow({ service_area: 'IL', name: '312 Legal Aid' })];
    const previousFeed = await writePreviousFeed(rows);

    const { feed } = await buildRows(rows, { previousFeed });

    expect(feed.resources).toHaveLength(1);
  });

  it('refuses a truncated previous feed', async () => {
    const previousFeed = writeFile('old.json', '{"version":9,');

    await expect(buildRows(ROWS, { previousFeed })).rejects.toThrow(
      'old.json: This is not a complete feed',
    );
  });
});

describe('writeFeedFile', () => {
  it('refuses a feed that the app would not download', async () => {
    const resources = [
      createResource({ description: { en: 'a'.repeat(MAX_FEED_BYTES) } }),
    ];

    await expect(
      writeFeedFile(getPath('feed.json'), createFeed({ resources })),
    ).rejects.toThrow('at most 80 MB');
  });
});
