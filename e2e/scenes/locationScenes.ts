import { CHICAGO_ZIP, type Scene, tapButton } from './scene';

function createTownScene(
  name: string,
  text: string,
  getExpectedText: Scene['getExpectedText'],
): Scene {
  return {
    name: `location-town-${name}`,
    options: { zip: CHICAGO_ZIP },
    interact: async (page, t) => {
      await tapButton(page, t('location.change'));
      await tapButton(page, t('location.enterTown'));
      await page
        .getByRole('textbox', { name: t('location.townLabel') })
        .fill(text);
    },
    getExpectedText,
  };
}

function createAddZipScene(
  name: string,
  zip: string,
  getExpectedText: Scene['getExpectedText'],
): Scene {
  return {
    name: `location-zip-${name}`,
    options: { zip: CHICAGO_ZIP, path: '/settings' },
    interact: async (page, t) => {
      await tapButton(page, t('location.add'));
      await page.getByRole('textbox').fill(zip);
      await tapButton(page, t('common.continue'));
      await page.getByRole('textbox').press('Enter');
    },
    getExpectedText,
  };
}

export const LOCATION_SCENES: Scene[] = [
  createTownScene('empty', '', (t) => t('location.townHint')),
  createTownScene('suggestions', 'Springf', () => 'Springfield, Massachusetts'),
  createTownScene('not-found', 'Xyzzy', (t) => t('location.townNotFound')),
  createAddZipScene('not-found', '00000', (t) =>
    t('form.errors.zip_not_found'),
  ),
  createAddZipScene('duplicate', CHICAGO_ZIP, (t) =>
    t('form.errors.duplicate_location'),
  ),
];
