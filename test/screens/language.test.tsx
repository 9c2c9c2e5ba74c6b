import { screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import { LOCALES } from '@/lib/i18n/languages';
import { CLINIC, HOTLINE, PANTRY } from '@test/factories/sampleCatalog';
import { renderApp, restartApp } from '@test/renderApp';
import {
  getButton,
  getLayoutDirection,
  getSelectedTab,
  listCardTitles,
} from '@test/screenQueries';
import { pressButton, pressRadio, submitZip } from '@test/userActions';

async function switchLanguage(currentLanguage, nextLanguage) {
  await pressButton(getTranslator(currentLanguage)('settings.language'));
  await pressRadio(LOCALES[nextLanguage].endonym);
}

it.each([
  ['ar', 'en', 'rtl'],
  ['en', 'ar', 'ltr'],
])(
  'lays out the app in "%s" on a phone in "%s" as %s',
  async (language, deviceLanguage, expectedDirection) => {
    const { localization } = await renderApp({ language, deviceLanguage });

    expect(getLayoutDirection(getSelectedTab())).toBe(expectedDirection);
    expect(localization.layoutDirection).toBe(expectedDirection);
  },
);

it('renders Home in Arabic with no restart while I18nManager.isRTL is false', async () => {
  const { appLifecycle } = await renderApp({ language: 'ar' });

  expect(I18nManager.isRTL).toBe(false);
  expect(getButton('الرعاية الصحية')).toBeOnTheScreen();
  expect(appLifecycle.restartCount).toBe(0);
});

it('switches to Spanish from Home in two taps, with no restart', async () => {
  const { appLifecycle } = await renderApp();

  await switchLanguage('en', 'es');

  expect(getButton('Salud')).toBeOnTheScreen();
  expect(appLifecycle.restartCount).toBe(0);
});

it('returns to Settings after the restart that a switch there causes', async () => {
  const adapters = await renderApp({ path: '/settings', language: 'ar' });

  await switchLanguage('ar', 'en');
  await restartApp(adapters);

  expect(getSelectedTab()).toHaveAccessibleName('Settings');
});

it('opens Home at the launch that follows that restart', async () => {
  const adapters = await renderApp({ path: '/settings', language: 'ar' });
  await switchLanguage('ar', 'en');
  await restartApp(adapters);

  await restartApp(adapters);

  expect(getSelectedTab()).toHaveAccessibleName('Home');
});

it('keeps an unsaved ZIP through the restart that Arabic needs', async () => {
  const adapters = await renderApp();
  await pressButton(/Change location$/);
  await submitZip('48126');

  await switchLanguage('en', 'ar');
  await restartApp(adapters);

  expect(getButton(/Dearborn, MI/)).toBeOnTheScreen();
});

it('mirrors the layout with no restart when the language cannot be stored', async () => {
  const { appLifecycle, keyValueStorage } = await renderApp();
  keyValueStorage.isDiskFull = true;

  await switchLanguage('en', 'ar');

  expect(getLayoutDirection(getButton('الرعاية الصحية'))).toBe('rtl');
  expect(appLifecycle.restartCount).toBe(0);
});

it('reports in the new language that the language cannot be stored', async () => {
  const { keyValueStorage } = await renderApp();
  keyValueStorage.isDiskFull = true;

  await switchLanguage('en', 'es');

  expect(
    screen.getByText(getTranslator('es')('common.writeFailed')),
  ).toBeOnTheScreen();
});

it('lists the same resources offline after English, Arabic, Spanish and a relaunch', async () => {
  const adapters = await renderApp({
    isOffline: true,
    resources: [CLINIC, PANTRY, HOTLINE],
  });

  await switchLanguage('en', 'ar');
  await restartApp(adapters);
  await switchLanguage('ar', 'es');
  await restartApp(adapters, '/nearby');

  expect(listCardTitles()).toEqual([
    'Clínica del Lago',
    'Corner Pantry',
    'Sample Hotline',
  ]);
  expect(adapters.crashLogDirectory.listFileNames()).toEqual([]);
});

it.each([
  '/',
  '/nearby?categories=health',
  '/saved',
  '/settings',
  '/resource/clinic',
  '/note/clinic',
  '/show-card?id=clinic',
  '/emergency',
  '/about',
])('shows no unresolved placeholder on %s in Arabic', async (path) => {
  await renderApp({ path, language: 'ar', savedItems: [{ resource: CLINIC }] });

  expect(screen.getAllByText(/[ء-ي]/)).not.toHaveLength(0);
  expect(screen.queryByText(/{{|undefined|NaN/)).toBeNull();
  expect(screen.queryByLabelText(/{{|undefined|NaN/)).toBeNull();
});
