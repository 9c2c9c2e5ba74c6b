import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/lib/theme/colors';
import { createFeed } from '@test/factories/resource';
import {
  createSeededAdapters,
  launchApp,
  renderApp,
  restartApp,
} from '@test/renderApp';
import { getButton, getHeading, queryButton } from '@test/screenQueries';
import {
  enterText,
  pressButton,
  pressRadio,
  pressTab,
  submitZip,
} from '@test/userActions';

function renderSettings(options) {
  return renderApp({ path: '/settings', ...options });
}

function getActiveLocation() {
  return screen.getByRole('radio', { checked: true });
}

describe('preferences', () => {
  it('keep the default radius across a restart', async () => {
    const adapters = await renderSettings();

    await pressButton('Starting distance');
    await pressRadio('10 miles');
    await restartApp(adapters, '/nearby');

    expect(getHeading('3 places')).toBeOnTheScreen();
  });

  it('apply the dark appearance at once', async () => {
    await renderSettings();

    await pressButton('Appearance');
    await pressRadio('Dark');

    expect(screen.getByText('Appearance')).toHaveStyle({
      color: DARK_COLORS.text,
    });
  });

  it('apply the dark appearance to native views', async () => {
    const { setNativeAppearance } = await renderSettings();

    await pressButton('Appearance');
    await pressRadio('Dark');

    expect(setNativeAppearance).toHaveBeenLastCalledWith('dark');
  });
});

describe('saved locations', () => {
  async function submitName(name) {
    await enterText('Name', name);
    await pressButton('Save');
  }

  async function addZipLocation(zip, name) {
    await pressButton('Add a location');
    await submitZip(zip);
    await submitName(name);
  }

  it('add a ZIP, which becomes active', async () => {
    await renderSettings();

    await addZipLocation('48126', 'Work');

    expect(getActiveLocation()).toHaveAccessibleName('Work, 48126');
  });

  it('add the current position', async () => {
    await renderSettings({ zip: null });

    await pressButton('Add a location');
    await pressButton('Use my location');
    await submitName('School');

    expect(getActiveLocation()).toHaveAccessibleName(/^School/);
  });

  it('set the active one, which Home then uses', async () => {
    await renderSettings();
    await addZipLocation('48126', 'Work');

    await pressRadio('Chicago, IL');
    await pressTab('Home');

    expect(getButton(/^Help near Chicago, IL/)).toBeOnTheScreen();
  });

  it('rename one', async () => {
    await renderSettings();

    await pressButton('Edit location: Chicago, IL');
    await submitName('Aunt Rosa');

    expect(getActiveLocation()).toHaveAccessibleName('Aunt Rosa, 60601');
  });

  it.each([
    [0, 'Write something first'],
    [41, /^This is too long/],
  ])('refuse a name of %d characters', async (length, expectedMessage) => {
    await renderSettings();

    await pressButton('Edit location: Chicago, IL');
    await submitName('a'.repeat(length));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('go to no location when the active one is deleted', async () => {
    await renderSettings();

    await pressButton('Edit location: Chicago, IL');
    await pressButton('Delete location');
    await pressTab('Home');

    expect(getButton('United States')).toBeOnTheScreen();
  });

  it('restore a deleted one on Undo', async () => {
    await renderSettings();
    await pressButton('Edit location: Chicago, IL');
    await pressButton('Delete location');

    await pressButton('Undo');

    expect(getActiveLocation()).toHaveAccessibleName('Chicago, IL, 60601');
  });

  it('link to the system settings after a denial', async () => {
    const adapters = await createSeededAdapters();
    adapters.locationProvider.permission = 'denied';
    await launchApp(adapters, '/settings');

    await pressButton('Open phone settings');

    expect(adapters.externalApps.systemSettingsOpenCount).toBe(1);
  });
});

describe('resource list', () => {
  it.each([
    [
      'a newer feed',
      createFeed({ version: 6 }),
      'The list was updated.',
      /^Version 6 · Updated Dec 1[01], 2026, \d/,
    ],
    [
      'the same feed',
      createFeed(),
      'You already have the newest list.',
      'Version 5 · Updated Dec 1, 2026',
    ],
    [
      'a network error',
      new Error('Network request failed'),
      /^We could not update the list/,
      'Version 5 · Updated Dec 1, 2026',
    ],
  ])(
    'reports a manual update that gets %s',
    async (_description, response, expectedMessage, expectedStatus) => {
      const { feedClient } = await renderSettings();
      feedClient.response = response;

      await pressButton('Update resource list now');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    },
  );

  it('shows progress instead of the button during an update', async () => {
    const { feedClient } = await renderSettings();
    feedClient.response = new Promise(() => {});

    await pressButton('Update resource list now');

    expect(
      screen.getByRole('progressbar', { name: 'Getting the new list…' }),
    ).toBeOnTheScreen();
    expect(queryButton('Update resource list now')).toBeNull();
  });

  it('says nothing when an automatic update fails', async () => {
    const adapters = await createSeededAdapters();
    adapters.feedClient.response = new Error('Network request failed');

    await launchApp(adapters, '/settings');

    expect(adapters.feedClient.requestCount).toBe(1);
    expect(screen.queryByText(/could not/)).toBeNull();
  });

  it('says that it came with the app when no feed is configured', async () => {
    await renderSettings({ appConfig: { feedUrl: null } });

    expect(screen.getByText(/^This list came with the app/)).toBeOnTheScreen();
    expect(queryButton('Update resource list now')).toBeNull();
  });
});

describe('Clear my data', () => {
  it('says which histories remain', async () => {
    await renderSettings();

    await pressButton('Clear my data');

    expect(screen.getByText(/call, browser and map history/)).toBeOnTheScreen();
  });

  it('removes nothing on Cancel', async () => {
    await renderSettings();

    await pressButton('Clear my data');
    await pressButton('Cancel');

    expect(getActiveLocation()).toHaveAccessibleName('Chicago, IL, 60601');
  });

  it('reports a failed deletion', async () => {
    const { keyValueStorage } = await renderSettings();
    keyValueStorage.shouldFail = (methodName) => methodName === 'removeItem';

    await pressButton('Clear my data');
    await pressButton('Yes, clear everything');

    expect(
      screen.getByText(/^We could not clear everything/),
    ).toBeOnTheScreen();
  });
});
