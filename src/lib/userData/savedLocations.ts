import type { NewSavedLocation, SavedLocation, StoredLocations } from './types';

export function createSavedLocation(
  id: string,
  { name, zip, state, lat, lon }: NewSavedLocation,
): SavedLocation {
  const createdAt = new Date().toISOString();
  return { id, name, zip, state, lat, lon, isActive: true, createdAt };
}

/** Finds the saved location that has `zip`, or with no `zip` the coordinates. Prefers the active one. */
export function findMatchingLocation(
  savedLocations: SavedLocation[],
  { zip, lat, lon }: Pick<SavedLocation, 'zip' | 'lat' | 'lon'>,
): SavedLocation | undefined {
  const matches = savedLocations.filter((location) =>
    zip === null
      ? location.lat === lat && location.lon === lon
      : location.zip === zip,
  );
  return matches.find(({ isActive }) => isActive) ?? matches[0];
}

/** Finds another saved location whose row would read the same: equal `zip` and, ignoring case, equal `name`. */
export function findDuplicateLocation(
  savedLocations: SavedLocation[],
  { id, name, zip }: { id?: string; name: string; zip: string | null },
): SavedLocation | undefined {
  return savedLocations.find(
    (other) =>
      other.id !== id &&
      other.zip === zip &&
      other.name.toLowerCase() === name.toLowerCase(),
  );
}

/** Makes `savedLocationId` the user's choice. Null chooses no location. */
export function activateLocation(
  savedLocations: SavedLocation[],
  savedLocationId: string | null,
): StoredLocations {
  return {
    savedLocations: savedLocations.map((location) => ({
      ...location,
      isActive: location.id === savedLocationId,
    })),
    usesDeviceLocation: false,
  };
}

/** Adds and activates `location`, or activates its duplicate. */
export function addLocation(
  { savedLocations }: StoredLocations,
  location: SavedLocation,
): StoredLocations {
  const duplicate = findDuplicateLocation(savedLocations, location);
  return duplicate
    ? activateLocation(savedLocations, duplicate.id)
    : activateLocation([...savedLocations, location], location.id);
}

export function renameLocation(
  locations: StoredLocations,
  savedLocationId: string,
  name: string,
): StoredLocations {
  return {
    ...locations,
    savedLocations: locations.savedLocations.map((location) =>
      location.id === savedLocationId ? { ...location, name } : location,
    ),
  };
}

export function deleteLocation(
  locations: StoredLocations,
  savedLocationId: string,
): StoredLocations {
  return {
    ...locations,
    savedLocations: locations.savedLocations.filter(
      ({ id }) => id !== savedLocationId,
    ),
  };
}

/** Undoes `deleteLocation`. A location activated since the deletion stays the active one. */
export function restoreLocation(
  locations: StoredLocations,
  location: SavedLocation,
): StoredLocations {
  const { savedLocations } = locations;
  if (
    savedLocations.some(({ id }) => id === location.id) ||
    findDuplicateLocation(savedLocations, location)
  ) {
    return locations;
  }

  const isActive =
    location.isActive && !savedLocations.some((other) => other.isActive);
  return {
    ...locations,
    savedLocations: [...savedLocations, { ...location, isActive }].sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    ),
  };
}
