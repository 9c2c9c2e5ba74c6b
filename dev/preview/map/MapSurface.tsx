import { useLayoutEffect, useRef } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { Image } from 'react-native';

import type { MapViewProps } from '@/adapters/mapView';
import type { Coordinates } from '@/lib/geo/distance';

import { projectToScreen } from './camera';
import type { Size } from './camera';
import { drawBaseMap } from './drawBaseMap';
import { useCamera } from './useCamera';
import { CHICAGO_COORDINATES } from '../adapters/locationProvider';

/** Draws the markers over the outlines. A drag pans; the wheel, a pinch or a double click zooms. */
export function MapSurface({
  size,
  targetRegion,
  markers,
  originMarker,
  isDark,
  showsUserLocation,
  onRegionChange,
  onMarkerPress,
}: MapViewProps & { size: Size }): ReactElement {
  const surfaceRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const camera = useCamera({ surfaceRef, size, targetRegion, onRegionChange });

  useLayoutEffect(() => {
    if (canvasRef.current !== null) {
      drawBaseMap(canvasRef.current, camera, isDark);
    }
  }, [camera, isDark]);

  function getPositionStyle(coordinates: Coordinates): CSSProperties {
    const { x, y } = projectToScreen(camera, coordinates);
    return { left: x, top: y };
  }

  return (
    <div ref={surfaceRef} className="map" data-testid="map">
      <canvas ref={canvasRef} />
      {showsUserLocation && (
        <div
          className="map-user-location"
          style={getPositionStyle(CHICAGO_COORDINATES)}
        />
      )}
      {originMarker && (
        <div
          role="img"
          className="map-origin"
          style={getPositionStyle(originMarker)}
          aria-label={originMarker.accessibilityLabel}
        >
          <Image source={originMarker.image} />
        </div>
      )}
      {markers.map((marker) => (
        <button
          key={marker.id}
          type="button"
          className="map-marker"
          style={getPositionStyle(marker)}
          aria-label={marker.accessibilityLabel}
          onClick={() => onMarkerPress(marker.id)}
        >
          <Image source={marker.image} />
        </button>
      ))}
    </div>
  );
}
