import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getTab } from './screenQueries';

const FRAME_MS = 17;

/** The longest chain is launch: user data, first frame, catalog, list layout. */
const FLUSH_FRAME_COUNT = 5;

/** Renders the result of settled promises, and runs no timer. */
export async function flushPromises() {
  await act(async () => {});
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React commits only when `act` exits, so each frame needs its own call. */
export async function flushUpdates() {
  for (let frameIndex = 0; frameIndex < FLUSH_FRAME_COUNT; frameIndex += 1) {
    await advanceTime(FRAME_MS);
  }
}

/** Runs `emitEvent`, which changes a fake adapter, and renders the result. */
export async function applyDeviceEvent(emitEvent) {
  await act(async () => emitEvent());
  await flushUpdates();
}

export async function dispatchEvent(element, eventName, ...eventData) {
  fireEvent(element, eventName, ...eventData);
  await flushUpdates();
}

export function pressElement(element) {
  return dispatchEvent(element, 'press');
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressCheckbox(name) {
  return pressElement(screen.getByRole('checkbox', { name }));
}

export function pressRadio(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function pressTab(name) {
  return pressElement(getTab({ name }));
}

/** Presses a list card's round button, which is hidden from screen readers. */
export function pressCardButton(label) {
  return pressElement(
    screen.getByLabelText(label, { includeHiddenElements: true }),
  );
}

export function performAccessibilityAction(element, label) {
  const { name } = element.props.accessibilityActions.find(
    (action) => action.label === label,
  );
  return dispatchEvent(element, 'accessibilityAction', {
    nativeEvent: { actionName: name },
  });
}

export function enterText(fieldLabel, text) {
  return dispatchEvent(screen.getByLabelText(fieldLabel), 'changeText', text);
}

/** Fills in and submits the open ZIP form, in English. */
export async function submitZip(zip) {
  await enterText('ZIP code', zip);
  await pressButton('Continue');
}

/** The backdrop and the sheet's own button share the name "Close". This presses the latter. */
export function closeSheet() {
  return pressElement(screen.getAllByRole('button', { name: 'Close' }).at(-1));
}

/** Dispatches the navigation action of Android's Back button and the iOS edge swipe. */
export function navigateBack() {
  return applyDeviceEvent(() => router.back());
}

let doubleTapCount = 0;

/** Taps one point twice, 200 ms apart. `getSecondElement` returns what the first tap has put there. */
export async function doubleTap(firstElement, getSecondElement) {
  doubleTapCount += 1;
  const timestamp = doubleTapCount * 1000;
  const point = { pageX: 100, pageY: 100 };

  await dispatchEvent(firstElement, 'press', {
    nativeEvent: { ...point, timestamp },
  });
  await dispatchEvent(getSecondElement(), 'press', {
    nativeEvent: { ...point, timestamp: timestamp + 200 },
  });
}
