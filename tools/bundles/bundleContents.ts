import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export type BundlePlatform = 'android' | 'ios';

export interface BundleContents {
  /** Relative to the project root, with a leading slash. Assets are modules too. */
  modulePaths: string[];
  bundleBytes: number;
  assetBytes: number;
}

interface ExportMetadata {
  fileMetadata: Record<
    BundlePlatform,
    { bundle: string; assets: { path: string }[] }
  >;
}

/** Reads the output of `expo export --source-maps`. */
export function readBundleContents(
  exportDirectory: string,
  platform: BundlePlatform,
): BundleContents {
  function readText(filePath: string): string {
    return readFileSync(path.join(exportDirectory, filePath), 'utf8');
  }

  function getByteCount(filePath: string): number {
    return statSync(path.join(exportDirectory, filePath)).size;
  }

  const metadata: ExportMetadata = JSON.parse(readText('metadata.json'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const sourceMap: { sources: string[] } = JSON.parse(
    readText(`${bundle}.map`),
  );
  const assetPaths = new Set(assets.map((asset) => asset.path));

  return {
    modulePaths: sourceMap.sources,
    bundleBytes: getByteCount(bundle),
    assetBytes: [...assetPaths].reduce(
      (sum, assetPath) => sum + getByteCount(assetPath),
      0,
    ),
  };
}
