import type { Feed } from '@/lib/catalog/types';

import { buildFeed } from './build/buildFeed';
import { STARTER_VERSION } from './build/versions';
import { listDirectory } from './files';
import { getProjectPath } from './projectPaths';
import { readSourceFiles } from './rows/readSourceFiles';
import { hasSpreadsheetExtension } from './spreadsheet/readTables';

/** A constant, so that the same spreadsheets always give the same bundle. */
const STARTER_PUBLISHED_AT = '2026-12-01T00:00:00Z';

export const CATALOG_DIRECTORY = getProjectPath('catalog');
export const BUNDLED_FEED_PATH = getProjectPath('assets/data/catalog.json');

/** Builds the bundled feed from every spreadsheet in catalog/. */
export async function buildStarterFeed(): Promise<Feed> {
  const filePaths = await listDirectory(CATALOG_DIRECTORY);
  const sources = await readSourceFiles(
    filePaths.filter(hasSpreadsheetExtension),
  );
  return buildFeed(sources, {
    version: STARTER_VERSION,
    publishedAt: STARTER_PUBLISHED_AT,
  }).feed;
}
