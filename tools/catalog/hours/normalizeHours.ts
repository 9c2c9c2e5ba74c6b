/** The patterns apply to lower-case text. Monday comes first. */
const DAY_NAME_PATTERNS = [
  'm|mo|mon|mondays?',
  'tu|tues?|tuesdays?',
  'w|we|weds?|wednesdays?',
  'th|thu|thurs?|thursdays?',
  'f|fr|fri|fridays?',
  'sa|sat|saturdays?',
  'su|sun|sundays?',
];

const ORDINAL_PATTERNS = [
  '1st|first',
  '2nd|second',
  '3rd|third',
  '4th|fourth',
  '5th|fifth',
];

/** The only rule of a cell, followed by its weeks: "Thu 1-3, 2nd & 4th week of the month". */
const TRAILING_WEEKS_PATTERN = /^(D\d [^DW]+) ((?:W. )+)WEEK$/;

function matchWords(pattern: string): RegExp {
  return new RegExp(`(?<![a-z])(?:${pattern})(?![a-z])\\.?`, 'g');
}

/** Applied in order. Each symbol that they write is in upper case, so no later pattern matches it. */
const REPLACEMENTS: [RegExp, string][] = [
  [/\p{Pd}/gu, '-'],
  [/(?<=\d)\.(?=\d\d)/g, ':'],
  [/(?<=\d) ?a(?:\.? ?m)?(?![a-z])\.?/g, 'AM'],
  [/(?<=\d) ?p(?:\.? ?m)?(?![a-z])\.?/g, 'PM'],
  [matchWords('(?:12(?::00)? ?)?noon'), '12PM'],
  [matchWords('(?:12(?::00)? ?)?midnight'), '0AM'],
  [/24 ?[/x] ?7(?:\/365)?/g, 'D0-D6 0:00-24:00'],
  [matchWords('24[ -]?(?:hours?|hrs?)(?: a day)?'), '0:00-24:00'],
  [matchWords('daily|every ?day|(?:7|seven) days(?: a week)?'), 'D0-D6 '],
  [matchWords('weekdays'), 'D0-D4 '],
  [matchWords('weekends'), 'D5-D6 '],
  [matchWords('to|through|thru|until|till?'), '-'],
  [matchWords('mwf'), 'm,w,f'],
  // "T" is Tuesday, except where it can be Thursday: "M-T" and "W, T".
  [matchWords('(?<!(?:[a-z] ?- ?|\\bw\\W*))t'), 'tu'],
  // "Every second Friday" can mean every other Friday, unless the month is named.
  [matchWords('every(?! (?:2nd|second) (?!and|&)[a-z.]+(?![a-z.]| of))'), ' '],
  [matchWords('weeks? of +(?:the |each )?(?:month|mo)'), 'WEEK'],
  [matchWords('of +(?:the |each )?(?:month|mo)'), ' '],
  [matchWords('open|hours|from|on|the|each'), ' '],
  [matchWords('(?:afternoon|evening)s?(?=[ :]+[\\d:]+(?:PM)?-[\\d:]+PM)'), ' '],
  [matchWords('and'), ','],
  [matchWords('closed'), 'X'],
  [matchWords('last'), 'WL '],
  ...ORDINAL_PATTERNS.map((pattern, index): [RegExp, string] => [
    matchWords(pattern),
    `W${index + 1} `,
  ]),
  ...DAY_NAME_PATTERNS.map((pattern, weekday): [RegExp, string] => [
    matchWords(pattern),
    `D${weekday} `,
  ]),
];

/** Rewrites OpenStreetMap's `D1 [2,-1]` as `W2 WL D1`. */
function moveWeeksBeforeDay(text: string): string {
  return text.replace(
    /(D\d) *\[([-\d, ]+)\]/g,
    (_match, day: string, weeks: string) =>
      `${weeks.replace(/-1|\d/g, (week) => (week === '-1' ? 'WL' : `W${week}`))} ${day}`,
  );
}

/**
 * Rewrites hours in symbols separated by spaces: `D0` to `D6` for Monday to Sunday, `W1` to
 * `W5` and `WL` for weeks of the month, and `X` for "closed". "2nd & 4th Tue. 10 a.m. to noon"
 * becomes `W2 W4 D1 10AM-12PM`. A word that is not understood stays in lower case.
 */
export function normalizeHours(text: string): string {
  const symbols = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  );
  return moveWeeksBeforeDay(symbols)
    .replace(/(?:[\s,;&/|.]|(?<!\d):|:(?!\d))+/g, ' ')
    .replace(/ ?- ?/g, '-')
    .replace(/(?<=D\d)-(?=[\dX])/g, ' ')
    .trim()
    .replace(TRAILING_WEEKS_PATTERN, '$2$1');
}
