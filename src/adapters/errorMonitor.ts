export type UncaughtErrorCode = 'uncaught_exception' | 'unhandled_rejection';

export interface ErrorMonitor {
  /** Calls `listener` for each error that no code handles. Returns the unsubscribe function. */
  subscribe(
    listener: (code: UncaughtErrorCode, error: unknown) => void,
  ): () => void;
}
