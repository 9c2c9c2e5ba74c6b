const SINGLE_WORD_PATTERN = /^[\p{L}_?]*$/u;

/**
 * Removes from `message` its quotations of `cellText` or of a part of it, other
 * than single words. In a faulty row, any cell may hold a confidential address.
 */
export function redactCellText(message: string, cellText: string): string {
  if (SINGLE_WORD_PATTERN.test(cellText)) {
    return message;
  }
  // A quotation mark in the cell hides where each quotation ends.
  if (cellText.includes('"')) {
    return message.replace(/".*"/, '"…"');
  }
  return message.replace(/"([^"]*)"/g, (quotation, text: string) =>
    cellText.includes(text) && !SINGLE_WORD_PATTERN.test(text)
      ? '"…"'
      : quotation,
  );
}
