import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getButton } from '@test/screenQueries';
import { applyDeviceEvent, pressButton } from '@test/userActions';

import { launchAfterOnboarding, relaunchOnDevice } from './launchOnDevice';
import { locationService } from './nativeModules/location';
import { operatingSystem } from './nativeModules/operatingSystem';

async function requestDeviceLocation() {
  await launchAfterOnboarding('/');
  await pressButton(/Change location$/);
  await pressButton('Use my location');
}

it.each([
  ['precise', false],
  ['approximate', true],
])(
  'names the town after one prompt that grants %s access',
  async (_title, isApproximate) => {
    locationService.isApproximate = isApproximate;

    await requestDeviceLocation();

    expect(getButton(/^Help near.*Chicago/)).toBeOnTheScreen();
    expect(locationService.promptCount).toBe(1);
  },
);

it('does not prompt at launch after a one-time grant has expired', async () => {
  await requestDeviceLocation();
  locationService.permissionStatus = 'undetermined';

  await relaunchOnDevice();

  expect(locationService.promptCount).toBe(1);
});

it('says that location is off when the system switch is off', async () => {
  locationService.isEnabled = false;

  await requestDeviceLocation();

  expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
});

describe('after a denial', () => {
  beforeEach(async () => {
    locationService.promptAnswer = 'denied';
    await requestDeviceLocation();
  });

  it('opens the system settings', async () => {
    await pressButton('Open phone settings');

    expect(operatingSystem.settingsOpenCount).toBe(1);
  });

  it('prompts again after the user asks for that in the system settings', async () => {
    await pressButton('Open phone settings');
    // Android reports "Ask every time" as denied.
    locationService.permissionStatus = Platform.select({
      ios: 'undetermined',
      android: 'denied',
    });

    await pressButton('Use my location');

    expect(locationService.promptCount).toBe(2);
  });

  it('uses a grant made in the system settings', async () => {
    locationService.permissionStatus = 'granted';
    await applyDeviceEvent(() => operatingSystem.setAppState('active'));

    await pressButton('Use my location');

    expect(getButton(/^Help near.*Chicago/)).toBeOnTheScreen();
  });
});
