import type { Locator } from '@playwright/test';

import { expect, isolatedTest as test } from './support/fixtures';
import { openApp } from './support/preview';

const SAVED_RESOURCES = [
  { resourceId: 'il-chicago-alivio', label: 'Clinic' },
  { resourceId: 'il-chicago-nijc', label: 'Lawyer' },
];

test.use({ viewport: { width: 320, height: 568 }, hasTouch: true });

/** Taps the center of `target` twice, 200 ms apart by the events' own timestamps. */
async function doubleTap(target: Locator): Promise<void> {
  await target.tap({ trial: true });
  const point = await target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;

  for (const timestamp of [startSeconds, startSeconds + 0.2]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
    await page.waitForTimeout(200);
  }
}

test('a double tap on a trash button deletes one row', async ({ page }) => {
  await openApp(page, { path: '/saved', savedResources: SAVED_RESOURCES });
  await page.getByRole('button', { name: 'Edit' }).click();

  await doubleTap(page.getByRole('button', { name: 'Delete Clinic' }));
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: /^Delete ./ })).toHaveCount(2);
});

test('a double tap on "Clear my data" leaves its question open', async ({
  page,
}) => {
  await openApp(page, { path: '/settings', savedResources: SAVED_RESOURCES });

  await doubleTap(page.getByRole('button', { name: 'Clear my data' }));

  await expect(page.getByText('Clear your data?')).toBeVisible();
});

test("a double tap on the note's check mark does not reach Listen", async ({
  page,
}) => {
  await openApp(page, { path: '/resource/il-chicago-alivio' });
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('textbox').fill('Friday at 9');

  await doubleTap(page.getByRole('button', { name: 'Save note' }));

  await expect(
    page.getByRole('button', { name: 'Listen', exact: true }),
  ).toBeVisible();
});
