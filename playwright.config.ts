import { defineConfig } from '@playwright/test';

import { getPreviewBundlePath } from './dev/endpoints';
import { findChromium } from './e2e/support/findChromium';

const TEST_SERVER_PORT = 8099;
const TEST_SERVER_URL = `http://localhost:${TEST_SERVER_PORT}`;
const COLD_BUILD_TIMEOUT_MS = 10 * 60 * 1000;

/** The URL of a running preview to test, in place of a new server. */
const runningPreviewUrl = process.env.CANDIL_PREVIEW_URL;

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 40_000 },
  use: {
    baseURL: runningPreviewUrl || TEST_SERVER_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'e2e/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run dev -- --production --port ${TEST_SERVER_PORT}`,
        // Metro answers this URL only once the bundle is built.
        url: TEST_SERVER_URL + getPreviewBundlePath(true),
        timeout: COLD_BUILD_TIMEOUT_MS,
        // CI mode turns off file watching, so an edit cannot reload a test's page.
        env: { CI: '1' },
      },
});
