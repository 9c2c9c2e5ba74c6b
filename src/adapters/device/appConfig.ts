import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppConfig, Organization } from '@/adapters/appConfig';

/** The `extra` object of app.config.ts, which validates each value. */
interface ConfigExtra {
  feedUrl?: string;
  editorEmail?: string;
  publisherName?: string;
  publisherUrl?: string;
  partnerName?: string;
  partnerUrl?: string;
  bundledFeedChecksum?: string;
  hasGoogleMapsApiKey?: boolean;
}

function getFeedUrl({ feedUrl }: ConfigExtra): string | null {
  if (feedUrl === undefined) {
    return null;
  }
  return __DEV__ || feedUrl.startsWith('https://') ? feedUrl : null;
}

function createOrganization(
  name?: string,
  website?: string,
): Organization | null {
  return name === undefined ? null : { name, website: website ?? null };
}

function readExtra(): ConfigExtra {
  return Constants.expoConfig?.extra ?? {};
}

export function getBundledFeedChecksum(): string {
  return readExtra().bundledFeedChecksum ?? '';
}

export function readAppConfig(): AppConfig {
  const extra = readExtra();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    feedUrl: getFeedUrl(extra),
    editorEmail: extra.editorEmail ?? null,
    publisher: createOrganization(extra.publisherName, extra.publisherUrl),
    partner: createOrganization(extra.partnerName, extra.partnerUrl),
    // Apple Maps needs no key, and Expo Go has its own Google Maps key.
    isMapAvailable:
      Platform.OS !== 'android' ||
      extra.hasGoogleMapsApiKey === true ||
      isRunningInExpoGo(),
  };
}
