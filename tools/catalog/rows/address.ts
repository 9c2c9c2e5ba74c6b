import type { Resource } from '@/lib/catalog/types';
import { formatCityState } from '@/lib/format/address';
import { type Coordinates, getDistanceMiles } from '@/lib/geo/distance';
import type { ZipRecord } from '@/lib/geo/types';
import { bundledZipLookup } from '@/lib/geo/zipTable';

import {
  isShortZip,
  parseCoordinate,
  parseState,
  parseZipCell,
} from '../cells/geography';
import { parseStreet } from '../cells/street';
import { createLookupKey, formatCount } from '../text';
import type { RowReader } from './rowReader';
import { getZipRadiusMiles } from '../../geography/zipRadius';

/** The address as the editor wrote it, whether or not it is published. */
export interface Address {
  street?: string;
  /** True if the street cell holds only a post office box. */
  isMailbox?: boolean;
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
    return (
      getDistanceMiles(coordinates, zipRecord) <= getZipRadiusMiles(zipRecord)
    );
  }
  const nearestZip = bundledZipLookup.findNearest(coordinates);
  return (
    nearestZip !== null && (state === undefined || nearestZip.state === state)
  );
}

/** Returns the column and the message for implausible `coordinates`. */
function diagnoseCoordinates(
  coordinates: Coordinates,
  address: Address,
): [column: 'lat' | 'lon', message: string] {
  const { lat, lon } = coordinates;
  const { state, zipRecord } = address;
  if (lon > 0 && isPlausibleLocation({ lat, lon: -lon }, address)) {
    return ['lon', `The minus sign is missing. Write ${-lon}.`];
  }
  if (lat > 0 && isPlausibleLocation({ lat: -lat, lon }, address)) {
    return ['lat', `The minus sign is missing. Write ${-lat}.`];
  }
  if (isPlausibleLocation({ lat: lon, lon: lat }, address)) {
    return [
      'lat',
      `lat and lon are swapped. Write ${lon} in lat and ${lat} in lon.`,
    ];
  }
  if (zipRecord) {
    const distanceMiles = Math.round(getDistanceMiles(coordinates, zipRecord));
    return [
      'lat',
      `The coordinates ${lat}, ${lon} are ${formatCount(distanceMiles, 'mile')} from ZIP code ${zipRecord.zip} (${formatCityState(zipRecord)}). Correct them or the ZIP code, or leave lat and lon empty.`,
    ];
  }
  return [
    'lat',
    `The coordinates ${lat}, ${lon} seem to be outside ${state ?? 'the United States'}. Correct lat and lon, or fill in the ZIP code.`,
  ];
}

function checkCoordinates(row: RowReader, address: Address): void {
  const { coordinates } = address;
  if (coordinates && !isPlausibleLocation(coordinates, address)) {
    row.reportProblem(
      ...diagnoseCoordinates(coordinates, address),
      'The coordinates are far from the ZIP code or the state. Check their order and the minus sign, or leave lat and lon empty.',
    );
  }
}

/** Returns the row's ZIP code, unless the rest of its address contradicts it. */
function readZip(
  row: RowReader,
  { city, state, coordinates }: Address,
): ZipRecord | undefined {
  const zipRecord = row.readCell('zip', parseZipCell);
  if (!zipRecord) {
    return undefined;
  }
  if (state && zipRecord.state !== state) {
    row.reportProblem(
      'zip',
      `ZIP code ${zipRecord.zip} is in ${formatCityState(zipRecord)}, not in ${state}. Correct the ZIP code or the state.`,
      'The ZIP code is in another state. Correct the ZIP code or the state.',
    );
    return undefined;
  }

  // Either Excel dropped a leading zero or the editor dropped a digit.
  const zipText = row.getText('zip') ?? '';
  const isConfirmed =
    state ||
    coordinates ||
    createLookupKey(city ?? '') === createLookupKey(zipRecord.city);
  if (isShortZip(zipText) && !isConfirmed) {
    row.reportProblem(
      'zip',
      `"${zipText}" lacks a digit. Write all five digits, or fill in the state if Excel removes a zero in front.`,
    );
    return undefined;
  }
  return zipRecord;
}

/** Reads the address columns and reports those that contradict each other. */
export function readAddress(row: RowReader): Address {
  const cellValues = {
    ...row.readCell('street', parseStreet),
    city: row.readText('city'),
    state: row.readCell('state', parseState),
    coordinates: readCoordinates(row),
  };
  const zipRecord = readZip(row, cellValues);
  const state = cellValues.state ?? zipRecord?.state;
  const address = { ...cellValues, state, zipRecord };
  checkCoordinates(row, address);
  return address;
}

/** Returns the feed fields of a public address. The ZIP code supplies missing ones. */
export function createAddressFields(address: Address): AddressFields {
  const { street, isMailbox, city, state, zipRecord, coordinates } = address;
  const exactLocation = isMailbox ? undefined : coordinates;
  const location = exactLocation ?? zipRecord ?? coordinates;
  return {
    lat: location?.lat,
    lon: location?.lon,
    isLocationApproximate: exactLocation ? undefined : true,
    street,
    city: city ?? zipRecord?.city,
    state,
    zip: zipRecord?.zip,
  };
}
