import type { LocalizedText } from '@/lib/i18n/localizedText';

import { CellError } from './cellError';
import {
  ALWAYS_OPEN_TEXT,
  formatOpeningRules,
  type OpeningRule,
  type TimeOfDay,
} from './hoursText';

const DAY_CODES = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];

// These patterns apply to lower-case text with no spaces.
const DAY = `(?:${DAY_CODES.join('|')})`;
const DAY_RANGE = `${DAY}(?:-${DAY})?`;
const TIME_RANGE = '\\d{1,2}:\\d{2}-\\d{1,2}:\\d{2}';
const RULE_PATTERN = new RegExp(
  `^(${DAY_RANGE}(?:,${DAY_RANGE})*)(${TIME_RANGE}(?:,${TIME_RANGE})*)$`,
);

/** What Excel makes of "24/7" or "9-5", in a workbook and in a CSV file. */
const DATE_PATTERN = /^(?:\d{4}-\d{2}-\d{2}|\d{1,2}-[a-z]{3})$/;

function parseTime(text: string): TimeOfDay {
  const [hour = 0, minute = 0] = text.split(':').map(Number);
  if (minute > 59 || hour * 60 + minute > 24 * 60) {
    throw new CellError(
      `${text} is not a time of day. Write times from 00:00 to 24:00.`,
    );
  }
  return { hour, minute };
}

function parseTimeRange(text: string): OpeningRule['timeRanges'][number] {
  const [opensText = '', closesText = ''] = text.split('-');
  const opens = parseTime(opensText);
  const closes = parseTime(closesText);
  // "9:00-5:00" is on the 12-hour clock, but "19:00-07:00" runs overnight and 00:00 is midnight.
  if (closes.hour > 0 && closes.hour < opens.hour && opens.hour <= 12) {
    throw new CellError(
      `${text} ends before it starts. Use the 24-hour clock, such as 09:00-17:00.`,
    );
  }
  return { opens, closes };
}

function parseRule(text: string): OpeningRule {
  const [, days = '', times = ''] = RULE_PATTERN.exec(text) ?? [];
  return {
    dayRanges: days
      .split(',')
      .map((range) => range.split('-').map((day) => DAY_CODES.indexOf(day))),
    timeRanges: times.split(',').map(parseTimeRange),
  };
}

/** Translates `24/7` and the form `Mo-Fr 09:00-17:00; Sa 10:00-14:00`. Other text stays in English. */
export function parseHours(text: string): LocalizedText {
  const compactText = text
    .toLowerCase()
    .replaceAll(' ', '')
    .replace(/[–—]/g, '-');
  if (compactText === '24/7' || compactText === '24hours') {
    return ALWAYS_OPEN_TEXT;
  }
  if (DATE_PATTERN.test(compactText)) {
    throw new CellError(
      `Excel turned the hours into the date ${text}. Format the column as Text and type them again.`,
    );
  }

  const ruleTexts = compactText.replace(/;$/, '').split(';');
  if (!ruleTexts.every((ruleText) => RULE_PATTERN.test(ruleText))) {
    return { en: text };
  }
  const rules = ruleTexts.map(parseRule);
  return {
    en: formatOpeningRules(rules, 'en'),
    es: formatOpeningRules(rules, 'es'),
    ar: formatOpeningRules(rules, 'ar'),
  };
}
