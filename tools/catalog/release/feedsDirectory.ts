import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { z } from 'zod';

import type { Feed } from '@/lib/catalog/types';

import { readFeedFile } from '../feedFile';
import { listDirectory, replaceFile } from '../files';
import { createFileError } from '../problems';

const ARCHIVED_FEED_PATTERN = /feed-(\d+)\.json\.gz$/;

interface ReleaseFiles {
  version: number;
  feedText: string;
  gzippedFeed: Buffer;
  reportHtml: string;
  protectedIds: ReadonlySet<string>;
}

/** The directory that holds the current feed and its report, and every release in releases/. */
export class FeedsDirectory {
  readonly feedPath: string;
  readonly reportPath: string;
  private readonly archiveDirectory: string;
  private readonly protectedIdsPath: string;

  constructor(directory: string) {
    this.feedPath = path.join(directory, 'feed.json');
    this.reportPath = path.join(directory, 'report.html');
    this.archiveDirectory = path.join(directory, 'releases');
    this.protectedIdsPath = path.join(
      this.archiveDirectory,
      'protected-ids.json',
    );
  }

  private getArchivedFeedPath(version: number): string {
    return path.join(this.archiveDirectory, `feed-${version}.json.gz`);
  }

  private async listArchivedVersions(): Promise<number[]> {
    const filePaths = existsSync(this.archiveDirectory)
      ? await listDirectory(this.archiveDirectory)
      : [];
    return filePaths
      .flatMap((filePath) => ARCHIVED_FEED_PATTERN.exec(filePath)?.[1] ?? [])
      .map(Number)
      .sort((left, right) => left - right);
  }

  /** Returns the feed of the highest version. feed.json may be one that the editor put there. */
  async readLatestFeed(): Promise<Feed | null> {
    const feed = existsSync(this.feedPath)
      ? await readFeedFile(this.feedPath)
      : null;
    const archivedVersion = (await this.listArchivedVersions()).at(-1) ?? 0;
    return archivedVersion > (feed?.version ?? 0)
      ? this.readArchivedFeed(archivedVersion)
      : feed;
  }

  async readArchivedFeed(version: number): Promise<Feed> {
    const versions = await this.listArchivedVersions();
    if (!versions.includes(version)) {
      throw createFileError(
        this.archiveDirectory,
        `Version ${version} is not in this folder. It has these versions: ${versions.join(', ') || 'none'}.`,
      );
    }
    return readFeedFile(this.getArchivedFeedPath(version));
  }

  /** Returns the ids whose addresses a release hid, and that no row has since marked as public. */
  async readProtectedIds(): Promise<Set<string>> {
    if (!existsSync(this.protectedIdsPath)) {
      return new Set();
    }
    try {
      const text = await readFile(this.protectedIdsPath, 'utf8');
      return new Set(z.array(z.string()).parse(JSON.parse(text)));
    } catch {
      throw createFileError(
        this.protectedIdsPath,
        'This record of the confidential resources is damaged. Restore it from a backup, or delete it.',
      );
    }
  }

  /** Archives feed.json as `version`, unless a release wrote it and did so already. */
  async archiveCurrentFeed(version: number): Promise<void> {
    const archivePath = this.getArchivedFeedPath(version);
    if (existsSync(this.feedPath) && !existsSync(archivePath)) {
      await replaceFile(archivePath, gzipSync(await readFile(this.feedPath)));
    }
  }

  /** Writes feed.json last, so that a failure leaves the last good feed in place. */
  async writeRelease(release: ReleaseFiles): Promise<void> {
    const { version, feedText, gzippedFeed, reportHtml, protectedIds } =
      release;
    await replaceFile(
      this.protectedIdsPath,
      JSON.stringify([...protectedIds].sort(), null, 2),
    );
    await replaceFile(this.getArchivedFeedPath(version), gzippedFeed);
    await replaceFile(
      path.join(this.archiveDirectory, `report-${version}.html`),
      reportHtml,
    );
    await replaceFile(this.reportPath, reportHtml);
    await replaceFile(`${this.feedPath}.gz`, gzippedFeed);
    await replaceFile(this.feedPath, feedText);
  }
}
