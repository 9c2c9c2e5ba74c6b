const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns Excel's name for a zero-based column index: 0 is A and 26 is AA. */
export function formatColumnLetters(columnIndex: number): string {
  const letter = LETTERS.charAt(columnIndex % LETTERS.length);
  return columnIndex < LETTERS.length
    ? letter
    : formatColumnLetters(Math.floor(columnIndex / LETTERS.length) - 1) +
        letter;
}
