import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertAndroidConfig } from './androidChecks';
import { assertIosConfig } from './iosChecks';
import { runExpo } from './runExpo';

const PREBUILD_INPUT_PATHS = [
  'app.config.ts',
  'assets/data/catalog.json',
  'assets/images',
  'package.json',
  'plugins',
  'src/lib/i18n/locales',
];

const SAMPLE_MAPS_API_KEY = 'AIza'.padEnd(39, '0');

/** Runs in a copy of the project, because prebuild writes into the project directory. */
async function checkNativeProjects(mapsApiKey: string | null): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'candil-prebuild-'));
  try {
    for (const inputPath of PREBUILD_INPUT_PATHS) {
      cpSync(inputPath, path.join(projectDirectory, inputPath), {
        recursive: true,
      });
    }
    symlinkSync(
      path.resolve('node_modules'),
      path.join(projectDirectory, 'node_modules'),
    );
    runExpo(['prebuild', projectDirectory, '--no-install'], {
      CANDIL_GOOGLE_MAPS_API_KEY: mapsApiKey ?? '',
    });

    await assertAndroidConfig(projectDirectory, mapsApiKey);
    assertIosConfig(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

async function checkNativeConfig(): Promise<void> {
  await checkNativeProjects(null);
  await checkNativeProjects(SAMPLE_MAPS_API_KEY);
  console.log(
    'The Android and iOS projects pass, with and without a Google Maps key.',
  );
}

checkNativeConfig().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
