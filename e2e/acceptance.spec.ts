import { tapButton } from './scenes/scene';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';
import { REMOVED_RESOURCE_ID } from '../dev/server/feedSource';

test('Arabic layout', async ({ page }) => {
  await openApp(page, { zip: '60601' });

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language, English' }).click();
  const restart = page.waitForEvent('load');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await restart;
  await page.getByRole('tab', { name: 'الرئيسية' }).click();

  const firstTile = await page
    .getByRole('button', { name: 'المجتمع' })
    .boundingBox();
  const secondTile = await page
    .getByRole('button', { name: 'العمل' })
    .boundingBox();
  expect(firstTile?.x).toBeGreaterThan(secondTile?.x ?? Infinity);
});

test('Save with label', async ({ page }) => {
  await openApp(page, { path: '/resource/il-chicago-hamdard' });

  await page.getByRole('checkbox', { name: 'Save' }).click();
  await tapButton(page, 'Add label');
  await page.getByRole('textbox', { name: 'Label' }).fill('Family clinic');
  await tapButton(page, /^Save$/);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.goto('/saved');

  await expect(page.getByText('Family clinic')).toBeVisible();
});

test('Catalogue update', async ({ page }) => {
  await openApp(page, {
    path: '/settings',
    savedResources: [{ resourceId: REMOVED_RESOURCE_ID }],
    previewSettings: { feedVersion: 6 },
  });

  await page.getByRole('button', { name: 'Update resource list now' }).click();
  await page.getByText('Version 6').waitFor();
  await page.getByRole('tab', { name: 'Saved' }).click();

  await expect(page.getByText('No longer listed')).toBeVisible();
});

test('Offline map', async ({ page }) => {
  await openApp(page, {
    zip: '60601',
    path: '/nearby',
    previewSettings: { isOffline: true },
  });

  await page.getByRole('radio', { name: 'Map' }).click();

  await expect(
    page.getByText('Map unavailable offline — showing list'),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', { name: /^\d+ places$/ }),
  ).toBeVisible();
});
