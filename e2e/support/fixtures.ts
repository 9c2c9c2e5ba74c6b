import {
  type BrowserContext,
  type ConsoleMessage,
  expect,
  type Page,
  type Request,
  test as playwrightTest,
} from '@playwright/test';

import { FEED_PATH } from '../../dev/endpoints';

interface TestFixtures {
  /** Matches the errors and warnings that a test causes on purpose. */
  expectedConsoleError: RegExp | null;
  pageMonitor: undefined;
}

/** Returns the URLs that `page` requests while `action` runs. */
async function recordRequests(
  page: Page,
  action: () => Promise<void>,
): Promise<URL[]> {
  const urls: URL[] = [];
  function handleRequest(request: Request): void {
    urls.push(new URL(request.url()));
  }

  page.on('request', handleRequest);
  await action();
  page.off('request', handleRequest);
  return urls;
}

/**
 * Runs in a new browser profile. Fails on a console error or warning, an uncaught
 * exception, or a request to another host.
 */
export const isolatedTest = playwrightTest.extend<TestFixtures>({
  expectedConsoleError: [null, { option: true }],

  pageMonitor: [
    async ({ baseURL, page, expectedConsoleError }, runTest) => {
      const consoleMessages: string[] = [];
      function handleMessage(message: ConsoleMessage): void {
        if (message.type() === 'error' || message.type() === 'warning') {
          consoleMessages.push(message.text());
        }
      }
      function handleError(error: Error): void {
        consoleMessages.push(String(error));
      }

      page.on('console', handleMessage).on('pageerror', handleError);
      const urls = await recordRequests(page, () => runTest(undefined));
      page.off('console', handleMessage).off('pageerror', handleError);

      const previewOrigin = new URL(baseURL ?? '').origin;
      const externalUrls = urls.filter((url) => url.origin !== previewOrigin);
      const unexpectedMessages = consoleMessages.filter(
        (message) => !expectedConsoleError?.test(message),
      );
      expect(externalUrls, 'requests to other hosts').toEqual([]);
      expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

async function deleteDownloadedCatalog(page: Page): Promise<void> {
  const { origin } = new URL(page.url());
  // Ends an import that is still running.
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'indexeddb',
  });
}

/**
 * Like `isolatedTest`, but a worker's tests share one profile, so that the bundle is
 * fetched and the bundled catalog is imported once. `openApp` replaces all other data.
 */
export const test = isolatedTest.extend<
  object,
  { sharedContext: BrowserContext }
>({
  sharedContext: [
    async ({ playwright }, runTests, { project }) => {
      const {
        baseURL,
        deviceScaleFactor,
        launchOptions,
        locale,
        timezoneId,
        viewport,
      } = project.use;
      const context = await playwright.chromium.launchPersistentContext('', {
        ...launchOptions,
        baseURL,
        deviceScaleFactor,
        locale,
        timezoneId,
        viewport,
      });
      await runTests(context);
      await context.close();
    },
    { scope: 'worker' },
  ],

  context: ({ sharedContext }, runTest) => runTest(sharedContext),

  page: async ({ colorScheme, context, viewport }, runTest) => {
    // In a reused tab, the previous test's app could still navigate.
    const page = await context.newPage();
    await page.clock.setSystemTime(new Date());
    await page.emulateMedia({ colorScheme });
    if (viewport) {
      await page.setViewportSize(viewport);
    }

    const urls = await recordRequests(page, () => runTest(page));

    if (urls.some((url) => url.pathname === FEED_PATH)) {
      await deleteDownloadedCatalog(page);
    }
    await page.close();
  },
});

export { expect };
