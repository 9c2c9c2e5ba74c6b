import { createMetroEnvironment } from './metroProcess';

const FEED_URL = 'http://192.0.2.20:8090/feed.json';

it('configures the app for the stand-in feed and Expo for offline use', () => {
  expect(createMetroEnvironment({}, FEED_URL, true)).toEqual({
    CANDIL_DEV_SERVER: '1',
    CANDIL_EDITOR_EMAIL: 'editor@example.org',
    CANDIL_FEED_URL: FEED_URL,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  });
});

it.each([{ CANDIL_EDITOR_EMAIL: 'list@example.com' }, { EXPO_OFFLINE: '0' }])(
  'keeps %j from the parent environment',
  (parentEnvironment) => {
    const environment = createMetroEnvironment(
      parentEnvironment,
      FEED_URL,
      true,
    );

    expect(environment).toMatchObject(parentEnvironment);
  },
);

it('runs Expo headless without a TTY', () => {
  const environment = createMetroEnvironment({}, FEED_URL, false);

  expect(environment.EXPO_UNSTABLE_HEADLESS).toBe('1');
});
