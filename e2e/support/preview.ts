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
 * Replaces the user data, empties the crash log, opens `path` and waits for the
 * first render. A later reload keeps what the app wrote.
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
  const seedScript = await page.addInitScript((values) => {
    localStorage.clear();
    Object.assign(localStorage, values);
    indexedDB.deleteDatabase('crash-log');
  }, storedValues);

  await page.goto(path);
  await seedScript.dispose();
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
