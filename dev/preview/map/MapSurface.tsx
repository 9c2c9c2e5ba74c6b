import { useLayoutEffect, useRef } from 'react';
import type { MouseEvent, PointerEvent, ReactElement, ReactNode } from 'react';

import { panCamera, zoomCamera } from './camera';
import type { Camera } from './camera';
import { drawBaseMap } from './drawBaseMap';

interface MapSurfaceProps {
  camera: Camera;
  isDark: boolean;
  onCameraChange: (updateCamera: (camera: Camera) => Camera) => void;
  children: ReactNode;
}

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;

/** Draws the outlines under `children`. A drag pans; the wheel or a double click zooms. */
export function MapSurface({
  camera,
  isDark,
  onCameraChange,
  children,
}: MapSurfaceProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    if (canvasRef.current !== null) {
      drawBaseMap(canvasRef.current, camera, isDark);
    }
  }, [camera, isDark]);

  function panWithPointer(event: PointerEvent): void {
    if (event.currentTarget.hasPointerCapture(event.pointerId)) {
      const offset = { x: event.movementX, y: event.movementY };
      onCameraChange((current) => panCamera(current, offset));
    }
  }

  function zoomAtPointer(event: MouseEvent, factor: number): void {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const anchor = { x: event.clientX - left, y: event.clientY - top };
    onCameraChange((current) => zoomCamera(current, factor, anchor));
  }

  return (
    <div
      className="map"
      data-testid="map"
      onWheel={(event) =>
        zoomAtPointer(event, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL))
      }
    >
      <canvas
        ref={canvasRef}
        onDoubleClick={(event) => zoomAtPointer(event, 2)}
        onPointerDown={(event) =>
          event.currentTarget.setPointerCapture(event.pointerId)
        }
        onPointerMove={panWithPointer}
      />
      {children}
    </div>
  );
}
