import { countBy, uniq } from 'es-toolkit';

import { findTowns } from '@/lib/geo/townSearch';
import { bundledZipLookup } from '@/lib/geo/zipTable';

import type { PartnerRow } from './types';
import { type Address, readAddress } from '../../rows/address';
import { RowReader } from '../../rows/rowReader';

/** A list belongs to a state that fits at least this share of its located rows. */
const MIN_LIST_STATE_RATIO = 0.9;

function listPossibleStates({
  state,
  coordinates,
  city = '',
}: Address): string[] {
  if (state) {
    return [state];
  }
  const nearestZip = coordinates && bundledZipLookup.findNearest(coordinates);
  return nearestZip
    ? [nearestZip.state]
    : uniq(findTowns(city).map((town) => town.state));
}

/** Returns the one state in which nearly all of `rows` can lie, if there is one. */
export function inferListState(rows: PartnerRow[]): string | undefined {
  const stateLists = rows
    .map(({ position, cells }) =>
      listPossibleStates(readAddress(new RowReader(position, cells))),
    )
    .filter((states) => states.length > 0);
  const [state, otherState] = Object.entries(
    countBy(stateLists.flat(), (code) => code),
  )
    .filter(([, count]) => count >= stateLists.length * MIN_LIST_STATE_RATIO)
    .map(([code]) => code);
  return otherState ? undefined : state;
}

/** Fills in the state from the ZIP code, the coordinates, the town or `listState`, and the city from the ZIP code. */
export function completeState(row: PartnerRow, listState?: string): PartnerRow {
  const reader = new RowReader(row.position, row.cells);
  const address = readAddress(reader);
  const stateProblems = reader.problems.filter(
    ({ column }) => column === 'state',
  );
  // "Windsor, ON" must not become the Windsor of a US state.
  if (stateProblems.length > 0 && !address.zipRecord) {
    return row;
  }

  const states = listPossibleStates(address);
  const fitsListState = states.length === 0 || states.includes(listState ?? '');
  const onlyState = states.length === 1 ? states[0] : undefined;
  return {
    ...row,
    problems: [...row.problems, ...stateProblems],
    cells: {
      ...row.cells,
      city: row.cells.city || address.zipRecord?.city,
      state: fitsListState ? listState : onlyState,
    },
  };
}

/** Returns a ZIP code at the center of the row's town, if no ZIP code or coordinates locate the row. */
function findFallbackZip(reader: RowReader): string | undefined {
  const { city = '', state, zipRecord, coordinates } = readAddress(reader);
  const hasUsableCoordinates =
    coordinates &&
    !reader.problems.some(({ column }) => column === 'lat' || column === 'lon');
  return zipRecord || hasUsableCoordinates
    ? undefined
    : findTowns(city).find((town) => town.state === state)?.zip;
}

/** Pins a public row that has only a town at that town's center, and reports it. */
export function completeZip(row: PartnerRow): PartnerRow {
  const { position, cells } = row;
  const reader = new RowReader(position, cells);
  const needsPin = cells.is_confidential !== 'yes' && !cells.service_area;
  const zip = needsPin ? findFallbackZip(reader) : undefined;
  if (!zip) {
    return row;
  }
  reader.reportProblem(
    'zip',
    'The row has no usable ZIP code or coordinates, so it got the ZIP code at the center of its town.',
  );
  return {
    ...row,
    problems: [...row.problems, ...reader.problems],
    cells: { ...cells, zip, lat: '', lon: '' },
  };
}
