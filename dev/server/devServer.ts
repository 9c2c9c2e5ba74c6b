import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import {
  FEED_PATH,
  FEED_VERSION_PATH,
  FEED_VERSIONS,
  getPreviewBundlePath,
  SERVER_START_PARAMETER,
  SQLITE_MODULE_PATH,
  SQLITE_WASM_PATH,
} from '../endpoints';
import type { FeedVersion } from '../endpoints';
import { createStandInFeed } from './feedSource';
import type { MetroProxy } from './metroProxy';

interface DevServerOptions {
  /** Served in place of both versions of the stand-in feed. */
  feedFilePath?: string;
  isProduction: boolean;
  metroProxy: MetroProxy;
}

const STYLESHEET_PATH = '/preview.css';

const compressBody = promisify(gzip);

class BadRequestError extends Error {}

/** Serves the feed and the preview page, and forwards every other request to Metro. */
export function createDevServer({
  feedFilePath,
  isProduction,
  metroProxy,
}: DevServerOptions): Server {
  // Only phones depend on this value. The preview names a version in each
  // request, so that parallel browser tests share no state.
  let defaultFeedVersion: FeedVersion = 5;

  async function readFeed(query: URLSearchParams): Promise<string | Buffer> {
    if (feedFilePath !== undefined) {
      return readFile(feedFilePath);
    }
    const version = query.has('version')
      ? parseFeedVersion(query)
      : defaultFeedVersion;
    return JSON.stringify(createStandInFeed(version));
  }

  async function routeRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const { pathname, searchParams } = new URL(
      `http://localhost${request.url}`,
    );

    if (pathname === FEED_PATH) {
      await sendFeed(request, response, await readFeed(searchParams));
    } else if (pathname === FEED_VERSION_PATH && request.method === 'PUT') {
      defaultFeedVersion = parseFeedVersion(searchParams);
      response.writeHead(204).end();
    } else if (pathname === SQLITE_MODULE_PATH) {
      await sendSqliteFile(response, pathname, 'text/javascript');
    } else if (pathname === SQLITE_WASM_PATH) {
      await sendSqliteFile(response, pathname, 'application/wasm');
    } else if (pathname === STYLESHEET_PATH) {
      sendText(response, 200, 'text/css', await readPreviewFile('preview.css'));
    } else if (
      pathname === '/' ||
      request.headers.accept?.includes('text/html')
    ) {
      sendText(response, 200, 'text/html', await renderPage(isProduction));
    } else {
      request.url = selectHighestImageScale(request.url);
      await metroProxy.forwardRequest(request, response);
    }
  }

  const server = createServer((request, response) => {
    routeRequest(request, response).catch((error: unknown) =>
      sendError(response, error),
    );
  });
  server.on('upgrade', (request, socket, head) => {
    metroProxy
      .forwardUpgrade(request, socket, head)
      .catch(() => socket.destroy());
  });
  return server;
}

function parseFeedVersion(query: URLSearchParams): FeedVersion {
  const value = query.get('version');
  const version = FEED_VERSIONS.find((candidate) => `${candidate}` === value);
  if (version === undefined) {
    throw new BadRequestError(
      `version must be ${FEED_VERSIONS.join(' or ')}, received ${value}`,
    );
  }
  return version;
}

/** A web bundle always requests the 1x image. Metro answers with the scale nearest to 3x. */
function selectHighestImageScale(url = ''): string {
  return url.replace(/(?<!@[\d.]+x)\.png$/, '@3x.png');
}

function readPreviewFile(fileName: string): Promise<string> {
  return readFile(path.join(__dirname, '../preview', fileName), 'utf8');
}

async function renderPage(isProduction: boolean): Promise<string> {
  const template = await readPreviewFile('index.html');
  const cacheKey = isProduction
    ? `&${SERVER_START_PARAMETER}=${performance.timeOrigin}`
    : '';
  return template.replace(
    '%BUNDLE_PATH%',
    getPreviewBundlePath(isProduction) + cacheKey,
  );
}

async function sendSqliteFile(
  response: ServerResponse,
  fileName: string,
  mediaType: string,
): Promise<void> {
  const wasmPath = require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
  const body = await readFile(path.join(path.dirname(wasmPath), fileName));
  response.writeHead(200, { 'Content-Type': mediaType }).end(body);
}

async function sendFeed(
  request: IncomingMessage,
  response: ServerResponse,
  body: string | Buffer,
): Promise<void> {
  if (!request.headers['accept-encoding']?.includes('gzip')) {
    sendText(response, 200, 'application/json', body);
    return;
  }

  const compressedBody = await compressBody(body);
  response.setHeader('Content-Encoding', 'gzip');
  sendText(response, 200, 'application/json', compressedBody);
}

function sendError(response: ServerResponse, error: unknown): void {
  if (response.headersSent) {
    response.destroy();
    return;
  }

  const statusCode = error instanceof BadRequestError ? 400 : 500;
  sendText(response, statusCode, 'text/plain', `${String(error)}\n`);
}

function sendText(
  response: ServerResponse,
  statusCode: number,
  mediaType: string,
  body: string | Buffer,
): void {
  response.statusCode = statusCode;
  response.setHeader('Content-Type', `${mediaType}; charset=utf-8`);
  response.setHeader('Cache-Control', 'no-store');
  response.end(body);
}
