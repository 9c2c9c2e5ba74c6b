import {
  type BrowserContext,
  expect,
  test as playwrightTest,
} from '@playwright/test';

interface TestOptions {
  /** Matches the errors and warnings that a test causes on purpose. */
  expectedConsoleError: RegExp | null;
}

/** Fails on a console error or warning, an uncaught exception, or a request to another host. */
export const test = playwrightTest.extend<TestOptions>({
  expectedConsoleError: [null, { option: true }],

  page: async ({ baseURL, page, expectedConsoleError }, runTest) => {
    const previewOrigin = new URL(baseURL ?? '').origin;
    const consoleMessages: string[] = [];
    const externalUrls: string[] = [];

    page.on('console', (message) => {
      if (message.type() === 'error' || message.type() === 'warning') {
        consoleMessages.push(message.text());
      }
    });
    page.on('pageerror', (error) => consoleMessages.push(String(error)));
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== previewOrigin) {
        externalUrls.push(request.url());
      }
    });

    await runTest(page);

    const unexpectedMessages = consoleMessages.filter(
      (message) => !expectedConsoleError?.test(message),
    );
    expect(externalUrls, 'requests to other hosts').toEqual([]);
    expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
  },
});

/**
 * Like `test`, but a worker's tests share one browser profile, so that the bundle is
 * downloaded and compiled once. Each test still starts with empty storage.
 */
export const sceneTest = test.extend<object, { sharedContext: BrowserContext }>(
  {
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

    page: async ({ baseURL, context, page, viewport }, runTest) => {
      const session = await context.newCDPSession(page);
      await session.send('Storage.clearDataForOrigin', {
        origin: new URL(baseURL ?? '').origin,
        storageTypes: 'indexeddb,local_storage',
      });
      if (viewport) {
        await page.setViewportSize(viewport);
      }
      await runTest(page);
      await page.close();
    },
  },
);

export { expect };
