import { createFeedClient } from '@/adapters/device/feedClient';
import { createPopulatedStores } from '@test/createTestStores';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';

jest.useFakeTimers();

afterEach(() => {
  jest.restoreAllMocks();
});

/** Runs a manual update whose HTTP 304 response takes `delayMs` of the fake clock. */
async function syncWithResponseDelay(delayMs) {
  const response = new Response(null, { status: 304 });
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, delayMs, response)),
    );
  const { catalogStore } = await createPopulatedStores(
    createFakeAdapters({ feedClient: createFeedClient() }),
  );

  const result = catalogStore.getState().syncCatalog();
  await jest.runAllTimersAsync();
  return result;
}

it('sends one GET to the configured URL, with no cookie, language or user data', async () => {
  await syncWithResponseDelay(0);

  expect(fetch).toHaveBeenCalledTimes(1);
  expect(fetch).toHaveBeenCalledWith('https://feed.example/catalog.json', {
    credentials: 'omit',
    headers: { 'Cache-Control': 'max-age=0', 'Accept-Language': '*' },
    signal: expect.any(AbortSignal),
  });
});

it.each([
  [9_999, 'already_current'],
  [10_001, 'failed'],
])('with headers after %d ms, ends as %s', async (delayMs, expectedResult) => {
  expect(await syncWithResponseDelay(delayMs)).toBe(expectedResult);
});
