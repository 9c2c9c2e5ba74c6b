import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';

import type { MapViewProps } from '@/adapters/mapView';

import { readPreviewSettings } from '../previewSettings';
import type { Size } from './camera';
import { MapSurface } from './MapSurface';

const mapSetting = readPreviewSettings().map;

export function PreviewMapView(props: MapViewProps): ReactElement {
  const { onLoadFailure } = props;
  const [size, setSize] = useState<Size | null>(null);

  useEffect(() => {
    if (mapSetting === 'load_failure') {
      onLoadFailure();
    }
  }, [onLoadFailure]);

  if (mapSetting === 'crash') {
    throw new Error('Simulated render crash');
  }

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another one covers has no size in a browser.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      {size !== null && <MapSurface {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
