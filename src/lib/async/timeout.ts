/** The crash log keeps this name, which distinguishes a timeout from other failures. */
class TimeoutError extends Error {
  override name = 'TimeoutError';

  constructor(timeoutMs: number) {
    super(`Operation exceeded its timeout of ${timeoutMs} ms`);
  }
}

/** Settles as `promise` does, or rejects with a TimeoutError after `timeoutMs`. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(timeoutMs)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
