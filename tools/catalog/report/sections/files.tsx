import { mdiTableLarge } from '@mdi/js';
import path from 'node:path';

import { formatCount } from '../../text';
import { Disclosure } from '../components/Disclosure';
import { ItemTable } from '../components/ItemTable';
import { ResourceName } from '../components/ResourceName';
import type { ReportData, ReportSection } from '../types';

export function createFilesSection({
  build,
}: ReportData): ReportSection | null {
  if (!build) {
    return null;
  }
  const { files, duplicates, closedIds } = build;
  return {
    title: 'What was read',
    iconPath: mdiTableLarge,
    content: (
      <>
        <p>
          Where two lists have the same office, the facts of the earlier one
          come first.
          {closedIds.size > 0 &&
            ` Left out as closed: ${formatCount(closedIds.size, 'row')}.`}
        </p>
        <ItemTable
          items={files}
          columns={[
            [
              'List',
              ({ title, rows }) => (
                <>
                  <b>{path.basename(title)}</b>
                  <small>{`${formatCount(rows.length, 'row')} used`}</small>
                </>
              ),
            ],
            [
              'Notes',
              ({ notices }) =>
                notices.map((text) => <small key={text}>{text}</small>),
            ],
          ]}
        />
        <Disclosure
          title="Offices that are in more than one list"
          itemCount={duplicates.length}
          tone="primary"
        >
          <ItemTable
            items={duplicates}
            columns={[
              [
                'Row',
                ({ skippedRow }) => (
                  <ResourceName resource={skippedRow.resource} />
                ),
              ],
              [
                'Published as part of',
                ({ keptRow }) => <ResourceName resource={keptRow.resource} />,
              ],
            ]}
          />
        </Disclosure>
      </>
    ),
  };
}
