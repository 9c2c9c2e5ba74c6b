import type { ImageRequireSource } from 'react-native';

import type { Coordinates } from '@/lib/geo/distance';
import type { MapRegion } from '@/lib/geo/types';

export interface MapMarker extends Coordinates {
  id: string;
  image: ImageRequireSource;
  accessibilityLabel: string;
}

export interface MapViewProps {
  /** The map starts here, and moves here whenever the object's identity changes. */
  targetRegion: MapRegion;
  markers: MapMarker[];
  /** Lies under `markers`, and takes no press. */
  originMarker: MapMarker | null;
  isScreenFocused: boolean;
  /** False while the screen is unfocused or the app is not active. */
  isActive: boolean;
  isDark: boolean;
  /** Must be false unless the location permission is granted, because iOS would prompt. */
  showsUserLocation: boolean;
  onRegionChange: (region: MapRegion) => void;
  onMarkerPress: (markerId: string) => void;
  /** Called if the map fails to start or to draw its tiles. */
  onLoadFailure: () => void;
}
