import {
  getOpeningStatus,
  isOpenToday,
  type ScheduleFields,
} from '@/lib/schedule/openingStatus';

import type { CatalogRepository } from './database/catalogRepository';
import type { ResourceQuery } from './queryTypes';

/** Returns the value of the `schedule` column, which is null if the hours are unknown. */
export function serializeSchedule({
  schedule,
  timeZone,
}: ScheduleFields): string | null {
  // Whether there is a status does not depend on the time.
  return getOpeningStatus({ schedule, timeZone }, new Date()) === null
    ? null
    : JSON.stringify({ schedule, timeZone });
}

/**
 * Sets `openSchedules` if `query.filter.isOpenToday`. Each distinct schedule
 * among the query's resources is evaluated here once, and SQL only compares text.
 */
export async function resolveOpenSchedules(
  repository: CatalogRepository,
  query: ResourceQuery,
  now: Date,
): Promise<ResourceQuery> {
  if (!query.filter?.isOpenToday) {
    return query;
  }

  const schedules = await repository.listSchedules(query);
  const openSchedules = schedules.filter((schedule) => {
    const status = getOpeningStatus(JSON.parse(schedule), now);
    return status !== null && isOpenToday(status);
  });
  return { ...query, openSchedules };
}
