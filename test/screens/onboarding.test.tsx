import { screen } from '@testing-library/react-native';

import { getTranslator } from '@/lib/i18n/i18n';
import {
  createAppAdapters,
  mountApp,
  renderApp,
  renderFreshInstall,
  renderLocationSetup,
  restartApp,
} from '@test/renderApp';
import {
  getButton,
  getHeading,
  getSelectedTab,
  getWriteFailureMessage,
} from '@test/screenQueries';
import { flushPromises, pressButton } from '@test/userActions';

describe('Language picker', () => {
  it.each([
    ['en', 'English'],
    ['es', 'Español'],
    ['ar', 'العربية'],
    ['de', 'English'],
  ])(
    'on a phone in "%s" highlights %s',
    async (deviceLanguage, expectedName) => {
      await renderFreshInstall({ deviceLanguage });

      expect(screen.getByRole('button', { selected: true })).toHaveTextContent(
        expectedName,
      );
    },
  );

  it('shows 911 before the catalog is parsed', async () => {
    const adapters = createAppAdapters();
    jest.spyOn(adapters, 'loadBundledFeed');

    mountApp(adapters);
    await flushPromises();

    expect(getButton('Call 911')).toBeOnTheScreen();
    expect(adapters.appLifecycle.isSplashScreenHidden).toBe(true);
    expect(adapters.loadBundledFeed).not.toHaveBeenCalled();
  });

  it('continues at Location setup after the restart that Arabic needs', async () => {
    const adapters = await renderFreshInstall();

    await pressButton('العربية');
    await restartApp(adapters);

    expect(adapters.appLifecycle.restartCount).toBe(1);
    expect(getHeading(getTranslator('ar')('location.title'))).toBeOnTheScreen();
  });
});

describe.each([
  ['Language picker', renderFreshInstall, 'Español'],
  ['Location setup', renderLocationSetup, 'Use my location'],
])('%s', (_screenName, renderScreen, expectedButtonName) => {
  it('dials 911', async () => {
    const { externalApps } = await renderScreen();

    await pressButton('Call 911');

    expect(externalApps.openedUrls).toEqual(['tel:911']);
  });

  it.each(['/nearby', '/resource/clinic', '/unknown'])(
    'is not skipped by a link to %s',
    async (path) => {
      await renderScreen({ path });

      expect(getButton(expectedButtonName)).toBeOnTheScreen();
    },
  );
});

it('finishes onboarding on a full disk', async () => {
  const { keyValueStorage } = await renderFreshInstall();
  keyValueStorage.isDiskFull = true;

  await pressButton('English');
  await pressButton('Skip');

  expect(getSelectedTab()).toHaveAccessibleName('Home');
  expect(getWriteFailureMessage()).toBeOnTheScreen();
});

it('opens Home for a link to onboarding once it is done', async () => {
  await renderApp({ path: '/language' });

  expect(getSelectedTab()).toHaveAccessibleName('Home');
});
