import { useEffect, useEffectEvent, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapRegion } from '@/lib/geo/types';

import { fitCamera, getVisibleRegion } from './camera';
import type { Camera } from './camera';

interface CameraControls {
  /** Null until the map has a size. */
  camera: Camera | null;
  changeCamera: (updateCamera: (camera: Camera) => Camera) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

const REGION_CHANGE_DEBOUNCE_MS = 100;

/** Follows `targetRegion`, and reports the region once movement ends, as a native map does. */
export function useCamera(
  targetRegion: MapRegion,
  onRegionChange: (region: MapRegion) => void,
): CameraControls {
  const [camera, setCamera] = useState<Camera | null>(null);
  const [fittedRegion, setFittedRegion] = useState(targetRegion);
  const reportRegion = useEffectEvent(onRegionChange);

  function changeCamera(updateCamera: (camera: Camera) => Camera): void {
    setCamera((current) => current && updateCamera(current));
  }

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another one covers has no size in a browser.
    if (width > 0 && height > 0) {
      setCamera((current) =>
        current === null
          ? fitCamera(targetRegion, { width, height })
          : { ...current, width, height },
      );
    }
  }

  if (fittedRegion !== targetRegion) {
    setFittedRegion(targetRegion);
    changeCamera((current) => fitCamera(targetRegion, current));
  }

  useEffect(() => {
    if (camera === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => reportRegion(getVisibleRegion(camera)),
      REGION_CHANGE_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [camera]);

  return { camera, changeCamera, handleLayout };
}
