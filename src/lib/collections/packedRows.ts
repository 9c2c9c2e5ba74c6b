/** Stands before each row of a bucket: rows that stay one string until they are found. */
export const ROW_START = ';';

/** Returns the first `maxCount` rows of `bucket` that hold `text`, without ROW_START. */
export function findRows(
  text: string,
  bucket = '',
  maxCount = Infinity,
): string[] {
  const rows: string[] = [];
  let matchIndex = bucket.indexOf(text);
  while (matchIndex !== -1) {
    const startIndex = bucket.lastIndexOf(ROW_START, matchIndex) + 1;
    const nextRowIndex = bucket.indexOf(ROW_START, startIndex);
    const endIndex = nextRowIndex === -1 ? bucket.length : nextRowIndex;
    rows.push(bucket.slice(startIndex, endIndex));
    matchIndex = rows.length < maxCount ? bucket.indexOf(text, endIndex) : -1;
  }
  return rows;
}
