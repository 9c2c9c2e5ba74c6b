import sql, { raw, type Sql } from 'sql-template-tag';

import { matchAll, matchAny } from '@/lib/database/statements';
import { type Coordinates, EARTH_RADIUS_MILES } from '@/lib/geo/distance';
import type { MapRegion } from '@/lib/geo/types';
import { getRegionForRadius } from '@/lib/map/region';

import type { CategoryId } from '../categories';
import type { Need, QueryArea, ResourceQuery } from '../queryTypes';
import type { ResourceScope } from '../resourceScope';
import {
  filterServiceTypesByCategory,
  type ServiceTypeId,
} from '../serviceTypes';

// Each function returns an SQL expression over the columns of `listings`.

type ListColumn =
  | 'category_ids'
  | 'service_type_ids'
  | 'topic_ids'
  | 'service_states'
  | 'language_codes';

/** True if the JSON array in `column` holds any of `values`. */
export function matchListColumn(
  column: ListColumn,
  values: readonly string[],
): Sql {
  return matchAny(
    values.map(
      (value) => sql`instr(${raw(column)}, ${JSON.stringify(value)}) > 0`,
    ),
  );
}

/** The SQL form of `getRoundedDistanceMiles`. */
export function computeDistanceMiles({ lat, lon }: Coordinates): Sql {
  return sql`round(10 * ${2 * EARTH_RADIUS_MILES} * asin(sqrt(min(1,
    pow(sin(radians(lat - ${lat}) / 2), 2) +
    cos(radians(${lat})) * cos(radians(lat)) * pow(sin(radians(lon - ${lon}) / 2), 2)
  )))) / 10`;
}

/** True inside `region`, which may cross the 180th meridian. */
export function matchRegion({ lat, lon, latDelta, lonDelta }: MapRegion): Sql {
  return sql`(
    lat BETWEEN ${lat - latDelta / 2} AND ${lat + latDelta / 2}
    AND abs(lon - ${lon}) NOT BETWEEN ${lonDelta / 2} AND ${360 - lonDelta / 2})`;
}

/** True for the resources of `scope` that serve the area. With no origin, all of them do. */
export function matchArea(
  scope: ResourceScope,
  { origin, radiusMiles }: QueryArea,
): Sql {
  const conditions = [sql`scope = ${scope}`];
  if (origin !== null && scope === 'statewide') {
    const states = origin.state === null ? [] : [origin.state];
    conditions.push(matchListColumn('service_states', states));
  }
  if (origin !== null && scope === 'local') {
    conditions.push(
      matchRegion(getRegionForRadius(origin, radiusMiles)),
      sql`${computeDistanceMiles(origin)} <= ${radiusMiles}`,
    );
  }
  return matchAll(conditions);
}

function matchCategory(
  categoryId: CategoryId,
  serviceTypeIds: readonly ServiceTypeId[],
): Sql {
  const isInCategory = matchListColumn('category_ids', [categoryId]);
  const ownTypeIds = filterServiceTypesByCategory(serviceTypeIds, [categoryId]);
  if (ownTypeIds.length === 0) {
    return isInCategory;
  }

  const hasServiceType = matchListColumn('service_type_ids', ownTypeIds);
  return sql`(${isInCategory} AND (${hasServiceType} OR service_type_ids = '[]'))`;
}

function matchNeed({ serviceTypeIds, topicIds }: Need): Sql {
  return matchAny([
    matchListColumn('service_type_ids', serviceTypeIds),
    matchListColumn('topic_ids', topicIds),
  ]);
}

export function matchFilter({ filter, openSchedules }: ResourceQuery): Sql {
  const { categoryIds, serviceTypeIds, spokenLanguageCode, need } = filter;
  const conditions: Sql[] = [];
  if (openSchedules !== undefined) {
    const isOpen = sql`schedule IN (SELECT value FROM json_each(${JSON.stringify(openSchedules)}))`;
    conditions.push(
      filter.includesUnknown ? sql`(schedule IS NULL OR ${isOpen})` : isOpen,
    );
  }
  if (categoryIds.length > 0) {
    conditions.push(
      matchAny(categoryIds.map((id) => matchCategory(id, serviceTypeIds))),
    );
  }
  if (need !== undefined) {
    conditions.push(matchNeed(need));
  }
  if (filter.isLowCost && !filter.includesUnknown) {
    // No CostType stands for full price.
    conditions.push(sql`cost_type IS NOT NULL`);
  }
  if (spokenLanguageCode !== null) {
    const hasLanguage = matchListColumn('language_codes', [spokenLanguageCode]);
    conditions.push(sql`(${hasLanguage} OR language_codes = '[]')`);
  }
  return matchAll(conditions);
}
