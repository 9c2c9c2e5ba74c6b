import type { ErrorMonitor } from '@/adapters/errorMonitor';

export const errorMonitor: ErrorMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    window.addEventListener(
      'error',
      (event) => listener('uncaught_exception', event.error),
      options,
    );
    window.addEventListener(
      'unhandledrejection',
      (event) => listener('unhandled_rejection', event.reason),
      options,
    );
    return () => subscription.abort();
  },
};
