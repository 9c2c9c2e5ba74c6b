import { tzOffset } from '@date-fns/tz';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { memoize, uniq } from 'es-toolkit';

import type { Resource } from '@/lib/catalog/types';
import type { Coordinates } from '@/lib/geo/distance';
import { listZipRecords } from '@/lib/geo/zipTable';

/** The lookup is approximate near a border, so a zone with a smaller share of a state's ZIP codes is an error. */
const MIN_ZONE_SHARE = 0.02;

/** Every phone knows these names, unlike those of small or recent zones with the same clock. */
const US_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'America/Puerto_Rico',
  'Pacific/Honolulu',
  'Pacific/Guam',
  'Pacific/Pago_Pago',
];

/** Two zones with equal offsets on both dates keep the same clock. */
const WINTER_AND_SUMMER_DATES = [
  new Date('2025-01-15'),
  new Date('2025-07-15'),
];

const TIME_ZONE_BY_INITIAL: Record<string, string> = {
  e: 'America/New_York',
  c: 'America/Chicago',
  m: 'America/Denver',
  p: 'America/Los_Angeles',
};

const TIME_ZONE_SUFFIX_PATTERN =
  /[ ,(]+([ecmp][sd]?t|(?:eastern|central|mountain|pacific)(?: time)?)\)?\.?$/i;

/** Separates a closing "ET" or "(Central Time)" from the hours in `text`. */
export function splitTimeZone(text: string): {
  hoursText: string;
  timeZone?: string;
} {
  const [, zoneName = ''] = TIME_ZONE_SUFFIX_PATTERN.exec(text) ?? [];
  return {
    hoursText: text.replace(TIME_ZONE_SUFFIX_PATTERN, ''),
    timeZone: TIME_ZONE_BY_INITIAL[zoneName.charAt(0).toLowerCase()],
  };
}

const findEquivalentUsTimeZone = memoize((timeZone: string) =>
  US_TIME_ZONES.find((usTimeZone) =>
    WINTER_AND_SUMMER_DATES.every(
      (date) => tzOffset(usTimeZone, date) === tzOffset(timeZone, date),
    ),
  ),
);

function findTimeZoneAt({ lat, lon }: Coordinates): string | undefined {
  return findEquivalentUsTimeZone(lookUpTimeZone(lat, lon));
}

const listStateTimeZones = memoize((state: string): string[] => {
  const timeZones = listZipRecords()
    .filter((record) => record.state === state)
    .map(findTimeZoneAt);
  return US_TIME_ZONES.filter(
    (usTimeZone) =>
      timeZones.filter((timeZone) => timeZone === usTimeZone).length >
      timeZones.length * MIN_ZONE_SHARE,
  );
});

/** Returns the IANA zone of a resource's published location or service area, if it has only one. */
export function findTimeZone({
  lat,
  lon,
  state,
  serviceStates = state ? [state] : [],
  nationwide,
}: Partial<Resource>): string | undefined {
  const timeZones = nationwide
    ? []
    : uniq(serviceStates.flatMap((code) => listStateTimeZones(code)));
  if (timeZones.length === 1) {
    return timeZones[0];
  }
  if (lat === undefined || lon === undefined) {
    return undefined;
  }

  const timeZone = findTimeZoneAt({ lat, lon });
  return state ? timeZones.find((zone) => zone === timeZone) : timeZone;
}
