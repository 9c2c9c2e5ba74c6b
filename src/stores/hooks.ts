import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/adapters/useRequiredContext';

import type { CatalogState } from './catalogStore';
import type { Stores } from './createStores';
import type { LocationState } from './locationState';
import type { LockState } from './lockStore';
import type { SavedState } from './savedStore';
import type { SessionState } from './sessionStore';
import type { SettingsState } from './settingsStore';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(
    StoresContext,
    'useStores requires an AppProvider ancestor',
  );
}

export function useSettingsStore<Selected>(
  selector: (state: SettingsState) => Selected,
): Selected {
  return useStore(useStores().settingsStore, selector);
}

export function useCatalogStore<Selected>(
  selector: (state: CatalogState) => Selected,
): Selected {
  return useStore(useStores().catalogStore, selector);
}

export function useSavedStore<Selected>(
  selector: (state: SavedState) => Selected,
): Selected {
  return useStore(useStores().savedStore, selector);
}

export function useLocationStore<Selected>(
  selector: (state: LocationState) => Selected,
): Selected {
  return useStore(useStores().locationStore, selector);
}

export function useLockStore<Selected>(
  selector: (state: LockState) => Selected,
): Selected {
  return useStore(useStores().lockStore, selector);
}

export function useSessionStore<Selected>(
  selector: (state: SessionState) => Selected,
): Selected {
  return useStore(useStores().sessionStore, selector);
}
