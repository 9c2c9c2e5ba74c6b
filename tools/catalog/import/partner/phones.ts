const NUMBER_PATTERN =
  /(?<![\d+])(?:\+?1[ .-]?)?\(?([2-9]\d\d)[) ./-]*(\d{3})[ .-]*(\d{4})(?!\d)(?:,? ?(?:extension|ext|x)[ .:-]*(\d{1,6}))?/gi;

const NON_VOICE_LABEL_PATTERN =
  /\b(?:fax|facsimile|tty|tdd|textphone|pager|video(?:phone)?|vp)\b|\bf:|\(f\)/i;

/** Between two lines of one cell: punctuation, "or", or the space before a label that precedes its number. */
const LINE_SEPARATOR_PATTERN =
  /[;|]|,(?! ?(?:ext|x))(?=[^,;]*\d)|(?<=\d{4}\)?) ?\/| \/ | or |(?<=\d) (?=[a-z]+: ?[(\d])/i;

/** Returns true if `label` names a line that takes no voice calls. */
export function isNonVoiceLabel(label: string): boolean {
  return NON_VOICE_LABEL_PATTERN.test(label);
}

/** Returns the ten digits of each US phone number in `text`. */
export function listPhoneNumbers(text: string): string[] {
  return Array.from(text.matchAll(NUMBER_PATTERN), (match) =>
    match.slice(1, 4).join(''),
  );
}

/** Returns the first voice number in `text`. With no full number, returns the first voice line as written. */
export function selectVoicePhone(text: string): string {
  const voiceLines = text
    .split(LINE_SEPARATOR_PATTERN)
    .filter((line) => line.trim() !== '' && !isNonVoiceLabel(line));
  const [match] = voiceLines.join(';').matchAll(NUMBER_PATTERN);
  if (!match) {
    return voiceLines[0]?.trim() ?? '';
  }
  const number = match.slice(1, 4).join('-');
  return match[4] ? `${number} ext. ${match[4]}` : number;
}
