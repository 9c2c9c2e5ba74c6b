import type { ErrorMonitor, UncaughtErrorCode } from '@/adapters/errorMonitor';

type ErrorListener = Parameters<ErrorMonitor['subscribe']>[0];

/** React Native declares `HermesInternal` without its members. */
interface HermesRuntime {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }) => void;
}

/** Installs the global error handlers. Call it once. */
export function createErrorMonitor(): ErrorMonitor {
  const listeners = new Set<ErrorListener>();

  function notifyListeners(code: UncaughtErrorCode, error: unknown): void {
    listeners.forEach((listener) => listener(code, error));
  }

  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    try {
      notifyListeners('uncaught_exception', error);
    } finally {
      previousHandler(error, isFatal);
    }
  });

  // Hermes has one tracker, which React Native uses for LogBox in development.
  if (!__DEV__) {
    const hermesRuntime: HermesRuntime | null = HermesInternal;
    hermesRuntime?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_rejectionId, error) =>
        notifyListeners('unhandled_rejection', error),
    });
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
