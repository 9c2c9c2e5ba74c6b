import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { FEED_VERSION_PATH } from '../../endpoints';
import type { FeedVersion } from '../../endpoints';
import { readPreviewSettings, writePreviewSettings } from '../previewSettings';
import type { PreviewSettings } from '../previewSettings';
import { RadioGroup } from './RadioGroup';
import type { RadioOption } from './RadioGroup';

const CONNECTION_OPTIONS: RadioOption<boolean>[] = [
  { value: false, label: 'Online' },
  { value: true, label: 'Offline' },
];

const FEED_OPTIONS: RadioOption<FeedVersion>[] = [
  { value: 5, label: 'Version 5' },
  { value: 6, label: 'Version 6' },
];

const LOCATION_OPTIONS: RadioOption<PreviewSettings['locationResult']>[] = [
  { value: 'chicago', label: 'Chicago' },
  { value: 'approximate', label: 'Approximate' },
  { value: 'denied', label: 'Denied' },
  { value: 'services_off', label: 'Switched off' },
  { value: 'no_response', label: 'Never answers' },
];

/** Loads this page again in a phone-sized iframe, which the app takes for its window. */
export function PhoneFrame(): ReactElement {
  const [settings, setSettings] = useState(readPreviewSettings);

  // Phones cannot read this browser's settings, so the server keeps a copy.
  useEffect(() => {
    void fetch(`${FEED_VERSION_PATH}?version=${settings.feedVersion}`, {
      method: 'PUT',
    });
  }, [settings.feedVersion]);

  function updateSettings(changes: Partial<PreviewSettings>): void {
    writePreviewSettings(changes);
    setSettings(readPreviewSettings());
  }

  return (
    <main className="frame">
      <iframe title="Candil" src={window.location.href} />
      <section className="switches">
        <h1>Candil preview</h1>
        <p>
          The phone app in a browser. The map, location, calls and sharing are
          simulated. Try ZIP code 60601.
        </p>
        <RadioGroup
          legend="Connection"
          options={CONNECTION_OPTIONS}
          value={settings.isOffline}
          onChange={(isOffline) => updateSettings({ isOffline })}
        />
        <RadioGroup
          legend="Feed"
          options={FEED_OPTIONS}
          value={settings.feedVersion}
          onChange={(feedVersion) => updateSettings({ feedVersion })}
        />
        <RadioGroup
          legend="Location result"
          options={LOCATION_OPTIONS}
          value={settings.locationResult}
          onChange={(locationResult) => updateSettings({ locationResult })}
        />
      </section>
    </main>
  );
}
