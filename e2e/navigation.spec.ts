import { tapButton } from './scenes/scene';
import { expect, isolatedTest, test } from './support/fixtures';
import { getPreviewNotice, openApp } from './support/preview';

isolatedTest(
  'an offline first launch leads to a phone call',
  async ({ page }) => {
    await openApp(page, {
      isOnboarded: false,
      previewSettings: { isOffline: true },
    });

    await tapButton(page, 'English');
    await tapButton(page, 'Enter ZIP code');
    await page.getByRole('textbox', { name: 'ZIP code' }).fill('60601');
    await tapButton(page, 'Continue');
    await tapButton(page, /^Illinois Coalition/);
    await tapButton(page, /^Call$/);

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
