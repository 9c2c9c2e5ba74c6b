import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { enterPin, PIN } from '@test/privacyActions';
import { getHeading } from '@test/screenQueries';
import { applyDeviceEvent, pressButton, pressTab } from '@test/userActions';

import { launchAfterOnboarding, relaunchOnDevice } from './launchOnDevice';
import { keyValueStore } from './nativeModules/asyncStorage';
import { operatingSystem } from './nativeModules/operatingSystem';
import { appWindow } from './nativeModules/screenCapture';
import { ExpoSecureStore, keychain } from './nativeModules/secureStore';
import { messagingApp } from './nativeModules/sms';

describe('the window', () => {
  const PROTECTED_WINDOW = Platform.select({
    android: { blocksScreenshots: true, blurIntensity: 0 },
    ios: { blocksScreenshots: false, blurIntensity: 1 },
  });

  beforeEach(() => launchAfterOnboarding('/saved'));

  it('is protected on a private screen', () => {
    expect(appWindow).toMatchObject(PROTECTED_WINDOW);
  });

  it('allows screenshots again on an ordinary screen', async () => {
    await pressTab('Home');

    expect(appWindow).toMatchObject({
      blocksScreenshots: false,
      blurIntensity: 0,
    });
  });

  it('is protected again after the system has recreated it', async () => {
    appWindow.resetState();

    await relaunchOnDevice('/saved');

    expect(appWindow).toMatchObject(PROTECTED_WINDOW);
  });
});

describe('the PIN', () => {
  beforeEach(async () => {
    await launchAfterOnboarding('/pin');
    await enterPin(PIN);
    await enterPin(PIN);
  });

  it('is stored for this device only', () => {
    expect([...keychain.entries.values()]).toEqual([
      {
        value: PIN,
        keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      },
    ]);
  });

  it('is asked for after a minute in the background', async () => {
    await applyDeviceEvent(() => {
      operatingSystem.setAppState('background');
      jest.setSystemTime(Date.now() + 61_000);
      operatingSystem.setAppState('active');
    });

    expect(getHeading('Enter your PIN')).toBeOnTheScreen();
  });

  it('is not asked for if the keychain fails', async () => {
    keychain.isFailing = true;

    await relaunchOnDevice();

    expect(getHeading('The PIN lock is not working')).toBeOnTheScreen();
  });

  it('is deleted at the first launch after a reinstall', async () => {
    keyValueStore.resetState();

    await relaunchOnDevice();

    expect(keychain.entries.size).toBe(0);
  });
});

describe('a text line', () => {
  beforeEach(async () => {
    await launchAfterOnboarding('/resource/abuse-hotline');
    await pressButton('Send a text');
  });

  it('opens the messaging app with its keyword', async () => {
    await pressButton('Send a text');

    expect(messagingApp.composedMessages).toEqual([
      { addresses: ['55501'], message: 'START' },
    ]);
  });

  it('shows its number on a device with no messaging app', async () => {
    messagingApp.isInstalled = false;

    await pressButton('Send a text');

    expect(getHeading('We could not start a text message')).toBeOnTheScreen();
    expect(screen.getByText('55501')).toBeOnTheScreen();
  });
});
