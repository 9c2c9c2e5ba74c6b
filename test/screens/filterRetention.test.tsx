import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '@test/renderApp';
import { listCardTitles } from '@test/screenQueries';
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
  await pressTab('Settings');
  return adapters;
}

it('resets the filters of Nearby on "Clear my data"', async () => {
  await renderSettingsAfterFiltering();

  await pressButton('Clear my data');
  await pressButton('Yes, clear everything');
  await pressTab('Nearby');

  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});

it('keeps the filters of Nearby across the restart for Arabic', async () => {
  const adapters = await renderSettingsAfterFiltering();

  await pressButton('Language, English');
  await pressRadio('العربية');
  await restartApp(adapters);
  await pressElement(screen.getAllByRole('tab')[1]);

  expect(listCardTitles()).toEqual(['عيادة الأسرة']);
});
