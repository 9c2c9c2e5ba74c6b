import { screen } from '@testing-library/react-native';

import { enterPin, PIN } from '@test/privacyActions';
import { renderApp, restartApp } from '@test/renderApp';
import {
  getLockHeading,
  PRIVATE_TEXT_PATTERN,
  renderLockedApp,
  renderUnlockedApp,
  USER_DATA,
} from '@test/renderLockedApp';
import { getButton, getHeading } from '@test/screenQueries';
import { pressButton, pressRadio } from '@test/userActions';

describe('Settings', () => {
  async function renderPinSetup() {
    const adapters = await renderApp({ path: '/settings' });
    await pressButton('Lock with a PIN, Off');
    return adapters;
  }

  it('turns the lock on with a PIN entered twice', async () => {
    await renderPinSetup();

    await enterPin(PIN);
    await enterPin(PIN);

    expect(getButton('Lock with a PIN, On')).toBeOnTheScreen();
  });

  it('starts again if the two PINs differ', async () => {
    await renderPinSetup();

    await enterPin(PIN);
    await enterPin('2581');

    expect(
      screen.getByText(/^The numbers were not the same/),
    ).toBeOnTheScreen();
  });

  it('says that the lock is off if the PIN cannot be stored', async () => {
    const { secureStorage } = await renderPinSetup();
    secureStorage.isDiskFull = true;

    await enterPin(PIN);
    await enterPin(PIN);

    expect(screen.getByText(/the lock is still off/)).toBeOnTheScreen();
  });

  it('turns the lock off with the current PIN', async () => {
    await renderUnlockedApp('/settings');

    await pressButton('Lock with a PIN, On');
    await enterPin(PIN);

    expect(getButton('Lock with a PIN, Off')).toBeOnTheScreen();
  });

  it('does not ask again after the restart for Arabic', async () => {
    const adapters = await renderUnlockedApp('/settings');

    await pressButton('Language, English');
    await pressRadio('العربية');
    await restartApp(adapters);

    expect(getHeading('الإعدادات')).toBeOnTheScreen();
  });
});

describe('"I forgot my PIN"', () => {
  it('erases nothing if canceled', async () => {
    const { keyValueStorage } = await renderLockedApp();

    await pressButton('I forgot my PIN');
    await pressButton('Cancel');

    expect(keyValueStorage.getStoredText()).toContain('Tuesday');
  });

  it('clears the data and opens Home once confirmed', async () => {
    const { keyValueStorage } = await renderLockedApp('/resource/clinic');

    await pressButton('I forgot my PIN');
    await pressButton('Yes, clear everything');

    expect(keyValueStorage.getStoredText()).not.toMatch(PRIVATE_TEXT_PATTERN);
    expect(getButton(/^Healthcare/)).toBeOnTheScreen();
  });

  it('opens Home on a full disk that holds a spoken language', async () => {
    const { keyValueStorage } = await renderApp({
      ...USER_DATA,
      settings: { spokenLanguageCode: 'so' },
    });
    keyValueStorage.isDiskFull = true;

    await pressButton('I forgot my PIN');
    await pressButton('Yes, clear everything');

    expect(getButton(/^Healthcare/)).toBeOnTheScreen();
  });

  it('stays locked if a note cannot be deleted', async () => {
    const { keyValueStorage } = await renderLockedApp();
    keyValueStorage.shouldFail = (_methodName, key) => key === 'notes';

    await pressButton('I forgot my PIN');
    await pressButton('Yes, clear everything');

    expect(
      screen.getByText(/^We could not clear everything/),
    ).toBeOnTheScreen();
    expect(getLockHeading()).toBeOnTheScreen();
  });
});
