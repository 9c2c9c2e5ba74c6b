// Libraries read I18nManager and create styles as they load, so the order of these imports matters.
import '@expo/metro-runtime';
import './emulation/install';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '@/App';

import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { PhoneFrame } from './frame/PhoneFrame';
import { readPreviewSettings } from './previewSettings';

const wideWindowQuery = window.matchMedia('(min-width: 900px)');

async function startApp(): Promise<void> {
  const adapters = await createPreviewAdapters();
  const { layoutDirection } = readPreviewSettings();
  // Modals render outside the root element, so they inherit from the document.
  document.dir = layoutDirection;

  function PreviewApp(): ReactElement {
    return (
      <View style={{ flex: 1, direction: layoutDirection }}>
        <App adapters={adapters} />
      </View>
    );
  }
  registerRootComponent(PreviewApp);
}

if (wideWindowQuery.matches) {
  wideWindowQuery.addEventListener('change', () => window.location.reload());
  registerRootComponent(PhoneFrame);
} else {
  void startApp();
}
