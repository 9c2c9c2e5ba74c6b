/** Returns one indented line for each of `rows`, with the columns aligned. */
export function formatTable(rows: string[][]): string[] {
  const getWidth = (columnIndex: number): number =>
    Math.max(...rows.map((row) => row[columnIndex]?.length ?? 0));

  return rows.map((row) =>
    row
      .map((cell, columnIndex) => `  ${cell.padEnd(getWidth(columnIndex))}`)
      .join('')
      .trimEnd(),
  );
}
