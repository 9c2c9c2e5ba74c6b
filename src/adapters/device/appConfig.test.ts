import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readAppConfig } from './appConfig';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock('expo-constants', () => ({ expoConfig: null }));

function readConfigWithExtra(extra) {
  Constants.expoConfig = { version: '1.2.3', extra };
  return readAppConfig();
}

afterEach(() => {
  global.__DEV__ = true;
});

it('returns null for each value that is not configured', () => {
  expect(readConfigWithExtra({})).toMatchObject({
    appVersion: '1.2.3',
    feedUrl: null,
    editorEmail: null,
    publisher: null,
    partner: null,
  });
});

it('reads an organization with or without a website', () => {
  const appConfig = readConfigWithExtra({
    publisherName: 'Sample Publisher',
    publisherUrl: 'https://example.org/',
    partnerName: 'Sample Partner',
  });

  expect(appConfig).toMatchObject({
    publisher: { name: 'Sample Publisher', website: 'https://example.org/' },
    partner: { name: 'Sample Partner', website: null },
  });
});

it.each([
  ['https://example.org/feed.json', false, 'https://example.org/feed.json'],
  ['http://example.org/feed.json', true, 'http://example.org/feed.json'],
  ['http://example.org/feed.json', false, null],
])(
  'reads feed URL %s with __DEV__ %s as %s',
  (feedUrl, isDevelopment, expectedUrl) => {
    global.__DEV__ = isDevelopment;

    expect(readConfigWithExtra({ feedUrl }).feedUrl).toBe(expectedUrl);
  },
);

it('offers the map without a Google key on iOS only', () => {
  expect(
    readConfigWithExtra({ hasGoogleMapsApiKey: false }).isMapAvailable,
  ).toBe(Platform.OS === 'ios');
});

it('offers the map with a Google key', () => {
  expect(
    readConfigWithExtra({ hasGoogleMapsApiKey: true }).isMapAvailable,
  ).toBe(true);
});

it('offers the map in Expo Go', () => {
  isRunningInExpoGo.mockReturnValueOnce(true);

  expect(readConfigWithExtra({}).isMapAvailable).toBe(true);
});
