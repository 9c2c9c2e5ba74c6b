import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type CurrentLocation,
  resolveActiveLocation,
  resolveResumedLocation,
  resolveSavedLocation,
} from '@/lib/userData/currentLocation';
import {
  type LocationEvent,
  reduceLocationStatus,
} from '@/lib/userData/locationReducer';
import {
  getCurrentLocation,
  INITIAL_LOCATION_STATUS,
} from '@/lib/userData/locationStatus';
import {
  activateLocation,
  addLocation,
  createSavedLocation,
  deleteLocation,
  findMatchingLocation,
  renameLocation,
  restoreLocation,
} from '@/lib/userData/savedLocations';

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

  return createStore<LocationState>((set, get) => {
    function dispatch(event: LocationEvent): void {
      const status = reduceLocationStatus(get().status, event);
      set({ status, currentLocation: getCurrentLocation(status) });
    }

    function setManualLocation(location: CurrentLocation | null): void {
      dispatch({ type: 'location_selected', location });
    }

    function getActiveLocation(): CurrentLocation | null {
      return resolveActiveLocation(get().savedLocations, zipLookup);
    }

    storedLocations.subscribe(({ savedLocations }) => set({ savedLocations }));

    settingsStore.subscribe(({ settings }, previousState) => {
      if (settings.radiusMiles !== previousState.settings.radiusMiles) {
        set({ radiusMiles: settings.radiusMiles });
      }
    });

    return {
      status: INITIAL_LOCATION_STATUS,
      currentLocation: null,
      permission: 'undetermined',
      savedLocations: [],
      radiusMiles: settingsStore.getState().settings.radiusMiles,
      ...createDeviceLocationActions(dependencies, { get, set, dispatch }),
      setRadius: (radiusMiles) => set({ radiusMiles }),

      selectLocation: async (location) => {
        const match = findMatchingLocation(get().savedLocations, location);
        if (match) {
          return get().selectSavedLocation(match.id);
        }
        setManualLocation(location);
        return true;
      },

      selectSavedLocation: async (savedLocationId) => {
        const match = get().savedLocations.find(
          ({ id }) => id === savedLocationId,
        );
        if (!match) {
          return false;
        }
        setManualLocation(resolveSavedLocation(match, zipLookup));
        return updateLocations(({ savedLocations }) =>
          activateLocation(savedLocations, savedLocationId),
        );
      },

      clearCurrentLocation: () => {
        setManualLocation(null);
        return updateLocations(({ savedLocations }) =>
          activateLocation(savedLocations, null),
        );
      },

      addSavedLocation: async (fields) => {
        // Supersedes a pending fix, which would otherwise become the stored choice.
        setManualLocation(get().currentLocation);
        const statusBeforeWrite = get().status;
        const isStored = await updateLocations((locations) =>
          addLocation(locations, createSavedLocation(createUuid(), fields)),
        );
        if (isStored && get().status === statusBeforeWrite) {
          setManualLocation(getActiveLocation());
        }
        return isStored;
      },

      renameSavedLocation: async (savedLocationId, name) => {
        const isStored = await updateLocations((locations) =>
          renameLocation(locations, savedLocationId, name),
        );
        if (isStored) {
          dispatch({ type: 'saved_location_renamed', savedLocationId, name });
        }
        return isStored;
      },

      deleteSavedLocation: async (savedLocationId) => {
        const isStored = await updateLocations((locations) =>
          deleteLocation(locations, savedLocationId),
        );
        if (isStored) {
          dispatch({ type: 'saved_location_deleted', savedLocationId });
        }
        return isStored;
      },

      restoreSavedLocation: async (location) => {
        const isStored = await updateLocations((locations) =>
          restoreLocation(locations, location),
        );
        if (isStored) {
          dispatch({
            type: 'saved_location_restored',
            activeSavedLocation: getActiveLocation(),
          });
        }
        return isStored;
      },

      restoreLastChoice: async (resumeState) => {
        if (get().status.kind !== 'initial') {
          return;
        }
        if (resumeState) {
          set({ radiusMiles: resumeState.radiusMiles });
        }

        const resumedLocation =
          resumeState && resolveResumedLocation(resumeState, zipLookup);
        if (!resumedLocation && storedLocations.getValue().usesDeviceLocation) {
          await get().refreshFix();
        } else {
          setManualLocation(resumedLocation ?? getActiveLocation());
        }
      },
    };
  });
}
