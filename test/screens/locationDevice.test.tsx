import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { locationProvider } from '@/adapters/device/locationProvider';
import { renderLocationSetup } from '@test/renderApp';
import { getButton } from '@test/screenQueries';
import { closeSheet, pressButton } from '@test/userActions';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => ({
    coords: { latitude: 42.35, longitude: -71.05 },
  }),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

function setPromptAnswer(status) {
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
    return { status };
  });
}

it('says that location is off when the system reports that as a denial', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
  });
  await renderLocationSetup({ locationProvider });

  await pressButton('Use my location');

  expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
});

it('locates the user after a denial and a visit to the system settings', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
  });
  setPromptAnswer('denied');
  await renderLocationSetup({ locationProvider });
  await pressButton('Use my location');
  await closeSheet();
  await pressButton('Open phone settings');
  setPromptAnswer('granted');

  await pressButton('Use my location');

  expect(getButton(/^Help near Boston, MA/)).toBeOnTheScreen();
});
