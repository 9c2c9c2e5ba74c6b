import { subscribeToMinutes } from './minuteClock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-12-10T12:00:45Z') }));

it.each([
  [14_999, 0],
  [15_000, 1],
  [75_000, 2],
])(
  '%i ms after second 45 has called the listener %i times',
  (elapsedMs, expectedCallCount) => {
    const listener = jest.fn();
    const unsubscribe = subscribeToMinutes(listener);

    jest.advanceTimersByTime(elapsedMs);
    unsubscribe();

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('runs one timer until the last listener unsubscribes', () => {
  const subscriptions = [jest.fn(), jest.fn(), jest.fn()].map(
    subscribeToMinutes,
  );

  const timerCounts = subscriptions.map((unsubscribe) => {
    unsubscribe();
    return jest.getTimerCount();
  });

  expect(timerCounts).toEqual([1, 1, 0]);
});
