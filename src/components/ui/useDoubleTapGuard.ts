import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { isDoubleTap, type Tap } from '@/lib/touch/doubleTap';

interface Press extends Tap {
  controlId: string;
}

/** Shared by all controls, as the touch screen is. */
let lastAcceptedPress: Press | null = null;

function createPress(controlId: string, event: GestureResponderEvent): Press {
  // A mouse click has no touch timestamp. A TalkBack or keyboard click has no
  // coordinates either, so it is never part of a double tap.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  return { controlId, x: pageX, y: pageY, timestampMs: timestamp };
}

function isDoubleTapAcrossControls(press: Press): boolean {
  return (
    lastAcceptedPress !== null &&
    lastAcceptedPress.controlId !== press.controlId &&
    isDoubleTap(lastAcceptedPress, press)
  );
}

/** Returns false if `press` must be ignored. Otherwise records it. */
function acceptPress(press: Press, acceptsEveryTap: boolean): boolean {
  if (!acceptsEveryTap && isDoubleTapAcrossControls(press)) {
    return false;
  }
  lastAcceptedPress = press;
  return true;
}

/**
 * The first tap of a double tap can put another control under the finger: the
 * next row, a dialog's button, the screen behind a sheet. Returns a press handler
 * that ignores the second tap on such a control, unless `acceptsEveryTap` is true.
 */
export function useDoubleTapGuard(
  onPress: () => void,
  acceptsEveryTap = false,
): (event?: GestureResponderEvent) => void {
  const controlId = useId();

  return (event) => {
    if (
      event === undefined ||
      acceptPress(createPress(controlId, event), acceptsEveryTap)
    ) {
      onPress();
    }
  };
}
