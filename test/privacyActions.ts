import { fireEvent, screen } from '@testing-library/react-native';

import { applyDeviceEvent, flushUpdates } from './userActions';

export const PIN = '2580';

export async function enterPin(pin) {
  for (const digit of pin) {
    fireEvent.press(screen.getByLabelText(digit));
  }
  await flushUpdates();
}

/** Runs no timer meanwhile, as a suspended app does not. */
export async function returnFromBackground({ appLifecycle }, durationMs) {
  await applyDeviceEvent(() => appLifecycle.setStatus('background'));
  jest.setSystemTime(Date.now() + durationMs);
  await applyDeviceEvent(() => appLifecycle.setStatus('active'));
}

/** Also finds text on a covered or unfocused screen. */
export function queryRenderedTexts(text) {
  return screen.queryAllByText(text, { includeHiddenElements: true });
}
