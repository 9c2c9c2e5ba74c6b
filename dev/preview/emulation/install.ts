// Makes react-native-web behave as React Native does on a phone.
import { AccessibilityInfo, BackHandler } from 'react-native';

import { readPreviewSettings } from '../previewSettings';
import { suppressClickAfterDrag } from './dragClick';
import { emulateFontScale } from './fontScale';
import { emulateLayoutDirection } from './layoutDirection';

const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

/** The native driver is right for a phone, and a browser falls back to JS by itself. */
function suppressNativeDriverWarning(): void {
  const logWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    if (!String(values[0]).startsWith(NATIVE_DRIVER_WARNING)) {
      logWarning(...values);
    }
  };
}

const { fontScale, hasSafeAreaInsets, layoutDirection } = readPreviewSettings();
const isInPhoneFrame = window.frameElement !== null;

emulateLayoutDirection(layoutDirection);
emulateFontScale(fontScale);
suppressClickAfterDrag();
suppressNativeDriverWarning();
// As on iOS, there is no hardware Back button. react-native-web would log an error.
BackHandler.addEventListener = () => ({ remove() {} });
// react-native-web always reports a screen reader.
AccessibilityInfo.isScreenReaderEnabled = () => Promise.resolve(false);
document.documentElement.classList.toggle(
  'has-safe-area-insets',
  hasSafeAreaInsets || isInPhoneFrame,
);
