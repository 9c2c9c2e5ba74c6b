import { mdiShieldLockOutline } from '@mdi/js';

import { Disclosure } from '../components/Disclosure';
import { ItemTable } from '../components/ItemTable';
import { Position } from '../components/Position';
import { ResourceName, UnpublishedName } from '../components/ResourceName';
import { formatArea } from '../resourceText';
import type { ReportData, ReportSection } from '../types';

export function createConfidentialSection({
  build,
}: ReportData): ReportSection | null {
  const { files = [], withheldRows = [] } = build ?? {};
  const confidentialRows = files.flatMap(({ rows }) =>
    rows.filter((row) => row.isConfidential),
  );
  if (confidentialRows.length + withheldRows.length === 0) {
    return null;
  }
  return {
    title: 'Confidential addresses',
    iconPath: mdiShieldLockOutline,
    attentionCount: withheldRows.length,
    content: (
      <>
        <p>
          Neither the feed nor this page gives the address of these resources.
        </p>
        <Disclosure
          title="Left out until you decide"
          itemCount={withheldRows.length}
          tone="warning"
        >
          <p>
            Ask each organization whether its address is public. Then add its id
            to <code>catalog/corrections.csv</code>. Under{' '}
            <code>is_confidential</code>, write <code>no</code> to publish the
            address or <code>yes</code> to list it without one. To leave it out
            for good, write <code>closed</code> under <code>status</code>.
          </p>
          <ItemTable
            items={withheldRows}
            columns={[
              ['Resource', ({ row }) => <UnpublishedName {...row} />],
              ['Why', ({ reason }) => reason],
              ['From', ({ row }) => <Position position={row.position} />],
            ]}
          />
        </Disclosure>
        <Disclosure
          title="Listed with no address"
          itemCount={confidentialRows.length}
          tone="primary"
        >
          <ItemTable
            items={confidentialRows}
            columns={[
              [
                'Resource',
                ({ resource }) => <ResourceName resource={resource} />,
              ],
              ['Listed for', ({ resource }) => formatArea(resource)],
              ['From', ({ position }) => <Position position={position} />],
            ]}
          />
        </Disclosure>
      </>
    ),
  };
}
