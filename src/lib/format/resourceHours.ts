import { isLocalResource } from '@/lib/catalog/resourceScope';
import type { Resource } from '@/lib/catalog/types';
import { getTranslator } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/languages';
import { resolveText, type TaggedText } from '@/lib/i18n/localizedText';
import { parseSchedule } from '@/lib/schedule/notation';
import { getOpeningStatus } from '@/lib/schedule/openingStatus';
import { isAlwaysOpen, type Schedule } from '@/lib/schedule/schedule';
import {
  formatOpeningStatus,
  formatSchedule,
} from '@/lib/schedule/scheduleText';
import {
  getWallClock,
  matchesDeviceClock,
  type WallClock,
} from '@/lib/schedule/wallClock';

import { formatTime } from './date';
import { preventLineBreaks } from './lineBreaks';
import { joinParts } from './list';

export interface StatusText extends TaggedText {
  isOpen: boolean;
}

/** A schedule, and the time now where it applies. */
export interface ZonedSchedule {
  schedule: Schedule;
  clock: WallClock;
}

function getSchedule({ schedule }: Resource): Schedule | null {
  return schedule ? parseSchedule(schedule) : null;
}

/** Returns true if the opening status of `resource`, "Open 24 hours", already gives all of its hours. */
export function isResourceAlwaysOpen(resource: Resource): boolean {
  const schedule = getSchedule(resource);
  return schedule !== null && isAlwaysOpen(schedule);
}

/** Returns null if the schedule or time zone of `resource` is unknown, or if it never closes. */
export function getZonedSchedule(
  resource: Resource,
  now: Date,
): ZonedSchedule | null {
  const schedule = getSchedule(resource);
  const clock = resource.timeZone && getWallClock(now, resource.timeZone);
  return schedule && clock && !isAlwaysOpen(schedule)
    ? { schedule, clock }
    : null;
}

/** Returns all the hours of `resource` on one line, or null if they are unknown. */
export function getHoursText(
  resource: Resource,
  language: Language,
  formatText = formatSchedule,
): TaggedText | null {
  const schedule = getSchedule(resource);
  // A hotline's written hours can name their time zone, which generated text would lose.
  if (resource.hours && !(schedule && isLocalResource(resource))) {
    return resolveText(resource.hours, language);
  }
  return schedule && { text: formatText(schedule, language), language };
}

/** Returns the opening status at `now`, or null if it is unknown. */
export function getStatusText(
  resource: Resource,
  now: Date,
  language: Language,
): StatusText | null {
  const status = getOpeningStatus(resource, now);
  return (
    status && {
      text: formatOpeningStatus(status, language),
      language,
      isOpen: status.kind !== 'closed',
    }
  );
}

/** Like `getStatusText`, except that a hotline with no status shows its hours as written. */
export function getRowStatusText(
  resource: Resource,
  now: Date,
  language: Language,
): StatusText | null {
  const status = getStatusText(resource, now, language);
  if (status || isLocalResource(resource)) {
    return status;
  }

  const hours = getHoursText(resource, language);
  return hours && { ...hours, isOpen: false };
}

/** Returns the sentences that qualify the opening status on Resource detail, or an empty string. */
export function formatHoursAdvice(
  resource: Resource,
  now: Date,
  language: Language,
): string {
  const t = getTranslator(language);
  const clock = getZonedSchedule(resource, now)?.clock;
  const localTime =
    clock &&
    !matchesDeviceClock(clock, now) &&
    t('schedule.localTime', {
      time: preventLineBreaks(formatTime(clock.minute, language)),
    });
  const callFirst =
    isLocalResource(resource) && resource.phone && t('resource.callFirst');
  const caution = joinParts(
    [clock && t('resource.hoursCanChange'), callFirst],
    ' ',
  );
  return joinParts([localTime, caution], '\n');
}
