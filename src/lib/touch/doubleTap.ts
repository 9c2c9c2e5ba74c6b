/** From the end of one tap to the end of the next. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Less than MIN_TOUCH_SIZE, so that taps on two adjacent controls are not a double tap. */
const DOUBLE_TAP_RADIUS_POINTS = 32;

export interface Tap {
  x: number;
  y: number;
  timestampMs: number;
}

export function isDoubleTap(firstTap: Tap, secondTap: Tap): boolean {
  const elapsedMs = secondTap.timestampMs - firstTap.timestampMs;
  const distancePoints = Math.hypot(
    secondTap.x - firstTap.x,
    secondTap.y - firstTap.y,
  );
  return (
    elapsedMs < DOUBLE_TAP_TIMEOUT_MS &&
    distancePoints < DOUBLE_TAP_RADIUS_POINTS
  );
}
