import { getTranslator } from '@/lib/i18n/i18n';

import { AT_SAVED_LIST, swipeFirstRow } from './scenes/savedScenes';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

for (const language of ['en', 'ar'] as const) {
  test(`a tap on the swiped Delete button deletes the row in "${language}"`, async ({
    page,
  }) => {
    await openApp(page, {
      ...AT_SAVED_LIST,
      language,
      savedResources: AT_SAVED_LIST.savedResources.slice(0, 1),
      notes: [],
    });
    await swipeFirstRow(page);

    await page
      .getByText(getTranslator(language)('common.delete'), { exact: true })
      .last()
      .click();

    await expect(
      page.getByText(getTranslator(language)('saved.empty')),
    ).toBeVisible();
  });
}
