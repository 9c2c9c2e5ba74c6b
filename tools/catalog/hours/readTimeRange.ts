import { MINUTES_PER_DAY, type TimeRange } from '@/lib/schedule/schedule';

const NOON_MINUTE = 12 * 60;

/** A range with no AM or PM is read only if one reading lies between these times. */
const EARLIEST_IMPLIED_MINUTE = 6 * 60;
const LATEST_IMPLIED_MINUTE = 21 * 60;

interface WrittenTime {
  hour: number;
  minute: number;
  meridiem: string | undefined;
  hasLeadingZero: boolean;
}

function parseWrittenTime(text: string): WrittenTime {
  const [, hour = '', minute = '0', meridiem] =
    /^(\d+)(?::(\d+))?([AP]M)?$/.exec(text) ?? [];
  return {
    hour: Number(hour),
    minute: Number(minute),
    meridiem,
    hasLeadingZero: hour.startsWith('0'),
  };
}

function isValidTime({ hour, minute, meridiem }: WrittenTime): boolean {
  const minuteOfDay = hour * 60 + minute;
  return (
    minute < 60 && (meridiem ? hour <= 12 : minuteOfDay <= MINUTES_PER_DAY)
  );
}

function isOn24HourClock({ hour, meridiem }: WrittenTime): boolean {
  return !meridiem && (hour === 0 || hour > 12);
}

/** Returns each minute of the day that `time` can mean. */
function listMinutes(time: WrittenTime, otherTime: WrittenTime): number[] {
  const morningMinute = (time.hour % 12) * 60 + time.minute;
  if (time.meridiem) {
    return [morningMinute + (time.meridiem === 'PM' ? NOON_MINUTE : 0)];
  }

  const isLiteral =
    [time, otherTime].some(isOn24HourClock) ||
    (time.hasLeadingZero && !otherTime.meridiem);
  return isLiteral
    ? [(time.hour % 24) * 60 + time.minute]
    : [morningMinute, morningMinute + NOON_MINUTE];
}

function createRange(opensMinute: number, closesMinute: number): TimeRange {
  const overnightMinutes = closesMinute > opensMinute ? 0 : MINUTES_PER_DAY;
  return { opensMinute, closesMinute: closesMinute + overnightMinutes };
}

function getDuration({ opensMinute, closesMinute }: TimeRange): number {
  return closesMinute - opensMinute;
}

/** People write "12 AM" for noon, so it is trusted only beside a time of night. */
function canMeanNoon(
  opens: WrittenTime,
  closes: WrittenTime,
  range: TimeRange,
): boolean {
  const isTwelveAm = ({ hour, meridiem }: WrittenTime): boolean =>
    hour === 12 && meridiem === 'AM';
  return (
    (isTwelveAm(opens) && range.closesMinute > NOON_MINUTE) ||
    (isTwelveAm(closes) && range.opensMinute < NOON_MINUTE)
  );
}

/** "9 AM-5 AM" and "9 PM-5 PM" are typing errors more often than overnight hours. */
function isImplausibleOvernight(range: TimeRange): boolean {
  return (
    range.closesMinute > MINUTES_PER_DAY &&
    (range.opensMinute <= NOON_MINUTE ||
      range.closesMinute >= MINUTES_PER_DAY + NOON_MINUTE)
  );
}

/**
 * Reads a normalized range such as `9:30AM-12`, which opens at `earliestMinute` or later.
 * Returns null if it is invalid or can be read in two ways.
 */
export function readTimeRange(
  text: string,
  earliestMinute: number,
): TimeRange | null {
  const [opens, closes] = text.split('-').map(parseWrittenTime);
  if (!opens || !closes || ![opens, closes].every(isValidTime)) {
    return null;
  }

  const readings = listMinutes(opens, closes)
    .filter((opensMinute) => opensMinute >= earliestMinute)
    .flatMap((opensMinute) =>
      listMinutes(closes, opens).map((closesMinute) =>
        createRange(opensMinute, closesMinute),
      ),
    )
    .sort((left, right) => getDuration(left) - getDuration(right));

  if (![opens, closes].some((time) => time.meridiem || isOn24HourClock(time))) {
    const [reading = null, ...otherReadings] = readings.filter(
      ({ opensMinute, closesMinute }) =>
        opensMinute >= EARLIEST_IMPLIED_MINUTE &&
        closesMinute <= LATEST_IMPLIED_MINUTE,
    );
    return otherReadings.length === 0 ? reading : null;
  }

  // In "5-7 PM" and "9 AM-12", the unmarked time is the one nearer the marked time.
  const [shortest] = readings;
  return !shortest ||
    canMeanNoon(opens, closes, shortest) ||
    isImplausibleOvernight(shortest)
    ? null
    : shortest;
}
