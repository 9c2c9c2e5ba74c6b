// The URLs that the dev server, the preview and the Playwright tests share.

export const FEED_PATH = '/feed.json';

/** A PUT with a `version` parameter selects the feed that phones receive. */
export const FEED_VERSION_PATH = '/feed-version';

/** SQLite's module finds its WebAssembly file by its own URL, so Metro does not bundle it. */
export const SQLITE_MODULE_PATH = '/sqlite3.mjs';
export const SQLITE_WASM_PATH = '/sqlite3.wasm';

export const FEED_VERSIONS = [5, 6] as const;

export type FeedVersion = (typeof FEED_VERSIONS)[number];

/** A bundle URL with this parameter changes when the server restarts, so a browser may cache it. */
export const SERVER_START_PARAMETER = 'serverStart';

export function getPreviewBundlePath(isProduction: boolean): string {
  return `/dev/preview/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;
}
