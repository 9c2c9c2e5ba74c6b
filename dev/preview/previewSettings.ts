import { z } from 'zod';

import { FEED_VERSIONS } from '../endpoints';

export const PREVIEW_SETTINGS_KEY = 'preview-settings';

const previewSettingsSchema = z.object({
  // These apply at once.
  isOffline: z.boolean().catch(false),
  feedVersion: z.literal(FEED_VERSIONS).catch(5),
  locationResult: z
    .enum(['chicago', 'approximate', 'denied', 'services_off', 'no_response'])
    .catch('chicago'),
  /** False until the app requests the permission, which is undetermined until then. */
  hasAnsweredLocationPrompt: z.boolean().catch(false),
  canOpenLinks: z.boolean().catch(true),
  canWriteStorage: z.boolean().catch(true),
  voice: z.enum(['browser', 'available', 'missing']).catch('browser'),

  // These apply at the next page load.
  map: z
    .enum(['available', 'unavailable', 'load_failure', 'crash'])
    .catch('available'),
  isFeedConfigured: z.boolean().catch(true),
  canLoadCatalog: z.boolean().catch(true),
  fontScale: z.number().positive().catch(1),
  hasSafeAreaInsets: z.boolean().catch(false),
  /** The native layout flag, which the app sets before it restarts. */
  layoutDirection: z.enum(['ltr', 'rtl']).catch('ltr'),
});

/** The state of the simulated phone. */
export type PreviewSettings = z.infer<typeof previewSettingsSchema>;

/** Returns the default of each setting that is missing or invalid. */
export function readPreviewSettings(): PreviewSettings {
  const storedJson = localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}';
  try {
    return previewSettingsSchema.parse(JSON.parse(storedJson));
  } catch {
    return previewSettingsSchema.parse({});
  }
}

export function writePreviewSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(
    PREVIEW_SETTINGS_KEY,
    JSON.stringify({ ...readPreviewSettings(), ...changes }),
  );
}
