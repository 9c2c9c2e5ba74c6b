import { Workbook } from 'exceljs';
import { readFileSync } from 'node:fs';

import {
  createService,
  setUpPartnerImports,
} from '@test/catalogTool/partnerImports';

const { getPath, writeFile, writeServices, runHsds } = setUpPartnerImports();

function importTerms(terms, options = {}) {
  const services = terms.map((name, index) =>
    createService({
      id: `service-${index}`,
      attributes: [{ taxonomy_term: { name } }],
    }),
  );
  return runHsds(writeServices(services), options);
}

function readMappingLines() {
  return readFileSync(getPath('mapping.csv'), 'utf8').trim().split(/\r?\n/);
}

describe('the mapping', () => {
  it('starts with the terms, the most frequent first', async () => {
    await importTerms(['Food', 'Pets', 'Pets']);

    expect(readMappingLines()).toEqual([
      'term,service_types',
      'Pets,',
      'Food,',
    ]);
  });

  it("keeps the editor's title, columns, order and unused terms", async () => {
    const lines = [
      'Our mapping',
      'Notes,Service types,Term',
      'ask Lee,,Old',
      ',Food pantry,food',
    ];
    writeFile('mapping.csv', lines.join('\n'));

    await importTerms(['Food', 'Pets']);

    expect(readMappingLines()).toEqual([...lines, ',,Pets']);
  });

  it('holds a term that looks like a formula once, as text', async () => {
    await importTerms(['=1+1']);

    await importTerms(['=1+1', 'Pets']);

    expect(readMappingLines()).toEqual([
      'term,service_types',
      `"'=1+1",`,
      'Pets,',
    ]);
  });

  it('is refused with the row of an unknown service type', async () => {
    writeFile('mapping.csv', 'term,service_types\nFood,food_pantri');

    await expect(importTerms(['Food'])).rejects.toThrow(
      /row 2.*Did you mean "food_pantry"/,
    );
  });

  it('never replaces another spreadsheet', async () => {
    writeFile('mapping.csv', 'id,name');

    await expect(importTerms(['Food'])).rejects.toThrow('headings');
    expect(readMappingLines()).toEqual(['id,name']);
  });

  it('can be a workbook', async () => {
    const mapping = getPath('mapping.xlsx');
    await importTerms(['Food'], { mapping });

    await importTerms(['Food', 'Pets'], { mapping });

    const { worksheets } = await new Workbook().xlsx.readFile(mapping);
    expect(Object.values(worksheets[0].getColumn(1).values)).toEqual([
      'term',
      'Food',
      'Pets',
    ]);
  });
});
