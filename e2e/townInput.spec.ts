import { tapButton } from './scenes/scene';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

/** A 320 x 568 screen above a keyboard of 216 points. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 352 };

test('leads from an unknown ZIP code to town suggestions above the keyboard of a small phone', async ({
  page,
}) => {
  await openApp(page, { zip: '60601' });
  await tapButton(page, 'Change location');
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await page.getByRole('textbox').fill('00000');
  await page.getByRole('textbox').press('Enter');
  await expect(
    page.getByRole('button', { name: 'Enter a town' }),
  ).toBeInViewport({ ratio: 1 });

  await tapButton(page, 'Enter a town');
  await page.getByRole('textbox', { name: 'Town or city' }).fill('Portland');
  await expect(
    page.getByRole('button', { name: 'Portland, Maine' }),
  ).toBeInViewport({ ratio: 1 });
});
