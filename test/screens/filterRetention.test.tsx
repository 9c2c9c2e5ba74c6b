import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '@test/renderApp';
import { getButton, listCardTitles } from '@test/screenQueries';
import {
  pressButton,
  pressCheckbox,
  pressElement,
  pressRadio,
  pressTab,
} from '@test/userActions';

async function renderSettingsAfterFiltering() {
  const adapters = await renderApp({ path: '/nearby' });
  await pressCheckbox('Healthcare');
  await pressButton('Filters');
  await pressCheckbox('Free or low cost');
  await pressButton('Show 1 place');
  await pressTab('Settings');
  return adapters;
}

it('resets the filters of Nearby on "Clear my data"', async () => {
  await renderSettingsAfterFiltering();

  await pressButton('Clear my data');
  await pressButton('Yes, clear everything');
  await pressTab('Nearby');

  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  expect(getButton(/^Filters$/)).toBeOnTheScreen();
});

it('keeps the filters of Nearby across the restart for Arabic', async () => {
  const adapters = await renderSettingsAfterFiltering();

  await pressButton('Language, English');
  await pressRadio('العربية');
  await restartApp(adapters);
  await pressElement(screen.getAllByRole('tab')[1]);

  expect(listCardTitles()).toEqual(['عيادة الأسرة']);
  expect(getButton('تصفية (1)')).toBeOnTheScreen();
});
