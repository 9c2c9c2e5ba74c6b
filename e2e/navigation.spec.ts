import { expect, isolatedTest, test } from './support/fixtures';
import { getPreviewNotice, openApp } from './support/preview';

isolatedTest(
  'an offline first launch leads to a phone call',
  async ({ page }) => {
    await openApp(page, {
      isOnboarded: false,
      previewSettings: { isOffline: true },
    });

    await page.getByRole('button', { name: 'English' }).click();
    await page.getByRole('button', { name: 'Enter ZIP code' }).click();
    await page.getByRole('textbox', { name: 'ZIP code' }).fill('60601');
    await page.getByRole('button', { name: 'Continue' }).click();
    await page
      .getByRole('button', { name: /\d\.\d mi/ })
      .first()
      .click();
    await page.getByRole('button', { name: 'Call', exact: true }).click();

    await expect(getPreviewNotice(page)).toContainText(/tel:\+1\d{10}/);
  },
);

test('the jump link reaches the statewide section of a long list', async ({
  page,
}) => {
  await openApp(page, { path: '/nearby' });

  await page.getByRole('button', { name: 'Phone or online' }).click();

  await expect(page.getByText('Serves one state')).toBeInViewport();
});

test('the jump link reaches the statewide section with large text', async ({
  page,
}) => {
  await openApp(page, {
    zip: '60601',
    path: '/nearby?categories=legal',
    previewSettings: { fontScale: 2 },
  });

  await page.getByRole('button', { name: 'Phone or online' }).click();

  await expect(page.getByText('Serves your state')).toBeInViewport();
});
