import { kebabCase } from 'es-toolkit';

import { getLanguageName } from '@/lib/i18n/languageNames';
import { TRANSLATED_LANGUAGES } from '@/lib/i18n/languages';

import { ALL_SCENES } from '../scenes/allScenes';
import { openScene } from '../scenes/scene';
import { test } from '../support/fixtures';
import type { OpenAppOptions } from '../support/preview';

interface Variant {
  viewport: { width: number; height: number };
  options: OpenAppOptions;
}

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const WITH_INSETS = { previewSettings: { hasSafeAreaInsets: true } };

const VARIANTS: Record<string, Variant> = {
  english: { viewport: PHONE, options: WITH_INSETS },
  arabic: { viewport: PHONE, options: { ...WITH_INSETS, language: 'ar' } },
  dark: { viewport: PHONE, options: { ...WITH_INSETS, appearance: 'dark' } },
  ...Object.fromEntries(
    TRANSLATED_LANGUAGES.map((language) => [
      `${kebabCase(getLanguageName(language, 'en'))}-320`,
      { viewport: SMALL_PHONE, options: { language } },
    ]),
  ),
  'large-text': {
    viewport: SMALL_PHONE,
    options: { language: 'es', previewSettings: { fontScale: 2 } },
  },
  tablet: { viewport: { width: 820, height: 1180 }, options: {} },
};

for (const [variantName, { viewport, options }] of Object.entries(VARIANTS)) {
  for (const scene of ALL_SCENES) {
    test.describe(() => {
      test.use({
        viewport,
        expectedConsoleError: scene.expectedConsoleError ?? null,
      });

      test(`${variantName}/${scene.name}`, async ({ page }) => {
        await openScene(page, scene, options);

        await page.screenshot({
          path: `screenshots/${variantName}/${scene.name}.png`,
          animations: 'disabled',
        });
      });
    });
  }
}
