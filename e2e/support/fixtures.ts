import { expect, test as playwrightTest } from '@playwright/test';

interface TestOptions {
  /** Matches the errors and warnings that a test causes on purpose. */
  expectedConsoleError: RegExp | null;
}

/** Fails on a console error or warning, an uncaught exception, or a request to another host. */
export const test = playwrightTest.extend<TestOptions>({
  expectedConsoleError: [null, { option: true }],

  context: async ({ baseURL, context, expectedConsoleError }, runTest) => {
    const previewHost = new URL(baseURL ?? '').host;
    const consoleMessages: string[] = [];
    const externalUrls: string[] = [];

    context.on('console', (message) => {
      if (message.type() === 'error' || message.type() === 'warning') {
        consoleMessages.push(message.text());
      }
    });
    context.on('weberror', (webError) => {
      consoleMessages.push(String(webError.error()));
    });
    await context.route(
      (url) => url.host !== previewHost,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );

    await runTest(context);

    const unexpectedMessages = consoleMessages.filter(
      (message) => !expectedConsoleError?.test(message),
    );
    expect(externalUrls, 'requests to other hosts').toEqual([]);
    expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
  },
});

export { expect };
