import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES, LOCALES } from '@/lib/i18n/languages';

const EXPECTED_USAGE_KEYS = [
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
] as const;

const FORBIDDEN_KEYS = [
  // Each of these two overwrites the app's layout direction at launch.
  'ExpoLocalization_forcesRTL',
  'ExpoLocalization_supportsRTL',
  // AsyncStorage is excluded from backup unless this key overrides that.
  'RCTAsyncStorageExcludeFromBackup',
  'UIBackgroundModes',
  'UIFileSharingEnabled',
];

export function assertIosConfig(projectDirectory: string): void {
  function readAppFile(filePath: string): string {
    return readFileSync(
      path.join(projectDirectory, 'ios/Candil', filePath),
      'utf8',
    );
  }

  const infoPlist = plist.parse(readAppFile('Info.plist'));
  const keys = Object.keys(infoPlist).sort();
  assert.deepEqual(
    keys.filter((key) => key.endsWith('UsageDescription')),
    EXPECTED_USAGE_KEYS,
  );
  assert.deepEqual(
    keys.filter((key) => FORBIDDEN_KEYS.includes(key)),
    [],
  );
  assert.deepEqual(
    new Set(infoPlist.CFBundleLocalizations),
    new Set(LANGUAGES.map((language) => LOCALES[language].tag)),
  );
  assert.equal(
    infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads,
    false,
    'NSAllowsArbitraryLoads must be false',
  );

  const [sceneConfiguration] =
    infoPlist.UIApplicationSceneManifest?.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication ?? [];
  assert.equal(
    sceneConfiguration?.UISceneDelegateClassName,
    'EXExpoAppSceneDelegate',
    'UIApplicationSceneManifest must name the Expo scene delegate',
  );
  assert.match(
    readAppFile('AppDelegate.swift'),
    /ExpoReactNativeFactoryProvider/,
  );

  for (const language of LANGUAGES) {
    const stringsPath = `Supporting/${LOCALES[language].tag}.lproj/InfoPlist.strings`;
    const permissionTexts = JSON.parse(
      readFileSync(
        path.join(
          __dirname,
          `../../src/lib/i18n/locales/${language}/permissions.json`,
        ),
        'utf8',
      ),
    );
    for (const key of EXPECTED_USAGE_KEYS) {
      const expectedLine = `${key} = "${permissionTexts[key]}";`;
      assert.ok(
        readAppFile(stringsPath).includes(expectedLine),
        `${stringsPath} lacks ${expectedLine}`,
      );
    }
  }

  const entitlements = plist.parse(readAppFile('Candil.entitlements'));
  assert.deepEqual(Object.keys(entitlements), []);

  const privacyManifest = plist.parse(readAppFile('PrivacyInfo.xcprivacy'));
  assert.equal(
    privacyManifest.NSPrivacyTracking,
    false,
    'NSPrivacyTracking must be false',
  );
}
