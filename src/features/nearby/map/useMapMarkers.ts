import { useMemo, useState } from 'react';

import type { MapMarker } from '@/adapters/mapView';
import type { CategoryId } from '@/lib/catalog/categories';
import { getDisplayCategoryId } from '@/lib/catalog/displayCategory';
import type { Resource } from '@/lib/catalog/types';
import type { MapRegion } from '@/lib/geo/types';
import { type Cluster, clusterResources } from '@/lib/map/clusters';
import { getClusterAction, type MarkerAction } from '@/lib/map/markerAction';
import { getClusterSize } from '@/lib/map/pins';
import {
  createViewport,
  updateViewport,
  type Viewport,
} from '@/lib/map/viewport';
import type { ListedResource } from '@/lib/query/types';

import { CATEGORY_PIN_IMAGES, CLUSTER_PIN_IMAGES } from './pinImages';

interface MapMarkersOptions {
  /** Memoize it: a new array reclusters. */
  listedResources: readonly ListedResource[];
  selectedCategoryIds: readonly CategoryId[];
  /** The object that `MapView` receives. */
  targetRegion: MapRegion;
  getResourceLabel: (resource: Resource) => string;
  getClusterLabel: (resourceCount: number) => string;
}

interface MapMarkers {
  markers: MapMarker[];
  handleRegionChange: (region: MapRegion) => void;
  /** Returns null if `markerId` is no longer on the map. */
  getMarkerAction: (markerId: string) => MarkerAction | null;
}

function getMarkerId({ listedResources }: Cluster): string {
  return `${listedResources.length}:${listedResources[0].resource.id}`;
}

/** Follows the visible region, and starts again from each new `targetRegion`. */
function useViewport(
  targetRegion: MapRegion,
): [Viewport, (visibleRegion: MapRegion) => void] {
  const targetViewport = useMemo(
    () => createViewport(targetRegion),
    [targetRegion],
  );
  const [lastUpdate, setLastUpdate] = useState({
    targetRegion,
    viewport: targetViewport,
  });
  const viewport =
    lastUpdate.targetRegion === targetRegion
      ? lastUpdate.viewport
      : targetViewport;

  function handleRegionChange(visibleRegion: MapRegion): void {
    const nextViewport = updateViewport(viewport, visibleRegion);
    if (nextViewport !== lastUpdate.viewport) {
      setLastUpdate({ targetRegion, viewport: nextViewport });
    }
  }

  return [viewport, handleRegionChange];
}

/** Clusters the local resources of `listedResources` into pins for the region in view. */
export function useMapMarkers({
  listedResources,
  selectedCategoryIds,
  targetRegion,
  getResourceLabel,
  getClusterLabel,
}: MapMarkersOptions): MapMarkers {
  const [viewport, handleRegionChange] = useViewport(targetRegion);
  const clusters = useMemo(
    () => clusterResources(listedResources, viewport),
    [listedResources, viewport],
  );

  const markers = useMemo(
    () =>
      clusters.map((cluster): MapMarker => {
        const resourceCount = cluster.listedResources.length;
        const [{ resource }] = cluster.listedResources;
        const isSingle = resourceCount === 1;
        return {
          id: getMarkerId(cluster),
          lat: cluster.lat,
          lon: cluster.lon,
          image: isSingle
            ? CATEGORY_PIN_IMAGES[
                getDisplayCategoryId(resource, selectedCategoryIds)
              ]
            : CLUSTER_PIN_IMAGES[getClusterSize(resourceCount)],
          accessibilityLabel: isSingle
            ? getResourceLabel(resource)
            : getClusterLabel(resourceCount),
        };
      }),
    [clusters, selectedCategoryIds, getResourceLabel, getClusterLabel],
  );

  function getMarkerAction(markerId: string): MarkerAction | null {
    const cluster = clusters.find(
      (candidate) => getMarkerId(candidate) === markerId,
    );
    return cluster === undefined ? null : getClusterAction(cluster);
  }

  return { markers, handleRegionChange, getMarkerAction };
}
