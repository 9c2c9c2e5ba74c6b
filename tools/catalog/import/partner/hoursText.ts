const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';

const IRREGULAR_HOURS_PATTERN = new RegExp(
  `\\b(?:${[
    'every (?:other|two|three|[23]) \\w+|bi-?(?:weekly|monthly)|alternat(?:e|ing) (?:weeks|\\w+days)|quarterly',
    'seasonal(?:ly)?|(?:spring|summer|fall|winter|school year)s? only',
    '(?:closed |only )?(?:in|during|for) (?:the )?(?:summer|winter|school year)',
    `(?:closed (?:\\w+ )?)?${MONTH}\\.?(?: \\d+\\w*)? ?(?:\\p{Pd}|to|through|thru|until) ?${MONTH}(?: \\d+)?`,
  ].join('|')})\\b`,
  'iu',
);

const MONTHLY_HOURS_PATTERN =
  /\b(?:(?:1st|2nd|3rd|[45]th|first|second|third|fourth|last)(?:,| and| &)? )+(?:week|(?:mon|tues|wednes|thurs|fri|satur|sun)day)s?\b|^(?:monthly|(?:once|twice) a month)\b/i;

/** Returns the words of `remark` that limit hours to a season or to alternate weeks, if any do. */
export function findIrregularPhrase(remark: string): string | undefined {
  return IRREGULAR_HOURS_PATTERN.exec(remark)?.[0];
}

/** Returns the words of `remark` that limit hours to some weeks of the month, if any do. */
export function findMonthlyPhrase(remark: string): string | undefined {
  return MONTHLY_HOURS_PATTERN.exec(remark)?.[0];
}

/** `readSchedule` reads no parentheses, so qualified hours are shown as text and never as "open now". */
export function qualifyHours(
  hours: string,
  qualifiers: (string | undefined | false)[],
): string {
  const text = [...new Set(qualifiers.filter(Boolean))].join(', ');
  return hours && text ? `${hours} (${text})` : hours;
}

/** Rewrites "0900", "09:00:00" and "09:00-05:00" as "09:00". Leaves a time such as "8:00am" as it is. */
function formatTime(text: string): string {
  return text
    .replace(/^\d{3,4}$/, (digits) =>
      digits.padStart(4, '0').replace(/\d\d$/, ':$&'),
    )
    .replace(/^(\d\d?:\d\d)(?::\d\d(?:\.\d+)?)?(?:[+-]\d\d:?\d\d$)?/, '$1')
    .replace(/Z$/, ' UTC')
    .replace(/^23:59$/, '24:00');
}

export function formatTimeRange(opensAt: string, closesAt: string): string {
  if (opensAt && closesAt) {
    return `${formatTime(opensAt)}-${formatTime(closesAt)}`;
  }
  return opensAt
    ? `at ${formatTime(opensAt)}`
    : closesAt && `ends at ${formatTime(closesAt)}`;
}
