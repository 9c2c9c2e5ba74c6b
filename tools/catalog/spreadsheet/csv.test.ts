import fc from 'fast-check';

import { formatCsv, parseCsv } from './csv';

describe('formatCsv', () => {
  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])(
    'disarms the formula %s',
    (text) => {
      expect(formatCsv([[text]])).toBe(`\uFEFF"'${text}"\r\n`);
    },
  );

  it('leaves a negative number as a number', () => {
    expect(formatCsv([['-87.63']])).toBe('\uFEFF-87.63\r\n');
  });

  it('writes cells that parseCsv reads back unchanged', () => {
    const cell = fc.string({
      unit: fc.constantFrom(...'\'"=+-@,;1ñع'),
      minLength: 1,
    });

    fc.assert(
      fc.property(cell, cell, (firstCell, secondCell) => {
        const rows = [
          ['id', 'name'],
          [firstCell, secondCell],
        ];

        const [sheet] = parseCsv(
          'file.csv',
          Buffer.from(formatCsv(rows)),
          (cells) => cells.includes('id'),
        );

        expect(sheet.rows.map(({ cells }) => cells)).toEqual(rows);
      }),
    );
  });
});
