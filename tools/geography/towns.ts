import { groupBy, maxBy, sumBy, uniqBy } from 'es-toolkit';

import { type Coordinates, getDistanceMiles } from '@/lib/geo/distance';
import { STATE_NAME_BY_CODE } from '@/lib/geo/states';
import type { Town, ZipRecord } from '@/lib/geo/types';

import { findNearest } from './findNearest';
import { createStateTownKey, type PopulatedPlace } from './populatedPlaces';

/** Two points of one name and state that are farther apart are two towns. */
const MAX_TOWN_RADIUS_MILES = 30;

function isSameTown(left: Coordinates, right: Coordinates): boolean {
  return getDistanceMiles(left, right) <= MAX_TOWN_RADIUS_MILES;
}

/** Gives each place the nearest ZIP code that has its name, or else the nearest in its state. */
function convertPlacesToTowns(
  places: PopulatedPlace[],
  zipRecords: ZipRecord[],
): Town[] {
  const recordsByState = groupBy(zipRecords, ({ state }) => state);
  const recordsByKey = groupBy(zipRecords, ({ city, state }) =>
    createStateTownKey(city, state),
  );

  return places.map((place) => {
    const { name, state } = place;
    const ownRecords = (
      recordsByKey[createStateTownKey(name, state)] ?? []
    ).filter((record) => isSameTown(record, place));
    const record =
      findNearest(ownRecords, place) ??
      findNearest(recordsByState[state] ?? [], place);
    if (!record) {
      throw new Error(`State "${state}" of "${name}" has no ZIP code`);
    }
    return { kind: 'town', ...place, zip: record.zip };
  });
}

/** Returns a town for each city name of the postal service, at its lowest ZIP code. */
function listPostalTowns(zipRecords: ZipRecord[]): Town[] {
  return uniqBy(zipRecords, ({ city, state }) =>
    createStateTownKey(city, state),
  ).map(({ city, ...record }) => ({
    kind: 'town',
    name: city,
    population: 0,
    ...record,
  }));
}

/** Keeps the first of the entries that describe one town. */
function removeDuplicates(towns: Town[]): Town[] {
  const townsByKey = groupBy(towns, ({ name, state }) =>
    createStateTownKey(name, state),
  );
  return Object.values(townsByKey).flatMap((sameNameTowns) =>
    sameNameTowns.filter(
      (town) => sameNameTowns.find((other) => isSameTown(town, other)) === town,
    ),
  );
}

function listStates(towns: Town[]): Town[] {
  return Array.from(STATE_NAME_BY_CODE, ([code, name]) => {
    const stateTowns = towns.filter(({ state }) => state === code);
    const largestTown = maxBy(stateTowns, (town) => town.population);
    if (!largestTown) {
      throw new Error(`State "${code}" has no town`);
    }
    const population = sumBy(stateTowns, (town) => town.population);
    return { ...largestTown, kind: 'state', name, population };
  });
}

function sortByPopulation(towns: Town[]): Town[] {
  return [...towns].sort((left, right) => right.population - left.population);
}

/** Returns every town and state, largest first. */
export function listTowns(
  places: PopulatedPlace[],
  zipRecords: ZipRecord[],
): Town[] {
  const towns = removeDuplicates(
    sortByPopulation([
      ...convertPlacesToTowns(places, zipRecords),
      ...listPostalTowns(zipRecords),
    ]),
  );
  return sortByPopulation([...towns, ...listStates(towns)]);
}
