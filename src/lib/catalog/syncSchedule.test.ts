import { isCatalogStale, isSyncDue } from './syncSchedule';

const NOW = new Date('2027-01-31T12:00:00Z');

it.each([
  [null, true],
  ['2027-01-31T12:00:00Z', false],
  ['2027-01-30T12:00:01Z', false],
  ['2027-01-30T12:00:00Z', true],
  ['2027-01-31T12:00:01Z', true],
])(
  'after an attempt at %s, reports a due sync as %s',
  (lastSyncAttempt, expected) => {
    expect(isSyncDue(lastSyncAttempt, NOW)).toBe(expected);
  },
);

it.each([
  [null, '2027-01-02T00:00:00Z', false],
  [null, '2027-01-01T12:00:00Z', true],
  ['2027-01-01T12:00:01Z', '2025-01-01T00:00:00Z', false],
  ['2027-01-01T12:00:00Z', '2025-01-01T00:00:00Z', true],
])(
  'after a check at %s of a feed from %s, reports staleness as %s',
  (lastSyncSuccess, publishedAt, expected) => {
    expect(isCatalogStale({ lastSyncSuccess, publishedAt }, NOW)).toBe(
      expected,
    );
  },
);
