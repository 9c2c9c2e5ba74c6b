/** Returns the first day of the year in `fileName`, for a yearly file whose content has no date. */
export function getEditionDateFromFileName(
  _record: unknown,
  fileName: string,
): string | undefined {
  const [year] = /(?<!\d)20\d\d(?!\d)/.exec(fileName) ?? [];
  return year && `${year}-01-01`;
}
