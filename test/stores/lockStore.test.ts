import {
  createPopulatedStores,
  createTestStores,
  getUserData,
} from '@test/createTestStores';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';

const PIN = '2580';

beforeEach(() => jest.useFakeTimers());

async function createStoresWithPin() {
  const stores = await createPopulatedStores();
  await stores.lockStore.getState().enableLock(PIN);
  return stores;
}

async function getLockAfterRestart({ adapters }) {
  await jest.advanceTimersByTimeAsync(0);
  return (await createTestStores(adapters)).lockStore.getState();
}

function enterWrongPins({ lockStore }, count) {
  for (let index = 0; index < count; index += 1) {
    lockStore.getState().unlockApp('0000');
  }
}

it('keeps the PIN out of ordinary storage', async () => {
  const { keyValueStorage } = await createStoresWithPin();

  expect(keyValueStorage.getStoredText()).not.toContain(PIN);
});

it('deletes the PIN when the lock is turned off', async () => {
  const { lockStore, secureStorage } = await createStoresWithPin();

  await lockStore.getState().disableLock();

  expect(secureStorage.items.size).toBe(0);
});

it('stays on after clearUserData', async () => {
  const stores = await createStoresWithPin();

  await stores.clearUserData();

  expect((await getLockAfterRestart(stores)).isLocked).toBe(true);
});

it.each([
  ['background', 60_000, false],
  ['background', 60_001, true],
  ['background', -1, true],
  ['inactive', 600_000, false],
])(
  'after status %s for %d ms has isLocked %s',
  async (appStatus, durationMs, expected) => {
    const { appLifecycle, lockStore } = await createStoresWithPin();

    appLifecycle.setStatus(appStatus);
    jest.setSystemTime(Date.now() + durationMs);
    appLifecycle.setStatus('active');

    expect(lockStore.getState().isLocked).toBe(expected);
  },
);

describe('wrong PINs', () => {
  it('delay the right one across a restart', async () => {
    const stores = await createStoresWithPin();

    enterWrongPins(stores, 5);

    expect((await getLockAfterRestart(stores)).unlockApp(PIN)).toBe(false);
  });

  it('are forgotten after the right one', async () => {
    const stores = await createStoresWithPin();
    enterWrongPins(stores, 4);

    stores.lockStore.getState().unlockApp(PIN);

    expect((await getLockAfterRestart(stores)).pinFailures.failureCount).toBe(
      0,
    );
  });

  it('never erase data', async () => {
    const stores = await createStoresWithPin();
    const expectedUserData = getUserData(stores);

    for (let index = 0; index < 50; index += 1) {
      enterWrongPins(stores, 1);
      await jest.advanceTimersByTimeAsync(15 * 60_000);
    }

    expect(getUserData(await createTestStores(stores.adapters))).toEqual(
      expectedUserData,
    );
  });
});

describe('a restart by the app', () => {
  it.each([
    [2000, false],
    [61_000, true],
  ])('that takes %d ms has isLocked %s', async (durationMs, expected) => {
    const stores = await createStoresWithPin();

    await stores.settingsStore.getState().changeLanguage('ar');
    jest.advanceTimersByTime(durationMs);

    expect((await getLockAfterRestart(stores)).isLocked).toBe(expected);
  });

  it('does not unlock a locked app', async () => {
    const stores = await createStoresWithPin();
    stores.lockStore.getState().lockApp();

    await stores.restartApp(null);

    expect((await getLockAfterRestart(stores)).isLocked).toBe(true);
  });

  it('skips the PIN at one launch only', async () => {
    const stores = await createStoresWithPin();
    await stores.restartApp(null);

    await createTestStores(stores.adapters);

    expect((await getLockAfterRestart(stores)).isLocked).toBe(true);
  });
});

describe('secure storage', () => {
  it.each([
    ['rejects', () => Promise.reject(new Error('Keystore failed'))],
    ['returns null', async () => null],
    ['returns no PIN', async () => '25'],
    ['never answers', () => new Promise(() => {})],
  ])(
    'that %s leaves the app open and its data whole',
    async (_description, getItem) => {
      const previousStores = await createStoresWithPin();
      previousStores.secureStorage.getItem = getItem;

      const launch = createTestStores(previousStores.adapters);
      await jest.advanceTimersByTimeAsync(5000);
      const stores = await launch;

      expect(stores.lockStore.getState()).toMatchObject({
        isLocked: false,
        hasLockFailed: true,
      });
      expect(getUserData(stores)).toEqual(getUserData(previousStores));
    },
  );

  it('that recovers locks the next launch', async () => {
    const stores = await createStoresWithPin();
    jest
      .spyOn(stores.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('Keystore failed'));

    await createTestStores(stores.adapters);

    expect((await getLockAfterRestart(stores)).isLocked).toBe(true);
  });

  it('that lost the PIN is reported at one launch only', async () => {
    const stores = await createStoresWithPin();
    stores.secureStorage.items.clear();

    await createTestStores(stores.adapters);

    expect((await getLockAfterRestart(stores)).hasLockFailed).toBe(false);
  });

  it('that holds the PIN of an earlier install is emptied and locks nothing', async () => {
    const { secureStorage } = await createStoresWithPin();

    const { lockStore } = await createTestStores(
      createFakeAdapters({ secureStorage }),
    );

    expect(lockStore.getState().isLocked).toBe(false);
    expect(secureStorage.items.size).toBe(0);
  });
});

it.each(['secureStorage', 'keyValueStorage'])(
  'stays off if %s cannot store it',
  async (storageName) => {
    const stores = await createTestStores();
    stores[storageName].isDiskFull = true;

    const isEnabled = await stores.lockStore.getState().enableLock(PIN);

    expect(isEnabled).toBe(false);
    expect((await getLockAfterRestart(stores)).isLocked).toBe(false);
  },
);

it('unlocks on a full disk', async () => {
  const stores = await createStoresWithPin();
  enterWrongPins(stores, 1);
  const { unlockApp } = await getLockAfterRestart(stores);
  stores.keyValueStorage.isDiskFull = true;

  expect(unlockApp(PIN)).toBe(true);
});
