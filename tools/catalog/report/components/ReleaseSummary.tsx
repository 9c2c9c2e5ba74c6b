import type { ReactNode } from 'react';

import { STARTER_VERSION } from '../../build/versions';
import { formatNumber, formatSize } from '../../text';
import type { ReportData } from '../types';

export function ReleaseSummary({ data }: { data: ReportData }): ReactNode {
  const { feed, previousFeed, republishedVersion, changes } = data;
  const figures = [
    ['Resources', formatNumber(feed.resources.length)],
    ['Added', formatNumber(changes.added.length)],
    ['Changed', formatNumber(changes.changed.length)],
    ['Removed', formatNumber(changes.removed.length)],
    ['Download', formatSize(data.gzippedByteCount)],
  ];
  return (
    <div className="card">
      <dl>
        {figures.map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      {republishedVersion !== undefined && (
        <p>
          {`This is version ${republishedVersion} again, without the addresses that became confidential since. Correct the spreadsheets before your next release.`}
        </p>
      )}
      <p>
        No phone has this version yet. If this page looks right, upload{' '}
        <code>feed.json</code> to your host.
      </p>
      {previousFeed && previousFeed.version > STARTER_VERSION && (
        <p>
          To go back, run{' '}
          <code>{`npm run catalog -- release --republish ${previousFeed.version}`}</code>
        </p>
      )}
    </div>
  );
}
