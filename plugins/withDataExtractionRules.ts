import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';
import path from 'node:path';

const RESOURCE_NAME = 'data_extraction_rules';

const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory =
        await AndroidConfig.Paths.getResourceFolderAsync(
          modConfig.modRequest.projectRoot,
        );
      const exclude = STORAGE_DOMAINS.map((domain) => ({
        $: { domain, path: '.' },
      }));
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${RESOURCE_NAME}.xml`),
        xml: {
          'data-extraction-rules': {
            'cloud-backup': { exclude },
            'device-transfer': { exclude },
          },
        },
      });
      return modConfig;
    },
  ]);

/**
 * Excludes all app data from Android's cloud backup and device transfer.
 * From Android 12 on, `allowBackup: false` does not stop device transfer.
 */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

export default withDataExtractionRules;
