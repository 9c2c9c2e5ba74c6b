import type { ExpoConfig } from 'expo/config';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import packageJson from './package.json';
import englishPermissionTexts from './src/lib/i18n/locales/en/permissions.json';

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

const BUNDLED_FEED_PATH = path.join(__dirname, 'assets/data/catalog.json');
const LOCALES_DIRECTORY = path.join(__dirname, 'src/lib/i18n/locales');

const LAUNCH_BACKGROUND = { light: '#2563EB', dark: '#1E3A8A' };

const BLOCKED_ANDROID_PERMISSIONS = [
  // NetInfo reads the Wi-Fi name when this permission is granted.
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-secure-store brings androidx.biometric, which declares these two.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Apple's reason codes for the restricted APIs that the app's libraries call. */
const API_REASONS_BY_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const httpsUrlSchema = z.url({
  protocol: /^https$/,
  normalize: true,
  error: ({ input }) => `Expected an https URL, received "${String(input)}"`,
});

const releaseEnvironmentSchema = z.object({
  CANDIL_APP_ID: z
    .string()
    // Valid as both an Android package name and an iOS bundle identifier.
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, {
      error: ({ input }) =>
        `Expected a reverse domain name of letters and digits, such as org.example.candil, received "${input}"`,
    })
    .default('org.example.candil'),
  CANDIL_EDITOR_EMAIL: z
    .email({
      error: ({ input }) =>
        `Expected an e-mail address, received "${String(input)}"`,
    })
    .optional(),
  CANDIL_FEED_URL: httpsUrlSchema.optional(),
  CANDIL_GOOGLE_MAPS_API_KEY: z
    .string()
    // An invalid key can crash the Android map, so a placeholder is refused.
    .regex(/^AIza[\w-]{35}$/, 'Expected 39 characters that start with "AIza"')
    .optional(),
  CANDIL_PARTNER_NAME: z.string().optional(),
  CANDIL_PARTNER_URL: httpsUrlSchema.optional(),
  CANDIL_PUBLISHER_NAME: z.string().optional(),
  CANDIL_PUBLISHER_URL: httpsUrlSchema.optional(),
});

const devServerEnvironmentSchema = releaseEnvironmentSchema.extend({
  CANDIL_FEED_URL: z.url({ protocol: /^https?$/ }).optional(),
});

type BuildEnvironment = z.infer<typeof releaseEnvironmentSchema>;

/** Validates the CANDIL_* variables. A blank variable counts as unset. */
function readBuildEnvironment(): BuildEnvironment {
  const variables = Object.fromEntries(
    Object.entries(process.env).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const schema =
    variables.CANDIL_DEV_SERVER === '1'
      ? devServerEnvironmentSchema
      : releaseEnvironmentSchema;
  const result = schema
    .refine(
      (values) => values.CANDIL_PUBLISHER_NAME || !values.CANDIL_PUBLISHER_URL,
      'CANDIL_PUBLISHER_URL requires CANDIL_PUBLISHER_NAME',
    )
    .refine(
      (values) => values.CANDIL_PARTNER_NAME || !values.CANDIL_PARTNER_URL,
      'CANDIL_PARTNER_URL requires CANDIL_PARTNER_NAME',
    )
    .safeParse(variables);
  if (!result.success) {
    throw new Error(
      `Invalid environment variables (see docs/release.md):\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

/**
 * Returns the texts by BCP 47 tag, which is `fa-AF` for the directory `prs`.
 * Reads the directories, because Expo cannot import the TypeScript registry here.
 */
function readPermissionTexts(): NonNullable<ExpoConfig['locales']> {
  return Object.fromEntries(
    readdirSync(LOCALES_DIRECTORY, { withFileTypes: true })
      .filter((entry) => entry.isDirectory())
      .map(({ name }) => {
        const filePath = path.join(LOCALES_DIRECTORY, name, 'permissions.json');
        const [tag] = Intl.getCanonicalLocales(name);
        return [tag, { ios: JSON.parse(readFileSync(filePath, 'utf8')) }];
      }),
  );
}

export default function createExpoConfig(): ExpoConfig {
  const environment = readBuildEnvironment();
  const permissionTexts = readPermissionTexts();

  return {
    name: 'Candil',
    slug: 'candil',
    scheme: 'candil',
    version: packageJson.version,
    orientation: 'portrait',
    icon: './assets/images/icon.png',
    userInterfaceStyle: 'automatic',
    locales: permissionTexts,
    ios: {
      bundleIdentifier: environment.CANDIL_APP_ID,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyAccessedAPITypes: Object.entries(API_REASONS_BY_CATEGORY).map(
          ([category, reasons]) => ({
            NSPrivacyAccessedAPIType: category,
            NSPrivacyAccessedAPITypeReasons: reasons,
          }),
        ),
      },
    },
    android: {
      package: environment.CANDIL_APP_ID,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon-foreground.png',
        backgroundImage: './assets/images/adaptive-icon-background.png',
        monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      },
    },
    plugins: [
      // An app built with Xcode 27 closes at launch without the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-router', { sitemap: false }],
      // With supportsRTL or forcesRTL, iOS overwrites the app's forceRTL flag at each launch.
      ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          locationWhenInUsePermission:
            englishPermissionTexts.NSLocationWhenInUseUsageDescription,
          // expo-location links CoreMotion, for which Apple requires a text.
          motionUsagePermission:
            englishPermissionTexts.NSMotionUsageDescription,
        },
      ],
      // The plugin's own backup rules would replace those of withDataExtractionRules.
      [
        'expo-secure-store',
        { configureAndroidBackup: false, faceIDPermission: false },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash.png',
          imageWidth: 160,
          backgroundColor: LAUNCH_BACKGROUND.light,
          dark: { backgroundColor: LAUNCH_BACKGROUND.dark },
        },
      ],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: environment.CANDIL_GOOGLE_MAPS_API_KEY },
      ],
      './plugins/withAdvanceWidthText',
      './plugins/withDataExtractionRules',
    ],
    extra: {
      // Tells the app that an update changed the bundled feed, whose version can stay the same.
      bundledFeedChecksum: createHash('sha256')
        .update(readFileSync(BUNDLED_FEED_PATH))
        .digest('hex'),
      feedUrl: environment.CANDIL_FEED_URL,
      editorEmail: environment.CANDIL_EDITOR_EMAIL,
      publisherName: environment.CANDIL_PUBLISHER_NAME,
      publisherUrl: environment.CANDIL_PUBLISHER_URL,
      partnerName: environment.CANDIL_PARTNER_NAME,
      partnerUrl: environment.CANDIL_PARTNER_URL,
      hasGoogleMapsApiKey: environment.CANDIL_GOOGLE_MAPS_API_KEY !== undefined,
    },
  };
}
