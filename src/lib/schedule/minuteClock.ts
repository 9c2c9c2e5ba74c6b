const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let timeoutId: ReturnType<typeof setTimeout> | undefined;

/** Returns the start of the current minute. */
export function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function scheduleTick(): void {
  timeoutId = setTimeout(
    () => {
      scheduleTick();
      listeners.forEach((listener) => listener());
    },
    MINUTE_MS - (Date.now() % MINUTE_MS),
  );
}

/** Calls `listener` as each minute starts, on one timer for all listeners. Returns the unsubscribe function. */
export function subscribeToMinutes(listener: () => void): () => void {
  if (listeners.size === 0) {
    scheduleTick();
  }
  listeners.add(listener);

  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearTimeout(timeoutId);
    }
  };
}
