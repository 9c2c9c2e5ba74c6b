import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const { Manifest, Resources, Styles } = AndroidConfig;

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  // expo-screen-capture fails at launch on Android 14 without this permission.
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
];

/** Declared by Maven dependencies, whose manifests are not in node_modules: androidx.biometric. */
const MAVEN_PERMISSIONS = [
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

function readLibraryManifests(): Promise<AndroidManifest[]> {
  const lockfile: { packages: object } = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  );
  return Promise.all(
    Object.keys(lockfile.packages)
      .map((packagePath) =>
        path.join(packagePath, 'android/src/main/AndroidManifest.xml'),
      )
      .filter(existsSync)
      .map(Manifest.readAndroidManifestAsync),
  );
}

/** Returns the permissions that remain after Gradle merges `manifests`. */
function getMergedPermissions(manifests: AndroidManifest[]): string[] {
  const permissions = manifests.flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const names = new Set([
    ...MAVEN_PERMISSIONS,
    ...permissions.map(({ $ }) => $['android:name']),
  ]);
  for (const { $ } of permissions) {
    if ($['tools:node'] === 'remove') {
      names.delete($['android:name']);
    }
  }
  return [...names].sort();
}

async function assertAllDataExcluded(rulesPath: string): Promise<void> {
  const internalDomains = ['root', 'file', 'database', 'sharedpref'];
  const exclude = [
    ...internalDomains,
    'external',
    ...internalDomains.map((domain) => `device_${domain}`),
  ].map((domain) => ({ $: { domain, path: '.' } }));
  const rules = await XML.readXMLAsync({ path: rulesPath });

  // The parser's objects have no prototype, which strict equality compares.
  assert.deepEqual(structuredClone(rules), {
    'data-extraction-rules': {
      'cloud-backup': [{ exclude }],
      'device-transfer': [{ exclude }],
    },
  });
}

async function assertAdvanceWidthText(stylesPath: string): Promise<void> {
  const styles = await Resources.readResourcesXMLAsync({ path: stylesPath });
  const theme = Styles.getStylesGroupAsObject(styles, { name: 'AppTheme' });

  assert.equal(theme?.['android:textViewStyle'], '@style/AppTextView');
  assert.deepEqual(
    Styles.getStylesGroupAsObject(styles, {
      name: 'AppTextView',
      parent: 'Widget.AppCompat.TextView',
    }),
    { 'android:useBoundsForWidth': 'false' },
  );
  assert.ok(
    styles.resources.$?.['xmlns:tools'],
    'styles.xml must declare the namespace of tools:targetApi',
  );
}

export async function assertAndroidConfig(
  projectDirectory: string,
  expectedMapsApiKey: string | null,
): Promise<void> {
  const sourceDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifest = await Manifest.readAndroidManifestAsync(
    path.join(sourceDirectory, 'AndroidManifest.xml'),
  );
  const attributes = Manifest.getMainApplicationOrThrow(manifest).$;

  assert.deepEqual(
    getMergedPermissions([manifest, ...(await readLibraryManifests())]),
    EXPECTED_PERMISSIONS,
  );
  assert.deepEqual(
    {
      allowBackup: attributes['android:allowBackup'],
      dataExtractionRules: attributes['android:dataExtractionRules'],
      supportsRtl: attributes['android:supportsRtl'],
      usesCleartextTraffic: attributes['android:usesCleartextTraffic'],
      mapsApiKey: Manifest.getMainApplicationMetaDataValue(
        manifest,
        'com.google.android.geo.API_KEY',
      ),
    },
    {
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
      supportsRtl: 'true',
      usesCleartextTraffic: undefined,
      mapsApiKey: expectedMapsApiKey,
    },
  );
  await assertAdvanceWidthText(
    path.join(sourceDirectory, 'res/values/styles.xml'),
  );
  await assertAllDataExcluded(
    path.join(sourceDirectory, 'res/xml/data_extraction_rules.xml'),
  );
}
