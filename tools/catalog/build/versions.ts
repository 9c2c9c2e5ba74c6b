import { createFileError } from '../problems';

/** Below every published version, so that an app update never replaces a downloaded catalog. */
export const STARTER_VERSION = 5;

export const FIRST_PUBLISHED_VERSION = STARTER_VERSION + 1;

/** Far below Number.MAX_SAFE_INTEGER, beyond which the app accepts no later version. */
const MAX_VERSION = 10 ** 13;

/**
 * Returns `requestedVersion`, or else the version after `latestVersion`. Throws
 * an InputError that names `filePath` if phones would ignore it or be stuck on it.
 */
export function selectVersion(
  filePath: string,
  latestVersion: number,
  requestedVersion?: number,
): number {
  const minVersion = Math.max(latestVersion + 1, FIRST_PUBLISHED_VERSION);
  const version = requestedVersion ?? minVersion;
  if (version < minVersion) {
    throw createFileError(
      filePath,
      `Phones would ignore version ${version}, because they may have version ${minVersion - 1}. Leave --catalog-version out.`,
    );
  }
  if (version > MAX_VERSION) {
    throw createFileError(
      filePath,
      `Version ${version} is so high that phones could take no later one. Check that the previous feed is the one that you published.`,
    );
  }
  return version;
}
