import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { isDoubleTap, type Tap } from '@/lib/touch/doubleTap';

/** Shared by all controls, as the touch screen is. */
let lastPress: { controlId: string; tap: Tap } | null = null;

/** Records the press and returns true, unless it completes a double tap that began on another control. */
function acceptPress(controlId: string, event: GestureResponderEvent): boolean {
  // A mouse click has no touch timestamp.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  const tap = { x: pageX, y: pageY, timestampMs: timestamp };
  if (
    lastPress !== null &&
    lastPress.controlId !== controlId &&
    isDoubleTap(lastPress.tap, tap)
  ) {
    return false;
  }

  lastPress = { controlId, tap };
  return true;
}

/**
 * The first tap of a double tap can put another control under the finger: the
 * next row, a dialog's button, the screen behind a sheet. Returns a press handler
 * that ignores the second tap on such a control.
 */
export function useDoubleTapGuard(
  onPress: () => void,
): (event?: GestureResponderEvent) => void {
  const controlId = useId();

  return (event) => {
    if (event === undefined || acceptPress(controlId, event)) {
      onPress();
    }
  };
}
