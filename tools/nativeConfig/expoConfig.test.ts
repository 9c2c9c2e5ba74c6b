import createExpoConfig from '../../app.config';

function createConfig(variables) {
  jest.replaceProperty(process, 'env', variables);
  return createExpoConfig();
}

afterEach(() => jest.restoreAllMocks());

it.each([{}, { CANDIL_FEED_URL: '', CANDIL_GOOGLE_MAPS_API_KEY: ' ' }])(
  'configures nothing for %j',
  (variables) => {
    expect(createConfig(variables).extra).toEqual({
      bundledFeedChecksum: expect.stringMatching(/^[0-9a-f]{64}$/),
      hasGoogleMapsApiKey: false,
    });
  },
);

it("passes the publisher's values to the app", () => {
  const { extra } = createConfig({
    CANDIL_FEED_URL: ' HTTPS://example.org/feed.json\r',
    CANDIL_EDITOR_EMAIL: 'editor@example.org',
    CANDIL_PUBLISHER_NAME: 'Sample Publisher',
    CANDIL_PUBLISHER_URL: 'https://example.org/',
    CANDIL_PARTNER_NAME: 'Sample Partner',
    CANDIL_PARTNER_URL: 'https://example.com/',
    CANDIL_GOOGLE_MAPS_API_KEY: 'AIza'.padEnd(39, '0'),
  });

  expect(extra).toEqual({
    bundledFeedChecksum: expect.stringMatching(/^[0-9a-f]{64}$/),
    feedUrl: 'https://example.org/feed.json',
    editorEmail: 'editor@example.org',
    publisherName: 'Sample Publisher',
    publisherUrl: 'https://example.org/',
    partnerName: 'Sample Partner',
    partnerUrl: 'https://example.com/',
    hasGoogleMapsApiKey: true,
  });
});

it('uses CANDIL_APP_ID on both platforms', () => {
  expect(createConfig({ CANDIL_APP_ID: 'org.sample.app' })).toMatchObject({
    android: { package: 'org.sample.app' },
    ios: { bundleIdentifier: 'org.sample.app' },
  });
});

it('accepts an http feed URL from the dev server', () => {
  const feedUrl = 'http://127.0.0.1:8090/feed.json';

  const { extra } = createConfig({
    CANDIL_DEV_SERVER: '1',
    CANDIL_FEED_URL: feedUrl,
  });

  expect(extra.feedUrl).toBe(feedUrl);
});

it.each([
  ['CANDIL_FEED_URL', 'http://example.org/feed.json'],
  ['CANDIL_FEED_URL', 'example.org/feed.json'],
  ['CANDIL_EDITOR_EMAIL', 'editor'],
  ['CANDIL_APP_ID', 'candil'],
  ['CANDIL_APP_ID', 'org.sample-name.candil'],
  ['CANDIL_GOOGLE_MAPS_API_KEY', 'YOUR_KEY'],
])('refuses %s=%s and names the variable', (name, value) => {
  expect(() => createConfig({ [name]: value })).toThrow(name);
});

it.each(['CANDIL_PUBLISHER', 'CANDIL_PARTNER'])(
  'refuses %s_URL with no name',
  (prefix) => {
    expect(() =>
      createConfig({ [`${prefix}_URL`]: 'https://example.org' }),
    ).toThrow(`requires ${prefix}_NAME`);
  },
);
