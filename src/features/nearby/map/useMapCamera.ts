import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { NearbyResources } from '@/lib/catalog/nearbyResources';
import type { MapRegion } from '@/lib/geo/types';
import {
  cropRegionToArea,
  fitRegionToArea,
  type Rectangle,
  type Size,
} from '@/lib/map/mapLayout';
import { PIN_SIZE_POINTS } from '@/lib/map/pins';

import { type MapFocus, useFocusRegion } from './useFocusRegion';

interface MapCamera extends MapFocus {
  /** For `MapView`: `focusRegion` with room for the controls around it. */
  targetRegion: MapRegion;
  /** The part of the visible region that no control covers. */
  clearRegion: MapRegion;
  handleMapLayout: (event: LayoutChangeEvent) => void;
  /** For the view between the controls. Its key is `moveCount`, so that each move measures it. */
  handleClearAreaLayout: (event: LayoutChangeEvent) => void;
  handleRegionChange: (visibleRegion: MapRegion) => void;
}

/** A value, and the move during which it was reported. */
interface Report<Value> {
  value: Value;
  moveCount: number;
}

export function useMapCamera(results: NearbyResources): MapCamera {
  const focus = useFocusRegion(results);
  const { focusRegion, moveCount } = focus;
  const [mapSize, setMapSize] = useState<Size | null>(null);
  const [clearArea, setClearArea] = useState<Report<Rectangle> | null>(null);
  const [visibleRegion, setVisibleRegion] = useState<Report<MapRegion> | null>(
    null,
  );

  const targetRegion = useMemo(
    () =>
      mapSize && clearArea
        ? fitRegionToArea(focusRegion, mapSize, clearArea.value)
        : focusRegion,
    [focusRegion, mapSize, clearArea],
  );

  function getClearRegion(): MapRegion {
    if (visibleRegion?.moveCount !== moveCount) {
      return focusRegion;
    }
    return mapSize && clearArea
      ? cropRegionToArea(visibleRegion.value, mapSize, clearArea.value)
      : visibleRegion.value;
  }

  function handleMapLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (height > 0 && (width !== mapSize?.width || height !== mapSize.height)) {
      setMapSize({ width, height });
    }
  }

  function handleClearAreaLayout({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void {
    // The card's height changes as the user pans, which must not move the map back.
    if (clearArea?.moveCount !== moveCount && layout.width > 0) {
      const height = Math.max(layout.height, PIN_SIZE_POINTS);
      const y = layout.y + (layout.height - height) / 2;
      setClearArea({ value: { ...layout, y, height }, moveCount });
    }
  }

  return {
    ...focus,
    targetRegion,
    clearRegion: getClearRegion(),
    handleMapLayout,
    handleClearAreaLayout,
    handleRegionChange: (value) => setVisibleRegion({ value, moveCount }),
  };
}
