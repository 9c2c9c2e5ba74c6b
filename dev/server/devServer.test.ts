import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadBundledFeed } from '@/lib/catalog/bundledFeed';

import { createDevServer } from './devServer';
import { REMOVED_RESOURCE_ID } from './feedSource';
import { listenOnPort } from './network';

const bundledFeed = loadBundledFeed();

const metroProxy = {
  forwardRequest: async (request, response) => {
    response.end(`Metro received ${request.url}`);
  },
};

let server;
let temporaryDirectory;
let feedFilePath;

async function startServer(options = {}) {
  server = createDevServer({ isProduction: false, metroProxy, ...options });
  return `http://127.0.0.1:${await listenOnPort(server, 0)}`;
}

async function fetchJson(url) {
  return (await fetch(url)).json();
}

async function fetchPage(url) {
  return (await fetch(url, { headers: { Accept: 'text/html' } })).text();
}

beforeEach(() => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'candil-dev-server-'));
  feedFilePath = path.join(temporaryDirectory, 'feed.json');
});

afterEach(() => {
  server.close().closeAllConnections();
  rmSync(temporaryDirectory, { recursive: true });
});

describe('stand-in feed', () => {
  it('serves the bundled catalog by default', async () => {
    const origin = await startServer();

    const feed = await fetchJson(`${origin}/feed.json`);

    expect(feed).toEqual(bundledFeed);
  });

  it('removes one Chicago resource in version 6', async () => {
    const origin = await startServer();

    const feed = await fetchJson(`${origin}/feed.json?version=6`);

    const servedIds = new Set(feed.resources.map(({ id }) => id));
    expect(feed.version).toBe(6);
    expect(
      bundledFeed.resources.filter(({ id }) => !servedIds.has(id)),
    ).toMatchObject([{ id: REMOVED_RESOURCE_ID, city: 'Chicago' }]);
  });

  it.each([
    ['/feed.json', 6],
    ['/feed.json?version=5', 5],
  ])(
    'answers %s with version %i after a switch to 6',
    async (feedPath, expectedVersion) => {
      const origin = await startServer();

      await fetch(`${origin}/feed-version?version=6`, { method: 'PUT' });

      expect((await fetchJson(origin + feedPath)).version).toBe(
        expectedVersion,
      );
    },
  );

  it('keeps the default after a request for version 6', async () => {
    const origin = await startServer();

    await fetchJson(`${origin}/feed.json?version=6`);

    expect((await fetchJson(`${origin}/feed.json`)).version).toBe(5);
  });

  it('rejects an unknown version', async () => {
    const origin = await startServer();

    const response = await fetch(`${origin}/feed.json?version=7`);

    expect(response.status).toBe(400);
    expect(await response.text()).toContain('must be 5 or 6, received 7');
  });

  it.each([
    ['gzip, br', 'gzip'],
    ['identity', null],
  ])(
    'answers Accept-Encoding "%s" with encoding %s',
    async (acceptEncoding, expectedEncoding) => {
      const origin = await startServer();

      const response = await fetch(`${origin}/feed.json`, {
        method: 'HEAD',
        headers: { 'Accept-Encoding': acceptEncoding },
      });

      expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
    },
  );
});

describe('feed file', () => {
  it('rereads the file on each request', async () => {
    writeFileSync(feedFilePath, '{"version":7}');
    const origin = await startServer({ feedFilePath });
    await fetchJson(`${origin}/feed.json`);

    writeFileSync(feedFilePath, '{"version":8}');

    expect((await fetchJson(`${origin}/feed.json?version=5`)).version).toBe(8);
  });

  it('answers 500 while the file is missing', async () => {
    const origin = await startServer({ feedFilePath });

    const response = await fetch(`${origin}/feed.json`);

    expect(response.status).toBe(500);
    expect(await response.text()).toContain(feedFilePath);
  });
});

describe('routing', () => {
  it.each(['/', '/nearby?category=health', '/resource/a.b', '//unknown'])(
    'serves the preview page at %s',
    async (appPath) => {
      const origin = await startServer();

      const html = await fetchPage(origin + appPath);

      expect(html).toContain('/dev/preview/index.bundle?platform=web&dev=true');
    },
  );

  it('loads a minified bundle in production mode', async () => {
    const origin = await startServer({ isProduction: true });

    const html = await fetchPage(origin);

    expect(html).toContain('dev=false&minify=true');
  });

  it.each(['/assets/pin.png', '/assets/pin@3x.png'])(
    'requests the 3x image for %s',
    async (imagePath) => {
      const origin = await startServer();

      const response = await fetch(origin + imagePath);

      expect(await response.text()).toBe('Metro received /assets/pin@3x.png');
    },
  );

  it('forwards other requests to Metro', async () => {
    const origin = await startServer();

    const response = await fetch(`${origin}/assets/pin.png?platform=web`);

    expect(await response.text()).toBe(
      'Metro received /assets/pin.png?platform=web',
    );
  });
});
