import { mdiClockOutline } from '@mdi/js';

import { formatCount, formatNumber } from '../../text';
import { ItemTable } from '../components/ItemTable';
import { ResourceName } from '../components/ResourceName';
import type { ReportData, ReportSection } from '../types';

const MAX_LISTED_ROW_COUNT = 15;

export function createHoursSection({ feed }: ReportData): ReportSection | null {
  const resources = feed.resources.filter(({ hours }) => hours);
  const textOnlyResources = resources.filter(({ schedule }) => !schedule);
  if (textOnlyResources.length === 0) {
    return null;
  }
  return {
    title: 'Hours shown as text',
    iconPath: mdiClockOutline,
    content: (
      <>
        <p>
          {`Not understood: ${formatNumber(textOnlyResources.length)} of ${formatCount(resources.length, 'row')} with hours. The app shows these hours as written, and never says that the place is open or closed. Where the hours are regular, write them like `}
          <code>Mon-Fri 9am-5pm; 2nd and 4th Sat 10am-noon</code>.
        </p>
        <ItemTable
          items={textOnlyResources}
          maxRowCount={MAX_LISTED_ROW_COUNT}
          columns={[
            ['Resource', (resource) => <ResourceName resource={resource} />],
            ['Hours', ({ hours }) => hours?.en],
          ]}
        />
      </>
    ),
  };
}
