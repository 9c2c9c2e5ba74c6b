import { identifierRevealsLocation, revealsLocation } from './locationText';
import type { Address } from '../rows/address';
import { type Column, TRANSLATION_COLUMNS } from '../rows/columns';
import type { RowReader } from '../rows/rowReader';

// The columns of a confidential row that reach the feed as the editor wrote them.
const IDENTIFIER_COLUMNS: Column[] = ['id', 'alias_ids', 'website'];
const PROSE_COLUMNS: Column[] = [
  'name',
  'description',
  ...TRANSLATION_COLUMNS,
  'city',
  'text_keyword',
  'cost',
  'hours',
  'sources',
];

/** Reports each published cell of a confidential row that may give its location away. */
export function checkAddressLeaks(row: RowReader, address: Address): void {
  const leakingColumns = [
    ...IDENTIFIER_COLUMNS.filter((column) =>
      identifierRevealsLocation(row.getText(column) ?? '', address),
    ),
    ...PROSE_COLUMNS.filter((column) =>
      revealsLocation(row.getText(column) ?? '', address),
    ),
  ];
  for (const column of leakingColumns) {
    if (!row.problems.some((problem) => problem.column === column)) {
      row.reportProblem(
        column,
        'This row is confidential, but the cell holds something like a street number, a street, a ZIP code or a map link, and anyone can read the feed. Remove it. Write any other number in words.',
      );
    }
  }
}
