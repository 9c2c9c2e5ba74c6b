import type { Coordinates } from '@/lib/geo/distance';
import type { Origin, ZipLookup, ZipRecord } from '@/lib/geo/types';

import type { SavedLocation } from './types';

export interface CurrentLocation extends Origin {
  source: 'gps' | 'zip' | 'saved';
  /** Present if `source` is 'saved'. */
  savedLocationId?: string;
  /** The saved location's name, or "City, ST". Null for a GPS fix with no ZIP code near it. */
  name: string | null;
  /** Null for a GPS fix, saved or not. */
  zip: string | null;
  /** True for a GPS fix taken with the approximate permission. */
  isApproximate: boolean;
}

export function formatZipName({ city, state }: ZipRecord): string {
  return `${city}, ${state}`;
}

export function resolveZipLocation(zipRecord: ZipRecord): CurrentLocation {
  const { zip, lat, lon, state } = zipRecord;
  const name = formatZipName(zipRecord);
  return { source: 'zip', name, zip, lat, lon, state, isApproximate: false };
}

export function resolveGpsLocation(
  fix: { coordinates: Coordinates; isApproximate: boolean },
  zipLookup: ZipLookup,
): CurrentLocation {
  const zipRecord = zipLookup.findNearest(fix.coordinates);
  return {
    source: 'gps',
    name: zipRecord && formatZipName(zipRecord),
    zip: null,
    lat: fix.coordinates.lat,
    lon: fix.coordinates.lon,
    state: zipRecord?.state ?? null,
    isApproximate: fix.isApproximate,
  };
}

export function resolveSavedLocation(
  { id, name, zip, lat, lon }: SavedLocation,
  zipLookup: ZipLookup,
): CurrentLocation {
  const zipRecord =
    (zip === null ? null : zipLookup.findByZip(zip)) ??
    zipLookup.findNearest({ lat, lon });
  return {
    source: 'saved',
    savedLocationId: id,
    name,
    zip,
    lat,
    lon,
    state: zipRecord?.state ?? null,
    isApproximate: false,
  };
}
