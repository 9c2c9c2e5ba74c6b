import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Android's only means is FLAG_SECURE, which also blocks screenshots. */
export function setScreenProtection(isProtected: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    return isProtected
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  }
  return isProtected
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}
