import { useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useSessionStore } from '@/stores/hooks';

export type ViewMode = 'map' | 'list';

type MapProblem = 'mapOffline' | 'mapUnavailable';

interface ViewModeState {
  viewMode: ViewMode;
  /** Why the list is showing although the user asked for the map. */
  mapProblem: MapProblem | null;
  selectViewMode: (viewMode: ViewMode) => void;
  /** Opens the map despite `mapProblem`. Null in a build that has no map. */
  tryMap: (() => void) | null;
  handleMapFailure: () => void;
}

/** Decides between the map and the list. A map that is showing stays when the connection drops. */
export function useViewMode(): ViewModeState {
  const { isMapAvailable } = useAdapters().appConfig;
  const isOffline = useSessionStore((state) => state.isOffline);
  const [view, setView] = useState<ViewMode | MapProblem>('list');

  if (view === 'mapOffline' && !isOffline) {
    setView('list');
  }

  function selectViewMode(viewMode: ViewMode): void {
    if (viewMode === 'list' || view === 'map') {
      setView(viewMode);
    } else if (!isMapAvailable) {
      setView('mapUnavailable');
    } else {
      setView(isOffline ? 'mapOffline' : 'map');
    }
  }

  return {
    viewMode: view === 'map' ? 'map' : 'list',
    mapProblem: view === 'map' || view === 'list' ? null : view,
    selectViewMode,
    tryMap: isMapAvailable ? () => setView('map') : null,
    handleMapFailure: () =>
      setView(isOffline ? 'mapOffline' : 'mapUnavailable'),
  };
}
