import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFeed, createResource } from '@test/factories/resource';

import { createSearchCommand } from './searchCommand';

/** Runs the command with `args` and returns what it printed. */
async function runSearchCommand(...args) {
  const log = jest.spyOn(console, 'log').mockImplementation();
  await createSearchCommand()
    .exitOverride()
    .configureOutput({ writeErr: jest.fn() })
    .parseAsync(args, { from: 'user' });
  return log.mock.calls.join('\n');
}

describe('catalog search', () => {
  let directory;

  async function writeFeed(resource) {
    const feedPath = path.join(directory, 'feed.json');
    await writeFile(
      feedPath,
      JSON.stringify(createFeed({ resources: [resource] })),
    );
    return feedPath;
  }

  beforeEach(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'candil-search-'));
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    await rm(directory, { recursive: true });
  });

  it('prints the first ten feed records of each query as JSON', async () => {
    const output = await runSearchCommand(
      '--language',
      'es',
      '--zip',
      '60601',
      '--json',
      'avogado',
      'qqqq',
    );

    const [lawyers, noMatch] = JSON.parse(output);
    expect(lawyers.resources).toHaveLength(10);
    expect(lawyers.resources[0]).toMatchObject({
      city: 'Chicago',
      categoryIds: expect.arrayContaining(['legal']),
    });
    expect(noMatch).toEqual({
      query: 'qqqq',
      isDanger: false,
      guideId: null,
      location: null,
      resources: [],
    });
  });

  it("prints a query's danger, guide and location as JSON", async () => {
    const output = await runSearchCommand(
      '--json',
      'my husband hits me in Dallas',
    );

    expect(JSON.parse(output)).toMatchObject([
      {
        isDanger: true,
        guideId: 'abuse',
        location: { city: 'Dallas', state: 'TX', zip: null },
      },
    ]);
  });

  it('prints a table of the results in --feed', async () => {
    const feedPath = await writeFeed(createResource());

    const output = await runSearchCommand('--feed', feedPath, 'inglish');

    expect(output).toContain('"inglish": 1 result; searched for "English"');
    expect(output).toMatch(
      /Chicago, IL │ education +│ Eastside Learning Center/,
    );
  });

  it("prints the service that the query asks for, as the app's row does", async () => {
    const feedPath = await writeFeed(
      createResource({
        categoryIds: ['health'],
        serviceTypeIds: ['primary_care', 'dental_care'],
      }),
    );

    const output = await runSearchCommand('--feed', feedPath, 'dentist');

    expect(output).toMatch(/Chicago, IL │ dental_care +│/);
  });

  it.each([
    ['--zip', '6060', 'Enter a 5-digit ZIP code'],
    ['--zip', '00000', 'ZIP code not found'],
    ['--language', 'so', 'Allowed choices'],
  ])('rejects %s %s', async (option, value, expectedMessage) => {
    await expect(runSearchCommand(option, value, 'food')).rejects.toThrow(
      expectedMessage,
    );
  });
});
