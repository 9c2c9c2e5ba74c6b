import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  enterPin,
  PIN,
  queryRenderedTexts,
  returnFromBackground,
} from '@test/privacyActions';
import { createSeededAdapters, launchApp, renderApp } from '@test/renderApp';
import {
  getLockHeading,
  PRIVATE_TEXT_PATTERN,
  renderLockedApp,
  renderUnlockedApp,
  USER_DATA,
} from '@test/renderLockedApp';
import { getButton, getHeading, listCardTitles } from '@test/screenQueries';
import {
  advanceTime,
  applyDeviceEvent,
  doubleTap,
  enterText,
  navigateBack,
  pressButton,
  pressCheckbox,
} from '@test/userActions';

describe('while locked', () => {
  it.each(['/saved', '/resource/clinic', '/show-card?id=clinic'])(
    'renders nothing private for a launch at %s',
    async (path) => {
      await renderLockedApp(path);

      expect(getLockHeading()).toBeOnTheScreen();
      expect(queryRenderedTexts(PRIVATE_TEXT_PATTERN)).toHaveLength(0);
    },
  );

  it('opens a link only after the PIN', async () => {
    await renderLockedApp();
    await applyDeviceEvent(() => router.navigate('/resource/clinic'));
    expect(getLockHeading()).toBeOnTheScreen();

    await enterPin(PIN);

    expect(getHeading('Lakeside Clinic')).toBeOnTheScreen();
  });

  it('calls 911', async () => {
    const { externalApps } = await renderLockedApp();

    await pressButton('Call 911');

    expect(externalApps.openedUrls).toEqual(['tel:911']);
  });

  it.each([
    ['My rights', /remain silent/],
    ['Interpreter', /^I speak/],
  ])(
    'shows the card of "%s" and returns to the lock',
    async (buttonName, expectedText) => {
      await renderApp({ ...USER_DATA, settings: { spokenLanguageCode: 'so' } });

      await pressButton(buttonName);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      await navigateBack();

      expect(getLockHeading()).toBeOnTheScreen();
    },
  );

  it('shows the rights card after the settings were lost', async () => {
    const adapters = await createSeededAdapters(USER_DATA);
    adapters.keyValueStorage.items.delete('settings');
    await launchApp(adapters, '/');

    await pressButton('My rights');

    expect(screen.getByText(/remain silent/)).toBeOnTheScreen();
  });
});

describe('the keypad', () => {
  it('accepts every fast tap', async () => {
    await renderLockedApp('/saved');

    await doubleTap(getButton('2'), () => getButton('5'));
    await doubleTap(getButton('8'), () => getButton('0'));

    expect(listCardTitles()).toEqual(['Family clinic']);
  });

  it('does not pass a double tap on the last digit to the unlocked screen', async () => {
    await renderLockedApp('/settings');
    await enterPin('258');

    await doubleTap(getButton('0'), () => getButton('Clear my data'));

    expect(screen.queryByText('Clear your data?')).not.toBeOnTheScreen();
  });

  it('deletes a mistyped digit', async () => {
    await renderLockedApp('/saved');

    await enterPin('259');
    await pressButton('Delete the last number');
    await enterPin('80');

    expect(listCardTitles()).toEqual(['Family clinic']);
  });

  it('reports a wrong PIN', async () => {
    await renderLockedApp();

    await enterPin('0000');

    expect(screen.getByText(/^Wrong PIN/)).toBeOnTheScreen();
  });

  it('is disabled for 30 seconds after five wrong PINs', async () => {
    await renderLockedApp();

    await enterPin('0000'.repeat(5));
    expect(screen.getByText('0:30')).toBeOnTheScreen();
    expect(getButton('2')).toBeDisabled();
    await advanceTime(31_000);

    expect(getButton('2')).toBeEnabled();
  });
});

describe('after a minute away', () => {
  it.each([
    ['sheet', () => pressButton('My label')],
    ['snackbar', () => pressCheckbox('Saved')],
  ])('removes an open %s', async (_description, showOverlay) => {
    const adapters = await renderUnlockedApp('/resource/clinic');
    await showOverlay();

    await returnFromBackground(adapters, 61_000);

    expect(getLockHeading()).toBeOnTheScreen();
    expect(queryRenderedTexts(PRIVATE_TEXT_PATTERN)).toHaveLength(0);
  });

  it.each([false, true])(
    'continues an unsaved note after the PIN when isDiskFull is %s',
    async (isDiskFull) => {
      const adapters = await renderUnlockedApp('/note/clinic');
      adapters.keyValueStorage.isDiskFull = isDiskFull;
      await enterText('Note', 'Friday at 9');

      await returnFromBackground(adapters, 61_000);
      await enterPin(PIN);

      expect(screen.getByLabelText('Note')).toHaveDisplayValue('Friday at 9');
    },
  );

  it('continues with the same tab and filter after the PIN', async () => {
    const adapters = await renderUnlockedApp('/nearby');
    await pressCheckbox('Healthcare');

    await returnFromBackground(adapters, 61_000);
    await enterPin(PIN);

    expect(listCardTitles()).toEqual(['Lakeside Clinic']);
  });
});

it('explains an unreadable PIN and opens the saved items', async () => {
  const adapters = await createSeededAdapters(USER_DATA);
  adapters.secureStorage.shouldFail = () => true;
  await launchApp(adapters, '/saved');
  expect(getHeading('The PIN lock is not working')).toBeOnTheScreen();

  await pressButton('Continue');

  expect(listCardTitles()).toEqual(['Family clinic']);
});
