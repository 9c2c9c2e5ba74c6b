import { mdiPhoneCheckOutline } from '@mdi/js';
import { addMonths, formatDistanceStrict } from 'date-fns';
import type { ReactNode } from 'react';

import type { Resource } from '@/lib/catalog/types';
import { formatCalendarDate } from '@/lib/format/date';

import type { ParsedRow } from '../../rows/parseRow';
import { ItemTable } from '../components/ItemTable';
import { Position } from '../components/Position';
import { ResourceName } from '../components/ResourceName';
import { formatResourcePhone } from '../resourceText';
import type { ReportData, ReportSection } from '../types';

const CHECK_INTERVAL_MONTHS = 12;
const EMERGENCY_CHECK_INTERVAL_MONTHS = 6;
const MAX_LISTED_ROW_COUNT = 15;

/** Listed if no row is overdue. */
const UPCOMING_ROW_COUNT = 3;

interface ScheduledCheck {
  row: ParsedRow;
  checkedAt: string;
  dueDate: Date;
}

/** Returns the next check of each of the editor's own rows, earliest first. */
function listChecks({ build, feed }: ReportData): ScheduledCheck[] {
  const datesById = new Map(
    feed.resources.map(({ id, updatedAt }) => [id, updatedAt]),
  );
  return (build?.files ?? [])
    .filter(({ isImported }) => !isImported)
    .flatMap(({ rows }) => rows)
    .map((row) => {
      const { id, categoryIds, updatedAt } = row.resource;
      const checkedAt = updatedAt ?? datesById.get(id) ?? feed.publishedAt;
      const intervalMonths = categoryIds.includes('emergency')
        ? EMERGENCY_CHECK_INTERVAL_MONTHS
        : CHECK_INTERVAL_MONTHS;
      return { row, checkedAt, dueDate: addMonths(checkedAt, intervalMonths) };
    })
    .sort((left, right) => left.dueDate.getTime() - right.dueDate.getTime());
}

function Contact({ resource }: { resource: Resource }): ReactNode {
  const websiteLink = resource.website && (
    <a href={resource.website} rel="noreferrer">
      Website
    </a>
  );
  return formatResourcePhone(resource) || websiteLink;
}

function DueStatus({ dueDate, now }: { dueDate: Date; now: Date }): ReactNode {
  const duration = formatDistanceStrict(dueDate, now);
  return dueDate < now ? (
    <span className="pill warning">{`${duration} overdue`}</span>
  ) : (
    <span className="pill success">{`Due in ${duration}`}</span>
  );
}

export function createOverdueSection(data: ReportData): ReportSection | null {
  const checks = listChecks(data);
  if (checks.length === 0) {
    return null;
  }
  const overdueChecks = checks.filter(({ dueDate }) => dueDate < data.now);
  return {
    title: 'Overdue for a check',
    iconPath: mdiPhoneCheckOutline,
    attentionCount: overdueChecks.length,
    content: (
      <>
        <p>
          {`Check emergency help every ${EMERGENCY_CHECK_INTERVAL_MONTHS} months and your other rows every ${CHECK_INTERVAL_MONTHS}. Call, correct the row, and write the day under `}
          <code>source_date</code>.
        </p>
        <ItemTable
          items={
            overdueChecks.length > 0
              ? overdueChecks
              : checks.slice(0, UPCOMING_ROW_COUNT)
          }
          maxRowCount={MAX_LISTED_ROW_COUNT}
          columns={[
            ['Resource', ({ row }) => <ResourceName resource={row.resource} />],
            ['Contact', ({ row }) => <Contact resource={row.resource} />],
            [
              'Status',
              ({ checkedAt, dueDate }) => (
                <>
                  <DueStatus dueDate={dueDate} now={data.now} />
                  <small>{`Checked ${formatCalendarDate(checkedAt, 'en')}`}</small>
                </>
              ),
            ],
            ['Where', ({ row }) => <Position position={row.position} />],
          ]}
        />
      </>
    ),
  };
}
