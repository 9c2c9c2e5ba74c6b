import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getTranslator } from '@/lib/i18n/i18n';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/touch/doubleTap';

import { expect } from '../support/fixtures';
import { openApp, type OpenAppOptions } from '../support/preview';

/** One screen, sheet, dialog or state, and the way to reach it. */
export interface Scene {
  name: string;
  options?: OpenAppOptions;
  /** Sets the device's clock, for a scene that shows an opening status. */
  time?: Date;
  /** Acts as the user would, with the labels of the app's language. */
  interact?: (page: Page, t: TFunction) => Promise<unknown>;
  /** Returns text that shows once the scene is reached. */
  getExpectedText: (t: TFunction) => string;
  expectedConsoleError?: RegExp;
}

export const CHICAGO_ZIP = '60601';

/** 10 AM in Chicago. */
export const WEDNESDAY_MORNING = new Date('2027-01-13T16:00:00Z');

let lastTapTime = 0;

/** Taps the last match, which is the one in a sheet if a sheet is open. */
export async function tapButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  // The app would ignore a faster tap on a button that replaced the previous one.
  await page.waitForTimeout(
    Math.max(0, lastTapTime + DOUBLE_TAP_TIMEOUT_MS - Date.now()),
  );
  await page.getByRole('button', { name }).last().click();
  lastTapTime = Date.now();
}

/** Waits until images are drawn, and CSS animations and the snackbar's scripted fade have ended. */
export async function waitForAnimations(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const isAnimating = document
      .getAnimations()
      .some(
        ({ effect, playState }) =>
          playState === 'running' &&
          effect?.getTiming().iterations !== Infinity,
      );
    const isFading = Array.from(document.querySelectorAll('[aria-live]')).some(
      (element) => getComputedStyle(element).opacity !== '1',
    );
    const isLoadingImage = Array.from(document.images).some(
      (image) => !image.complete,
    );
    return !isAnimating && !isFading && !isLoadingImage;
  });
}

export async function openScene(
  page: Page,
  scene: Scene,
  variantOptions: OpenAppOptions,
): Promise<void> {
  const t = getTranslator(variantOptions.language ?? 'en');
  await page.clock.setSystemTime(scene.time ?? new Date());
  await openApp(page, {
    ...variantOptions,
    ...scene.options,
    previewSettings: {
      ...variantOptions.previewSettings,
      ...scene.options?.previewSettings,
    },
  });

  await scene.interact?.(page, t);

  await expect(
    page.getByText(scene.getExpectedText(t)).filter({ visible: true }).first(),
  ).toBeVisible();
  await page.mouse.move(0, 0);
  await waitForAnimations(page);
}
