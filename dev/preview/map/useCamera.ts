import { select } from 'd3-selection';
import { zoom, zoomIdentity } from 'd3-zoom';
import type { D3ZoomEvent } from 'd3-zoom';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import type { RefObject } from 'react';

import type { MapRegion } from '@/lib/geo/types';

import { fitRegion, getVisibleRegion, MAX_SCALE, MIN_SCALE } from './camera';
import type { Camera, Size } from './camera';

const REGION_CHANGE_DEBOUNCE_MS = 100;

interface CameraOptions {
  surfaceRef: RefObject<HTMLDivElement | null>;
  size: Size;
  targetRegion: MapRegion;
  onRegionChange: (region: MapRegion) => void;
}

/** Follows `targetRegion` and the gestures on the surface, and reports the region once movement ends. */
export function useCamera({
  surfaceRef,
  size,
  targetRegion,
  onRegionChange,
}: CameraOptions): Camera {
  const [transform, setTransform] = useState(zoomIdentity);
  const [zoomBehavior] = useState(() =>
    zoom<HTMLDivElement, unknown>()
      .scaleExtent([MIN_SCALE, MAX_SCALE])
      .on('zoom', (event: D3ZoomEvent<HTMLDivElement, unknown>) =>
        setTransform(event.transform),
      ),
  );
  const camera = useMemo(() => ({ ...size, transform }), [size, transform]);
  const reportRegion = useEffectEvent(onRegionChange);

  const showRegion = useEffectEvent((region: MapRegion) => {
    if (surfaceRef.current !== null) {
      select(surfaceRef.current)
        .call(zoomBehavior)
        .call(zoomBehavior.transform, fitRegion(region, size));
    }
  });

  useLayoutEffect(() => showRegion(targetRegion), [targetRegion]);

  useEffect(() => {
    const timer = setTimeout(
      () => reportRegion(getVisibleRegion(camera)),
      REGION_CHANGE_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [camera]);

  return camera;
}
