import { getRemainingDelayMs } from './pin';

const lastFailureTimeMs = 1_000_000;

it.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [7, 300_000],
  [8, 900_000],
  [500, 900_000],
])(
  'follows %d wrong PINs with a delay of %d ms',
  (failureCount, expectedMs) => {
    expect(
      getRemainingDelayMs(
        { failureCount, lastFailureTimeMs },
        lastFailureTimeMs,
      ),
    ).toBe(expectedMs);
  },
);

it.each([
  [10_000, 20_000],
  [40_000, 0],
  [-500_000, 0],
])('after %d ms of a 30 s delay leaves %d ms', (elapsedMs, expectedMs) => {
  expect(
    getRemainingDelayMs(
      { failureCount: 5, lastFailureTimeMs },
      lastFailureTimeMs + elapsedMs,
    ),
  ).toBe(expectedMs);
});
