/** What a calendar and a clock on the wall show in one time zone. */
export interface WallClock {
  /** The calendar date, as noon in the device's own time zone. */
  date: Date;
  /** Minutes after midnight. */
  minute: number;
}

// Creating a formatter calls into the platform, and costs far more than using one.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }
}

/** Returns null if the device's time zone database lacks `timeZone`. */
export function getWallClock(now: Date, timeZone: string): WallClock | null {
  if (!formatterByTimeZone.has(timeZone)) {
    formatterByTimeZone.set(timeZone, createFormatter(timeZone));
  }

  const numbers = formatterByTimeZone.get(timeZone)?.format(now).match(/\d+/g);
  if (numbers?.length !== 5) {
    return null;
  }

  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] =
    numbers.map(Number);
  return {
    date: new Date(year, month - 1, day, 12),
    minute: hour * 60 + minute,
  };
}

/** Returns true if the device's own clock shows the same day and time as `clock` at `now`. */
export function matchesDeviceClock(clock: WallClock, now: Date): boolean {
  return (
    clock.date.getDate() === now.getDate() &&
    clock.minute === now.getHours() * 60 + now.getMinutes()
  );
}
