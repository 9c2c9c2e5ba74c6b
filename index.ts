import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { createDeviceAdapters } from '@/adapters/device/createDeviceAdapters';
import { App } from '@/App';

const adapters = createDeviceAdapters();

function DeviceApp(): ReactElement {
  return createElement(App, { adapters });
}

registerRootComponent(DeviceApp);
