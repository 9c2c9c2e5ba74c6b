import { Platform } from 'react-native';

export const appWindow = {
  resetState() {
    this.blocksScreenshots = false;
    /** Applies while the app is not active, on iOS only. */
    this.blurIntensity = 0;
  },
};

/** Follows ScreenCaptureModule.kt and ScreenCaptureModule.swift. */
export const ExpoScreenCapture = {
  async preventScreenCapture() {
    appWindow.blocksScreenshots = true;
  },
  async allowScreenCapture() {
    appWindow.blocksScreenshots = false;
  },
  ...(Platform.OS === 'ios' && {
    async enableAppSwitcherProtection(blurIntensity) {
      appWindow.blurIntensity = blurIntensity;
    },
    async disableAppSwitcherProtection() {
      appWindow.blurIntensity = 0;
    },
  }),
};
