import type { Coordinates } from '@/lib/geo/distance';
import type { Origin, Town, ZipLookup, ZipRecord } from '@/lib/geo/types';

import type { ResumeState, SavedLocation } from './types';

export interface CurrentLocation extends Origin {
  source: 'gps' | 'zip' | 'town' | 'saved';
  /** Present if `source` is 'saved'. */
  savedLocationId?: string;
  /** The saved location's name, or "City, ST". Null for a GPS fix with no ZIP code near it. */
  name: string | null;
  /** Null for a GPS fix or a town, saved or not. */
  zip: string | null;
  /** True for a GPS fix under the approximate permission. */
  isApproximate: boolean;
}

/** A ZIP code or a town. */
export interface TypedLocation extends CurrentLocation {
  name: string;
}

export function formatZipName({ city, state }: ZipRecord): string {
  return `${city}, ${state}`;
}

export function resolveZipLocation(zipRecord: ZipRecord): TypedLocation {
  const { zip, lat, lon, state } = zipRecord;
  const name = formatZipName(zipRecord);
  return { source: 'zip', name, zip, lat, lon, state, isApproximate: false };
}

export function resolveTownLocation({
  name,
  state,
  lat,
  lon,
}: Town): TypedLocation {
  return {
    source: 'town',
    name: `${name}, ${state}`,
    zip: null,
    lat,
    lon,
    state,
    isApproximate: false,
  };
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

function findState(
  { zip, lat, lon }: SavedLocation,
  zipLookup: ZipLookup,
): string | null {
  const zipRecord =
    (zip === null ? null : zipLookup.findByZip(zip)) ??
    zipLookup.findNearest({ lat, lon });
  return zipRecord?.state ?? null;
}

export function resolveSavedLocation(
  savedLocation: SavedLocation,
  zipLookup: ZipLookup,
): CurrentLocation {
  const { id, name, zip, lat, lon, state } = savedLocation;
  return {
    source: 'saved',
    savedLocationId: id,
    name,
    zip,
    lat,
    lon,
    state: state ?? findState(savedLocation, zipLookup),
    isApproximate: false,
  };
}

export function resolveActiveLocation(
  savedLocations: SavedLocation[],
  zipLookup: ZipLookup,
): CurrentLocation | null {
  const activeLocation = savedLocations.find(({ isActive }) => isActive);
  return activeLocation
    ? resolveSavedLocation(activeLocation, zipLookup)
    : null;
}

type ResumedLocation = Pick<ResumeState, 'zip' | 'town'>;

/** Returns what a restart must store of an unsaved `location`. A GPS fix is never stored. */
export function createResumedLocation(
  location: CurrentLocation | null,
): ResumedLocation {
  if (location?.source === 'town') {
    const { name, state, lat, lon } = location;
    return { zip: null, town: { name, state, lat, lon } };
  }
  return { zip: location?.source === 'zip' ? location.zip : null };
}

export function resolveResumedLocation(
  { zip, town }: ResumedLocation,
  zipLookup: ZipLookup,
): CurrentLocation | null {
  if (town) {
    return { ...town, source: 'town', zip: null, isApproximate: false };
  }
  const zipRecord = zip === null ? null : zipLookup.findByZip(zip);
  return zipRecord && resolveZipLocation(zipRecord);
}
