import type { Resource } from '@/lib/catalog/types';
import { LANGUAGES, PRIMARY_LANGUAGES } from '@/lib/i18n/languages';
import type { LocalizedText } from '@/lib/i18n/localizedText';
import { serializeSchedule } from '@/lib/schedule/notation';
import { MINUTES_PER_DAY, type Schedule } from '@/lib/schedule/schedule';
import { formatSchedule } from '@/lib/schedule/scheduleText';

import { CellError } from './cellError';
import { readSchedule } from '../hours/readSchedule';
import { findTimeZone, splitTimeZone } from '../hours/timeZones';

/** What Excel makes of "24/7" or "9-5", in a workbook and in a CSV file. */
const DATE_PATTERN = /^(?:\d{4}-\d{2}-\d{2}|\d{1,2}-[a-z]{3})$/i;

function assertValidTimes(text: string): void {
  for (const [time, hour, minute] of text.matchAll(/\b(\d\d?):(\d\d)\b/g)) {
    const minuteOfDay = Number(hour) * 60 + Number(minute);
    if (Number(minute) > 59 || minuteOfDay > MINUTES_PER_DAY) {
      throw new CellError(
        `${time} is not a time of day. Write times such as 9:30 am or 17:00.`,
      );
    }
  }
}

/**
 * The app shows a phone line's text, but writes a local resource's from its schedule.
 * Most records are local, so more languages there would only enlarge the feed.
 */
function formatHours(schedule: Schedule, isLocal: boolean): LocalizedText {
  const languages = isLocal ? PRIMARY_LANGUAGES : LANGUAGES;
  return Object.fromEntries(
    languages.map((language) => [language, formatSchedule(schedule, language)]),
  ) as LocalizedText;
}

/**
 * Reads the hours of a resource at `location` into a schedule, and into translated text.
 * Hours that are not fully understood stay as written, with no schedule.
 */
export function parseHours(
  text: string,
  location: Partial<Resource> = {},
): Pick<Resource, 'hours' | 'schedule' | 'timeZone'> {
  if (DATE_PATTERN.test(text)) {
    throw new CellError(
      `Excel turned the hours into the date ${text}. Format the column as Text and type them again.`,
    );
  }
  assertValidTimes(text);

  const { hoursText, timeZone: writtenTimeZone } = splitTimeZone(text);
  const schedule = readSchedule(hoursText);
  if (!schedule) {
    return { hours: { en: text } };
  }

  // Arizona writes "MST" all year, and does not change its clocks as Denver does.
  const isArizonaTime =
    writtenTimeZone === 'America/Denver' &&
    (location.serviceStates?.join() ?? location.state) === 'AZ';
  return {
    // The generated text would lose the zone's name.
    hours: writtenTimeZone
      ? { en: text }
      : formatHours(schedule, !location.nationwide && !location.serviceStates),
    schedule: serializeSchedule(schedule),
    timeZone: isArizonaTime
      ? 'America/Phoenix'
      : (writtenTimeZone ?? findTimeZone(location)),
  };
}
