import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type BundlePlatform, readBundleContents } from './bundleContents';
import { findUnexpectedModules } from './unexpectedModules';
import { runExpo } from '../nativeConfig/runExpo';

const PLATFORMS: BundlePlatform[] = ['android', 'ios'];

// The Hermes compiler has no binary for Linux on Arm.
const HAS_HERMES_COMPILER =
  process.platform !== 'linux' || process.arch === 'x64';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkBundle(exportDirectory: string, platform: BundlePlatform): void {
  const { modulePaths, bundleBytes, assetBytes } = readBundleContents(
    exportDirectory,
    platform,
  );
  assert.ok(
    modulePaths.includes('/src/App.tsx'),
    'modulePaths lacks /src/App.tsx: the source map has an unknown path format',
  );

  const bundleFormat = HAS_HERMES_COMPILER ? 'bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${bundleFormat} ${formatMegabytes(bundleBytes)}, assets ${formatMegabytes(assetBytes)}`,
  );
  for (const modulePath of findUnexpectedModules(modulePaths)) {
    console.error(`${platform}: unexpected module ${modulePath}`);
    process.exitCode = 1;
  }
}

const exportDirectory = mkdtempSync(path.join(tmpdir(), 'candil-export-'));
try {
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--output-dir',
    exportDirectory,
    '--source-maps',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);
  PLATFORMS.forEach((platform) => checkBundle(exportDirectory, platform));
} finally {
  rmSync(exportDirectory, { recursive: true, force: true });
}
