import type { Locator, Page } from '@playwright/test';

import { getTextDirection } from '@/lib/i18n/languages';

import { serializeUserData, type UserDataSeed } from './storedUserData';
import {
  PREVIEW_SETTINGS_KEY,
  type PreviewSettings,
} from '../../dev/preview/previewSettings';

export interface OpenAppOptions extends UserDataSeed {
  path?: string;
  previewSettings?: Partial<PreviewSettings>;
}

/**
 * Seeds the storage, opens `path` and waits for the first render. Only empty
 * storage is seeded, so a reload keeps what the app wrote. Call it once a test.
 */
export async function openApp(
  page: Page,
  { path = '/', previewSettings, ...seed }: OpenAppOptions = {},
): Promise<void> {
  const storedValues = {
    ...serializeUserData(seed),
    [PREVIEW_SETTINGS_KEY]: JSON.stringify({
      layoutDirection: getTextDirection(seed.language ?? 'en'),
      // The browser's own voices differ between machines.
      voice: 'available',
      ...previewSettings,
    } satisfies Partial<PreviewSettings>),
  };
  await page.addInitScript((values) => {
    if (location.protocol === 'http:' && localStorage.length === 0) {
      Object.assign(localStorage, values);
    }
  }, storedValues);

  await page.goto(path);
  await page.locator('.build-status').waitFor({ state: 'detached' });
}

/** Changes settings in an open preview, as the switches beside the phone frame do. */
export async function updatePreviewSettings(
  page: Page,
  changes: Partial<PreviewSettings>,
): Promise<void> {
  await page.evaluate(
    ([key, values]) => {
      const settings: object = JSON.parse(localStorage.getItem(key) ?? '{}');
      localStorage.setItem(key, JSON.stringify({ ...settings, ...values }));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    [PREVIEW_SETTINGS_KEY, changes] as const,
  );
}

/** Returns the notice that holds the URL or the text that a phone would hand to another app. */
export function getPreviewNotice(page: Page): Locator {
  return page.getByRole('status', { name: 'Preview notice' });
}
