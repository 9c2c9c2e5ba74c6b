import { setUpRelease } from '@test/catalogTool/release';
import { createHotlineRow, createRow } from '@test/catalogTool/spreadsheets';

const { readOutput, releaseFiles } = setUpRelease();

async function releaseRows(...rows) {
  const { report } = await releaseFiles(
    { 'catalog/list.csv': rows },
    { allowRemovals: true },
  );
  return report;
}

/** Returns the text of the section with `id`, with a space in place of each run of tags. */
function getSectionText(report, id) {
  const [, html] = new RegExp(`id="${id}">(.*?)</section>`, 's').exec(report);
  return html.replace(/(?:\s*<[^>]+>\s*)+/g, ' ');
}

describe('the report of a release', () => {
  it('lists what was removed, added and changed', async () => {
    await releaseRows(createRow(), createHotlineRow());

    const report = await releaseRows(
      createRow({ phone: '312-555-0142' }),
      createRow({ id: 'annex', name: 'Annex' }),
    );

    expect(getSectionText(report, 'changes')).toMatch(
      /Removed 1 .*Nightlight Hotline .*Added 1 .*Annex .*Changed 1 .*Phone: \(312\) 555-0199 \(312\) 555-0142/,
    );
  });

  it('lists an emergency row as overdue before an older ordinary one', async () => {
    const report = await releaseRows(
      createRow({ source_date: '2025-10-01' }),
      createHotlineRow({ source_date: '2026-01-01' }),
    );

    expect(getSectionText(report, 'overdue-for-a-check')).toMatch(
      /Nightlight.*5 months overdue.*Eastside.*2 months overdue/,
    );
  });

  it('counts the hours that stay text', async () => {
    const report = await releaseRows(
      createRow({ hours: 'M-F 9-4' }),
      createHotlineRow({ hours: 'by appointment' }),
    );

    expect(getSectionText(report, 'hours-shown-as-text')).toMatch(
      /1 of 2 rows .*Nightlight.*by appointment/,
    );
  });

  it('colors the map of only the categories that have a local resource', async () => {
    const report = await releaseRows(createRow(), createHotlineRow());

    const maps = report.match(/<figure>.*?<\/figure>/gs);
    expect(maps).toHaveLength(10);
    expect(maps.filter((map) => map.includes('d="M'))).toEqual([
      expect.stringContaining('Education and English'),
    ]);
  });

  it("shows an editor's markup as text", async () => {
    const markup = '<script>alert(1)</script>';

    const report = await releaseRows(
      createRow({ name: markup, [markup]: 'a' }),
    );

    expect(report).toContain('&lt;script&gt;');
    expect(report).not.toContain('<script');
  });

  it('lists only the first rows of a long list', async () => {
    const rows = Array.from({ length: 300 }, (_, index) =>
      createRow({ id: `r${index}` }),
    );

    expect(await releaseRows(...rows)).toContain('The first 200 of 300');
  });

  it.each([
    ['became confidential', createRow({ is_confidential: 'yes' })],
    ['was removed', createHotlineRow()],
  ])('has no former address of a resource that %s', async (_, row) => {
    await releaseRows(
      createRow({ name: 'House at 100 Sample', hours: 'Ring at Sample St' }),
    );

    expect(await releaseRows(row)).not.toMatch(/Sample|60601|41\.88/);
  });
});

describe('the report of a stopped release', () => {
  async function releaseFaultyRow(cells) {
    await expect(releaseRows(createRow(cells))).rejects.toThrow('row 2');
    return readOutput('report.html');
  }

  it('gives the file, row and cause', async () => {
    const report = await releaseFaultyRow({ service_types: 'food_pantyr' });

    expect(report).toMatch(
      /list\.csv.*row 2, column service_types.*food_pantyr&quot; is not a service type/,
    );
  });

  it.each([
    { phone: '100 N Sample St' },
    { languages: '100 N Sample St, Chicago 60601' },
    { state: 'The "Blue" door, 100 N Sample St' },
    { lon: '87.63' },
    { lat: '39.8' },
    { state: 'WI' },
    { '': '100 N Sample St' },
  ])('quotes no address of a row with %j', async (cells) => {
    expect(await releaseFaultyRow(cells)).not.toMatch(/Sample|60601|87\.63/);
  });
});
