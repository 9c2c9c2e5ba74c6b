import { createErrorMonitor } from './errorMonitor';

const ERROR = new Error('Sample failure');

function startMonitor({ isDevelopment = false } = {}) {
  const previousHandler = jest.fn();
  const listener = jest.fn();
  global.__DEV__ = isDevelopment;
  global.ErrorUtils = {
    getGlobalHandler: () => previousHandler,
    setGlobalHandler: jest.fn(),
  };
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  const unsubscribe = createErrorMonitor().subscribe(listener);
  const [globalHandler] = ErrorUtils.setGlobalHandler.mock.lastCall;
  return { globalHandler, listener, previousHandler, unsubscribe };
}

it('reports an uncaught exception', () => {
  const { globalHandler, listener } = startMonitor();

  globalHandler(ERROR, true);

  expect(listener).toHaveBeenCalledWith('uncaught_exception', ERROR);
});

it('calls the previous handler even if a listener throws', () => {
  const { globalHandler, listener, previousHandler } = startMonitor();
  listener.mockImplementation(() => {
    throw new Error('Disk full');
  });

  expect(() => globalHandler(ERROR, true)).toThrow('Disk full');
  expect(previousHandler).toHaveBeenCalledWith(ERROR, true);
});

it('reports an unhandled rejection in a release build', () => {
  const { listener } = startMonitor();
  const [tracker] = HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  tracker.onUnhandled(1, ERROR);

  expect(listener).toHaveBeenCalledWith('unhandled_rejection', ERROR);
});

it("keeps React Native's rejection tracker in development", () => {
  startMonitor({ isDevelopment: true });

  expect(HermesInternal.enablePromiseRejectionTracker).not.toHaveBeenCalled();
});

it('reports nothing after unsubscribing', () => {
  const { globalHandler, listener, unsubscribe } = startMonitor();
  unsubscribe();

  globalHandler(ERROR, true);

  expect(listener).not.toHaveBeenCalled();
});
