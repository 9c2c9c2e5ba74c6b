import { mdiBankOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { formatCalendarDate } from '@/lib/format/date';

import type { FederalListStatus } from '../../import/federalFiles';
import { ItemTable } from '../components/ItemTable';
import type { ReportData, ReportSection, Tone } from '../types';

const PILL_BY_STATE: Record<FederalListStatus['state'], [Tone, string]> = {
  current: ['success', 'Up to date'],
  old: ['warning', 'Old'],
  missing: ['danger', 'Missing'],
};

function ListState({ state, editionDate }: FederalListStatus): ReactNode {
  const [tone, label] = PILL_BY_STATE[state];
  return (
    <>
      <span className={`pill ${tone}`}>{label}</span>
      {editionDate && <small>{formatCalendarDate(editionDate, 'en')}</small>}
    </>
  );
}

function DownloadLinks({ downloadUrls }: FederalListStatus): ReactNode {
  return downloadUrls.map((url, index) => (
    <div key={url}>
      <a href={url} rel="noreferrer">
        {new URL(url).host}
        {downloadUrls.length > 1 &&
          `, file ${index + 1} of ${downloadUrls.length}`}
      </a>
    </div>
  ));
}

export function createFederalListsSection({
  federalStatuses,
}: ReportData): ReportSection | null {
  if (federalStatuses.length === 0) {
    return null;
  }
  return {
    title: 'Federal lists',
    iconPath: mdiBankOutline,
    attentionCount: federalStatuses.filter(({ state }) => state !== 'current')
      .length,
    content: (
      <>
        <p>
          These reach the small towns. Download one that is missing or old,
          unzip it, and put it in <code>imports</code> in place of the earlier
          file. Its name does not matter.
        </p>
        <ItemTable
          items={federalStatuses}
          columns={[
            ['List', ({ title }) => <b>{title}</b>],
            ['Your copy', (status) => <ListState {...status} />],
            ['Download', (status) => <DownloadLinks {...status} />],
          ]}
        />
      </>
    ),
  };
}
