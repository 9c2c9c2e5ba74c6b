import { useMemo, useState } from 'react';

import type { MapMarker } from '@/adapters/mapView';
import { useCatalogQuery } from '@/components/hooks/useCatalog';
import { getDisplayCategoryId } from '@/lib/catalog/displayCategory';
import { NO_FILTER, type ResourceQuery } from '@/lib/catalog/queryTypes';
import type { MapRegion } from '@/lib/geo/types';
import { getTranslator } from '@/lib/i18n/i18n';
import { resolveText } from '@/lib/i18n/localizedText';
import type { Cluster } from '@/lib/map/clusters';
import { findClusters } from '@/lib/map/findClusters';
import { getClusterAction, type MarkerAction } from '@/lib/map/markerAction';
import { getClusterSize } from '@/lib/map/pins';
import {
  createViewport,
  updateViewport,
  type Viewport,
} from '@/lib/map/viewport';

import {
  APPROXIMATE_PIN_IMAGES,
  CATEGORY_PIN_IMAGES,
  CLUSTER_PIN_IMAGES,
} from './pinImages';

const NO_PINS = { clusters: [], markers: [] };

interface MapMarkers {
  markers: MapMarker[];
  handleRegionChange: (region: MapRegion) => void;
  /** Returns null if `markerId` is no longer on the map. */
  getMarkerAction: (markerId: string) => MarkerAction | null;
}

function getMarkerId({ resource, resourceCount, lat, lon }: Cluster): string {
  return `${resourceCount}:${resource?.id ?? `${lat},${lon}`}`;
}

function createMarker(
  cluster: Cluster,
  { context: { language }, filter = NO_FILTER }: ResourceQuery,
): MapMarker {
  const t = getTranslator(language);
  const { resource, resourceCount, lat, lon } = cluster;
  const position = { id: getMarkerId(cluster), lat, lon };
  if (resource === null) {
    return {
      ...position,
      image: CLUSTER_PIN_IMAGES[getClusterSize(resourceCount)],
      accessibilityLabel: t('nearby.resourceCount', { count: resourceCount }),
    };
  }

  const categoryId = getDisplayCategoryId(resource, filter.categoryIds);
  const name = resolveText(resource.name, language).text;
  return resource.isLocationApproximate
    ? {
        ...position,
        image: APPROXIMATE_PIN_IMAGES[categoryId],
        accessibilityLabel: t('nearby.approximatePin', { name }),
      }
    : {
        ...position,
        image: CATEGORY_PIN_IMAGES[categoryId],
        accessibilityLabel: name,
      };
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

/** Clusters the resources of `query` into pins for the region in view. `MapView` receives the same `targetRegion`. */
export function useMapMarkers(
  query: ResourceQuery,
  targetRegion: MapRegion,
): MapMarkers {
  const [viewport, handleRegionChange] = useViewport(targetRegion);
  const pins = useCatalogQuery(
    ['pins', query, viewport],
    async (repository) => {
      const clusters = await findClusters(repository, query, viewport);
      const markers = clusters.map((cluster) => createMarker(cluster, query));
      return { clusters, markers };
    },
  );
  const { clusters, markers } = pins ?? NO_PINS;

  function getMarkerAction(markerId: string): MarkerAction | null {
    const cluster = clusters.find(
      (candidate) => getMarkerId(candidate) === markerId,
    );
    return cluster === undefined ? null : getClusterAction(cluster);
  }

  return { markers, handleRegionChange, getMarkerAction };
}
