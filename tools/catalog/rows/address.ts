import type { Resource } from '@/lib/catalog/types';
import { type Coordinates, getDistanceMiles } from '@/lib/geo/distance';
import type { ZipRecord } from '@/lib/geo/types';
import { bundledZipLookup } from '@/lib/geo/zipTable';

import { parseCoordinate, parseState, parseZipCell } from '../cells/geography';
import { formatCount } from '../text';
import type { RowReader } from './rowReader';

const MAX_ZIP_DISTANCE_MILES = 50;

/** Alaskan villages share the ZIP code of a town up to this far away. */
const MAX_ALASKA_ZIP_DISTANCE_MILES = 100;

/** The address as the editor wrote it, whether or not it is published. */
export interface Address {
  street?: string;
  city?: string;
  state?: string;
  zipRecord?: ZipRecord;
  coordinates?: Coordinates;
}

type AddressFields = Pick<
  Resource,
  'lat' | 'lon' | 'isLocationApproximate' | 'street' | 'city' | 'state' | 'zip'
>;

function readCoordinates(row: RowReader): Coordinates | undefined {
  const lat = row.readCell('lat', parseCoordinate);
  const lon = row.readCell('lon', parseCoordinate);
  if (row.hasValue('lat') !== row.hasValue('lon')) {
    row.reportProblem(
      row.hasValue('lat') ? 'lon' : 'lat',
      'The cell is empty. Fill in both lat and lon, or neither.',
    );
  }
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

function isPlausibleLocation(
  coordinates: Coordinates,
  { state, zipRecord }: Address,
): boolean {
  if (Math.abs(coordinates.lat) > 90) {
    return false;
  }
  if (zipRecord) {
    const maxDistanceMiles =
      zipRecord.state === 'AK'
        ? MAX_ALASKA_ZIP_DISTANCE_MILES
        : MAX_ZIP_DISTANCE_MILES;
    return getDistanceMiles(coordinates, zipRecord) <= maxDistanceMiles;
  }
  const nearestZip = bundledZipLookup.findNearest(coordinates);
  return (
    nearestZip !== null && (state === undefined || nearestZip.state === state)
  );
}

function checkCoordinates(row: RowReader, address: Address): void {
  const { coordinates, state, zipRecord } = address;
  if (!coordinates || isPlausibleLocation(coordinates, address)) {
    return;
  }
  const { lat, lon } = coordinates;
  if (lon > 0 && isPlausibleLocation({ lat, lon: -lon }, address)) {
    row.reportProblem('lon', `The minus sign is missing. Write ${-lon}.`);
  } else if (lat > 0 && isPlausibleLocation({ lat: -lat, lon }, address)) {
    row.reportProblem('lat', `The minus sign is missing. Write ${-lat}.`);
  } else if (isPlausibleLocation({ lat: lon, lon: lat }, address)) {
    row.reportProblem(
      'lat',
      `lat and lon are swapped. Write ${lon} in lat and ${lat} in lon.`,
    );
  } else if (zipRecord) {
    const distance = formatCount(
      Math.round(getDistanceMiles(coordinates, zipRecord)),
      'mile',
    );
    row.reportProblem(
      'lat',
      `The coordinates ${lat}, ${lon} are ${distance} from ZIP code ${zipRecord.zip} (${zipRecord.city}, ${zipRecord.state}). Correct them or the ZIP code, or leave lat and lon empty.`,
    );
  } else {
    row.reportProblem(
      'lat',
      `The coordinates ${lat}, ${lon} seem to be outside ${state ?? 'the United States'}. Correct lat and lon, or fill in the ZIP code.`,
    );
  }
}

/** Reads the address columns and reports those that contradict each other. */
export function readAddress(row: RowReader): Address {
  const street = row.readText('street');
  const city = row.readText('city');
  const state = row.readCell('state', parseState);
  const zipRecord = row.readCell('zip', parseZipCell);
  const coordinates = readCoordinates(row);

  const isZipOutsideState = state && zipRecord && zipRecord.state !== state;
  if (isZipOutsideState) {
    row.reportProblem(
      'zip',
      `ZIP code ${zipRecord.zip} is in ${zipRecord.city}, ${zipRecord.state}, not in ${state}. Correct the ZIP code or the state.`,
    );
  }
  const address = {
    street,
    city,
    state: state ?? zipRecord?.state,
    zipRecord: isZipOutsideState ? undefined : zipRecord,
    coordinates,
  };
  checkCoordinates(row, address);
  return address;
}

/** Returns the feed fields of a public address. The ZIP code supplies missing ones. */
export function createAddressFields({
  street,
  city,
  state,
  zipRecord,
  coordinates,
}: Address): AddressFields {
  const location = coordinates ?? zipRecord;
  return {
    lat: location?.lat,
    lon: location?.lon,
    isLocationApproximate: coordinates ? undefined : true,
    street,
    city: city ?? zipRecord?.city,
    state,
    zip: zipRecord?.zip,
  };
}
