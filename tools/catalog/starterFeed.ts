import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Feed } from '@/lib/catalog/types';

import { buildFeed } from './build/buildFeed';

/** Below every published version, so that an app update never replaces a downloaded catalog. */
export const STARTER_VERSION = 5;

/** A constant, so that the same spreadsheets always give the same bundle. */
const STARTER_PUBLISHED_AT = '2026-12-01T00:00:00Z';

const PROJECT_DIRECTORY = path.relative('.', path.join(__dirname, '../..'));
const CATALOG_DIRECTORY = path.join(PROJECT_DIRECTORY, 'catalog');
export const BUNDLED_FEED_PATH = path.join(
  PROJECT_DIRECTORY,
  'assets/data/catalog.json',
);

/** Excludes the lock files that Excel and LibreOffice keep beside an open spreadsheet. */
const SPREADSHEET_NAME_PATTERN = /^[^.~].*\.(?:csv|xlsx)$/i;

/** Builds the bundled feed from every spreadsheet in catalog/. */
export async function buildStarterFeed(): Promise<Feed> {
  const filePaths = (await readdir(CATALOG_DIRECTORY))
    .filter((fileName) => SPREADSHEET_NAME_PATTERN.test(fileName))
    .sort()
    .map((fileName) => path.join(CATALOG_DIRECTORY, fileName));
  const { feed } = await buildFeed(filePaths, {
    version: STARTER_VERSION,
    publishedAt: STARTER_PUBLISHED_AT,
  });
  return feed;
}
