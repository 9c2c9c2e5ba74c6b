export interface Organization {
  name: string;
  website: string | null;
}

/** The values that the publisher sets at build time. Null means not configured. */
export interface AppConfig {
  appVersion: string;
  feedUrl: string | null;
  editorEmail: string | null;
  publisher: Organization | null;
  partner: Organization | null;
  /** False in an Android build with no Google Maps key, where mounting the map crashes. */
  isMapAvailable: boolean;
}
