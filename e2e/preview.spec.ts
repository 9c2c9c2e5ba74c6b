import { expect, isolatedTest, test } from './support/fixtures';
import { getPreviewNotice, openApp } from './support/preview';

const BUNDLE_URL_PATTERN = /\/dev\/preview\/index\.bundle/;
const OFFLINE_BADGE = 'Offline · the list still works';

test.describe('page', () => {
  isolatedTest(
    'says that it is building until the bundle runs',
    async ({ page }) => {
      await page.route(BUNDLE_URL_PATTERN, () => {});

      await page.goto('/nearby', { waitUntil: 'commit' });

      await expect(page.getByText('Building Candil…')).toBeVisible();
    },
  );

  test('shows the app alone at tablet width', async ({ page }) => {
    await page.setViewportSize({ width: 834, height: 1112 });

    await openApp(page);

    await expect(page.getByRole('button', { name: 'Call 911' })).toBeVisible();
    await expect(page.getByText('Candil preview')).toBeHidden();
  });
});

test.describe('failed build', () => {
  test.use({ expectedConsoleError: /status of 500|MIME type/ });

  isolatedTest("shows Metro's message", async ({ page }) => {
    await page.route(BUNDLE_URL_PATTERN, (route) =>
      route.fulfill({
        status: 500,
        json: { message: 'Unable to \u001b[31mresolve\u001b[0m ./missing' },
      }),
    );

    await page.goto('/');

    await expect(page.getByText('Unable to resolve ./missing')).toBeVisible();
  });
});

test.describe('wide window', () => {
  test.use({ viewport: { width: 1280, height: 960 } });

  test("gives the app a phone's window size", async ({ page }) => {
    await openApp(page);

    const appRoot = page.frameLocator('iframe').locator('#root');

    expect(await appRoot.boundingBox()).toMatchObject({
      width: 390,
      height: 844,
    });
  });

  test('serves feed version 6 after a switch', async ({ page }) => {
    await openApp(page, { path: '/settings' });
    const app = page.frameLocator('iframe');

    await page.getByRole('radio', { name: 'Version 6' }).check();
    await app.getByText('Update resource list now').click();

    await expect(app.getByText('Version 6')).toBeVisible();
  });

  test('takes the app offline with a switch', async ({ page }) => {
    await openApp(page);
    const app = page.frameLocator('iframe');
    await app.getByRole('button', { name: 'Call 911' }).waitFor();

    await page.getByRole('radio', { name: 'Offline' }).check();

    await expect(app.getByText(OFFLINE_BADGE)).toBeVisible();
  });
});

test.describe('stand-ins', () => {
  isolatedTest(
    "follows the browser's offline state",
    async ({ context, page }) => {
      await openApp(page);
      // Home renders only after its fonts have downloaded.
      await page.getByRole('button', { name: 'Call 911' }).waitFor();

      await context.setOffline(true);

      await expect(page.getByText(OFFLINE_BADGE)).toBeVisible();
    },
  );

  test('shows a call in a notice that dismisses itself', async ({ page }) => {
    await openApp(page);

    await page.getByRole('button', { name: 'Call 911' }).click();

    await expect(getPreviewNotice(page)).toContainText('tel:911');
    await expect(getPreviewNotice(page)).toBeHidden();
  });

  test('simulates a fix in Chicago', async ({ page }) => {
    await openApp(page, { settings: { onboardingDone: false } });

    await page.getByRole('button', { name: 'Use my location' }).click();

    await expect(page.getByText('Chicago, IL')).toBeVisible();
  });

  test('keeps a downloaded catalog across a reload', async ({ page }) => {
    await openApp(page, {
      path: '/settings',
      previewSettings: { feedVersion: 6 },
    });
    await page.getByText('Update resource list now').click();
    await page.getByText('Version 6').waitFor();

    await page.reload();

    await expect(page.getByText('Version 6')).toBeVisible();
  });
});

test.describe('phone behavior', () => {
  test('aligns text to the right in Arabic', async ({ page }) => {
    await openApp(page, {
      path: '/resource/il-chicago-alivio',
      language: 'ar',
    });

    await expect(page.getByRole('heading', { name: /Alivio/ })).toHaveCSS(
      'text-align',
      'right',
    );
  });

  test('doubles the font size at 200% text', async ({ page }) => {
    await openApp(page, { previewSettings: { fontScale: 2 } });

    await expect(page.getByText('Hotlines and urgent help')).toHaveCSS(
      'font-size',
      '28px',
    );
  });

  test('reports a top safe-area inset', async ({ page }) => {
    await openApp(page, {
      path: '/settings',
      previewSettings: { hasSafeAreaInsets: true },
    });

    const titleBox = await page
      .getByRole('heading', { name: 'Settings' })
      .boundingBox();

    expect(titleBox?.y).toBeGreaterThanOrEqual(47);
  });
});

test.describe('map', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { path: '/nearby', zip: '60601' });
    await page.getByText('Map', { exact: true }).click();
    await page.getByTestId('map').getByRole('button').first().waitFor();
  });

  test('moves its markers with a drag', async ({ page }) => {
    const marker = page.getByTestId('map').getByRole('button').first();
    const readMarkerX = () =>
      marker.evaluate((element) => element.getBoundingClientRect().x);

    // A drag is repeated if the map was still framing its results.
    await expect(async () => {
      const initialX = await readMarkerX();

      await page.mouse.move(370, 300);
      await page.mouse.down();
      await page.mouse.move(340, 300);
      await page.mouse.up();

      await expect
        .poll(readMarkerX, { timeout: 5000 })
        .toBeCloseTo(initialX - 30, 0);
    }).toPass();
  });

  test('reports a zoom, so that clusters merge', async ({ page }) => {
    const markers = page.getByTestId('map').getByRole('button');
    const initialCount = await markers.count();

    await page.mouse.move(195, 450);
    await page.mouse.wheel(0, 600);

    await expect.poll(() => markers.count()).toBeLessThan(initialCount);
  });
});
