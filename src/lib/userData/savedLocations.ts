import type { NewSavedLocation, SavedLocation, StoredLocations } from './types';

export function createSavedLocation(
  id: string,
  { name, zip, lat, lon }: NewSavedLocation,
): SavedLocation {
  const createdAt = new Date().toISOString();
  return { id, name, zip, lat, lon, isActive: true, createdAt };
}

/** Prefers the active location if several have `zip`. */
export function findLocationByZip(
  savedLocations: SavedLocation[],
  zip: string,
): SavedLocation | undefined {
  const matches = savedLocations.filter((location) => location.zip === zip);
  return matches.find(({ isActive }) => isActive) ?? matches[0];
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

export function addLocation(
  { savedLocations }: StoredLocations,
  location: SavedLocation,
): StoredLocations {
  return activateLocation([...savedLocations, location], location.id);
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
  if (savedLocations.some(({ id }) => id === location.id)) {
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
