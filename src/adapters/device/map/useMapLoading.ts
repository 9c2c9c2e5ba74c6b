import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

const READY_TIMEOUT_MS = 10_000;
const TILE_TIMEOUT_MS = 20_000;

interface MapLoading {
  isReady: boolean;
  handleMapReady: () => void;
  cancelTileTimeout: () => void;
}

/**
 * Calls `onLoadFailure` after a timeout, because the map has no failure event.
 * Android omits `onMapReady` without Play services, and `onMapLoaded` without
 * tiles. Apple Maps never emits `onMapLoaded`, so iOS has no tile timeout.
 */
export function useMapLoading(
  isActive: boolean,
  onLoadFailure: () => void,
): MapLoading {
  const [isReady, setIsReady] = useState(false);
  const [isAwaitingTiles, setIsAwaitingTiles] = useState(
    Platform.OS === 'android',
  );
  const reportFailure = useEffectEvent(onLoadFailure);
  const isLoading = isActive && (!isReady || isAwaitingTiles);

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    const timer = setTimeout(
      () => reportFailure(),
      isReady ? TILE_TIMEOUT_MS : READY_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isLoading, isReady]);

  return {
    isReady,
    handleMapReady: () => setIsReady(true),
    cancelTileTimeout: () => setIsAwaitingTiles(false),
  };
}
