import { createRow, setUpWorkspace } from '@test/catalogTool/spreadsheets';

import { runCoverage } from './coverageCommand';

const { buildCsv, writeFile } = setUpWorkspace();

/** Measures a feed that has one English class, in Chicago. */
async function measureCoverage(populationText) {
  const { feed } = await buildCsv([createRow()]);
  const lines = await runCoverage({
    feed: writeFile('feed.json', JSON.stringify(feed)),
    population: writeFile('population.csv', populationText),
  });
  return lines.join('\n');
}

describe('runCoverage', () => {
  it('weights each ZIP code by each group of residents', async () => {
    const table = await measureCoverage(
      'zip,all,newcomers\n60602,300,10\n1001,100,90',
    );

    expect(table).toMatch(/Education.* 75\.0% .* 10\.0%/);
  });

  it('counts only the resources of each category', async () => {
    expect(await measureCoverage('zip,all\n60602,300')).toMatch(/Jobs.* 0\.0%/);
  });

  it('counts the residents of an unknown ZIP code as not covered', async () => {
    expect(await measureCoverage('zip,all\n60602,1\n00000,1')).toMatch(
      /Education.* 50\.0%/,
    );
  });

  it('names a cell that is not a number of residents', async () => {
    await expect(measureCoverage('zip,all\n60602,-999')).rejects.toThrow(
      'row 2, column all',
    );
  });
});
