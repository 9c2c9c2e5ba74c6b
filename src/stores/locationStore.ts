import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type CurrentLocation,
  formatZipName,
  resolveSavedLocation,
  resolveZipLocation,
} from '@/lib/userData/currentLocation';
import {
  activateLocation,
  addLocation,
  createSavedLocation,
  deleteLocation,
  findLocationByZip,
  renameLocation,
  restoreLocation,
} from '@/lib/userData/savedLocations';
import type { SavedLocation } from '@/lib/userData/types';

import { createDeviceLocationActions } from './deviceLocationActions';
import type { LocationState } from './locationState';
import type { SettingsState } from './settingsStore';
import type { StoreDependencies } from './storeDependencies';

export function createLocationStore(
  dependencies: StoreDependencies,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<LocationState> {
  const { zipLookup, createUuid } = dependencies.adapters;
  const storedLocations = dependencies.userData.locations;
  const updateLocations = storedLocations.updateValue;
  let choiceCount = 0;

  return createStore<LocationState>((set, get) => {
    /** Supersedes any pending choice. Returns a check that this one is still the latest. */
    function beginChoice(changes?: Partial<LocationState>): () => boolean {
      choiceCount += 1;
      const choiceNumber = choiceCount;
      set({ isLocating: false, launchLocateResult: null, ...changes });
      return () => choiceNumber === choiceCount;
    }

    function findLocation(
      isMatch: (location: SavedLocation) => boolean,
    ): CurrentLocation | null {
      const location = get().savedLocations.find(isMatch);
      return location ? resolveSavedLocation(location, zipLookup) : null;
    }

    /** Returns false, and keeps the current location, if no saved location is active. */
    function applyActiveLocation(): boolean {
      const currentLocation = findLocation(({ isActive }) => isActive);
      if (currentLocation !== null) {
        set({ currentLocation });
      }
      return currentLocation !== null;
    }

    const { takeLaunchFix, ...deviceLocationActions } =
      createDeviceLocationActions(dependencies, {
        get,
        set,
        beginChoice,
        applyActiveLocation,
      });

    storedLocations.subscribe(({ savedLocations }) => {
      set({ savedLocations });
      // The current location follows a rename or the deletion of its saved location.
      const { savedLocationId, name } = get().currentLocation ?? {};
      const currentLocation = findLocation(({ id }) => id === savedLocationId);
      if (savedLocationId !== undefined && currentLocation?.name !== name) {
        set({ currentLocation });
      }
    });

    settingsStore.subscribe(({ settings }, previousState) => {
      if (settings.radiusMiles !== previousState.settings.radiusMiles) {
        set({ radiusMiles: settings.radiusMiles });
      }
    });

    return {
      currentLocation: null,
      savedLocations: [],
      radiusMiles: settingsStore.getState().settings.radiusMiles,
      isLocating: false,
      isPermissionGranted: false,
      isPermissionDenied: false,
      launchLocateResult: null,
      ...deviceLocationActions,
      setRadius: (radiusMiles) => set({ radiusMiles }),

      selectZip: async (zipRecord) => {
        const match = findLocationByZip(get().savedLocations, zipRecord.zip);
        if (match) {
          return get().selectSavedLocation(match.id);
        }

        const isLatestChoice = beginChoice({
          currentLocation: resolveZipLocation(zipRecord),
        });
        const name = formatZipName(zipRecord);
        const location = createSavedLocation(createUuid(), {
          ...zipRecord,
          name,
        });
        const isStored = await updateLocations((locations) =>
          locations.savedLocations.length === 0
            ? addLocation(locations, location)
            : locations,
        );
        const currentLocation = findLocation(({ id }) => id === location.id);
        if (currentLocation !== null && isLatestChoice()) {
          set({ currentLocation });
        }
        return isStored;
      },

      selectSavedLocation: async (savedLocationId) => {
        const currentLocation = findLocation(
          ({ id }) => id === savedLocationId,
        );
        if (currentLocation === null) {
          return false;
        }
        beginChoice({ currentLocation });
        return updateLocations(({ savedLocations }) =>
          activateLocation(savedLocations, savedLocationId),
        );
      },

      clearCurrentLocation: () => {
        beginChoice({ currentLocation: null });
        return updateLocations(({ savedLocations }) =>
          activateLocation(savedLocations, null),
        );
      },

      addSavedLocation: async (fields) => {
        const isLatestChoice = beginChoice();
        const isStored = await updateLocations((locations) =>
          addLocation(locations, createSavedLocation(createUuid(), fields)),
        );
        if (isStored && isLatestChoice()) {
          applyActiveLocation();
        }
        return isStored;
      },

      renameSavedLocation: (id, name) =>
        updateLocations((locations) => renameLocation(locations, id, name)),

      deleteSavedLocation: (id) =>
        updateLocations((locations) => deleteLocation(locations, id)),

      restoreSavedLocation: async (location) => {
        const isStored = await updateLocations((locations) =>
          restoreLocation(locations, location),
        );
        if (isStored && get().currentLocation === null) {
          applyActiveLocation();
        }
        return isStored;
      },

      restoreLastChoice: async (resumeState) => {
        if (choiceCount > 0) {
          return;
        }
        if (resumeState) {
          set({ radiusMiles: resumeState.radiusMiles });
        }

        const zipRecord =
          resumeState?.zip && zipLookup.findByZip(resumeState.zip);
        if (zipRecord) {
          set({ currentLocation: resolveZipLocation(zipRecord) });
        } else if (storedLocations.getValue().usesDeviceLocation) {
          await takeLaunchFix();
        } else {
          applyActiveLocation();
        }
      },
    };
  });
}
