export const PIN_LENGTH = 4;

/** Indexed by the number of consecutive wrong PINs. */
const RETRY_DELAYS_MS = [0, 0, 0, 0, 0, 30_000, 60_000, 5 * 60_000];

/** Limits how long another person's guesses can keep the user out. */
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** The wrong PINs since the last right one. */
export interface PinFailures {
  failureCount: number;
  lastFailureTimeMs: number;
}

export const NO_PIN_FAILURES: PinFailures = {
  failureCount: 0,
  lastFailureTimeMs: 0,
};

export function isValidPin(text: string | null): text is string {
  return text?.length === PIN_LENGTH && /^\d+$/.test(text);
}

/** Returns the time from `nowMs` until the next PIN is accepted. */
export function getRemainingDelayMs(
  { failureCount, lastFailureTimeMs }: PinFailures,
  nowMs: number,
): number {
  const delayMs = RETRY_DELAYS_MS[failureCount] ?? MAX_RETRY_DELAY_MS;
  const elapsedMs = nowMs - lastFailureTimeMs;
  // A clock that was set back must not extend the delay, possibly by years.
  return elapsedMs < 0 ? 0 : Math.max(0, delayMs - elapsedMs);
}
