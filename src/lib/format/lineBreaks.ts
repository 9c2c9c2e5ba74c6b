const ZERO_WIDTH_SPACE = '\u200b';
const NO_BREAK_SPACE = '\u00a0';

/** Longer than a line of a list card on a 320-point screen. */
const LONG_TOKEN_PATTERN = /\S{17,}/g;

/** Lets "ImmigrationLawHelp.org" and "Asylum/Immigration" wrap between their parts. For display only. */
export function allowLineBreaks(text: string): string {
  return text.replace(LONG_TOKEN_PATTERN, (token) =>
    token.replace(/\/|[a-z](?=[A-Z.])/g, `$&${ZERO_WIDTH_SPACE}`),
  );
}

/** Keeps "4 p. m." on one line. For display only. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
