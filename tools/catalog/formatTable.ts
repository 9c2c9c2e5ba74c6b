import Table from 'cli-table3';

/** Returns the lines of a table whose first row holds the headings. */
export function formatTable([head, ...rows]: string[][]): string[] {
  const table = new Table({
    head,
    style: { head: [], border: [], compact: true },
  });
  table.push(...rows);
  return table.toString().split('\n');
}
