import { formatRow } from './formatRow';

it.each([
  ['HARBOR, INC.', 'HARBOR, INC.'],
  ['Harbor Inc. County Division', 'Harbor Inc. County Division'],
  ['HARBOR', 'HARBOR'],
  ['HARBOR AID, INC.', 'Harbor Aid'],
])('formats the name "%s" as "%s"', (name, expectedName) => {
  const row = { position: { file: 'list.csv' }, cells: { name }, problems: [] };

  expect(formatRow(row).cells.name).toBe(expectedName);
});
