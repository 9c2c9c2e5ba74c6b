import { compact } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import sql, { raw, type Sql } from 'sql-template-tag';

import { matchAll, matchAny } from '@/lib/database/statements';
import { type Coordinates, EARTH_RADIUS_MILES } from '@/lib/geo/distance';
import type { MapRegion } from '@/lib/geo/types';
import type { Language } from '@/lib/i18n/languages';
import { getRegionForRadius } from '@/lib/map/region';

import { NO_FILTER, type QueryArea, type ResourceQuery } from '../queryTypes';
import { filterServiceTypesByCategory } from '../serviceTypes';

// The functions that return `Sql` return an expression over the columns of `listings`.

/** True if `column` is one of `values`. */
export function matchValue(column: Sql, values: readonly unknown[]): Sql {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** True if the JSON array in `column` holds any of `values`. */
export function matchList(column: Sql, values: readonly string[]): Sql {
  return matchAny(values.map((id) => sql`instr(${column}, ${`"${id}"`}) > 0`));
}

export function getShownName(language: Language): Sql {
  return raw(`coalesce(name_${language}, name_en)`);
}

/** The SQL form of `getRoundedDistanceMiles`. */
export function computeDistanceMiles({ lat, lon }: Coordinates): Sql {
  return sql`round(10 * ${2 * EARTH_RADIUS_MILES} * asin(sqrt(min(1,
    pow(sin(radians(lat - ${lat}) / 2), 2) +
    cos(radians(${lat})) * cos(radians(lat)) * pow(sin(radians(lon - ${lon}) / 2), 2)
  )))) / 10`;
}

/** Returns the value of `lon_band`: the whole degrees east of the prime meridian. */
export function getLonBand(lon: number): number {
  return Math.floor(lon + 720) % 360;
}

/** True inside or on the edge of `region`, which may cross the 180th meridian. */
export function matchRegion({ lat, lon, latDelta, lonDelta }: MapRegion): Sql {
  const lonRadius = Math.min(lonDelta / 2, 180);
  const bands = range(lon - lonRadius, lon + lonRadius).concat(lon + lonRadius);
  return sql`(${matchValue(sql`lon_band`, bands.map(getLonBand))}
    AND lat BETWEEN ${lat - latDelta / 2} AND ${lat + latDelta / 2}
    AND (abs(lon - ${lon}) <= ${lonRadius} OR abs(lon - ${lon}) >= ${360 - lonRadius}))`;
}

/** True for the resources of `scope` that serve `area`. With no origin or state, all of them do. */
export function matchArea(scope: ResourceQuery['scope'], area: QueryArea): Sql {
  const { origin, radiusMiles, stateCode } = area;
  const conditions = scope === 'anywhere' ? [] : [sql`scope = ${scope}`];
  if (scope === 'statewide' && (stateCode ?? origin)) {
    const states = compact([stateCode ?? origin?.state]);
    conditions.push(matchList(sql`service_states`, states));
  } else if (scope === 'local' && stateCode) {
    conditions.push(sql`state = ${stateCode}`);
  } else if (scope === 'local' && origin) {
    conditions.push(
      matchRegion(getRegionForRadius(origin, radiusMiles)),
      sql`${computeDistanceMiles(origin)} <= ${radiusMiles}`,
    );
  }
  return matchAll(conditions);
}

export function matchFilter(query: ResourceQuery): Sql {
  const { filter = NO_FILTER, openSchedules } = query;
  const { serviceTypeIds, spokenLanguageCode, includesUnknown } = filter;
  const categories = filter.categoryIds.map((categoryId) => {
    const typeIds = filterServiceTypesByCategory(serviceTypeIds, [categoryId]);
    return matchAll([
      matchList(sql`category_ids`, [categoryId]),
      typeIds.length > 0 &&
        sql`service_type_ids = '[]' OR ${matchList(sql`service_type_ids`, typeIds)}`,
    ]);
  });
  return matchAll([
    categories.length > 0 && matchAny(categories),
    openSchedules &&
      matchAny([
        includesUnknown && sql`schedule IS NULL`,
        matchValue(sql`schedule`, openSchedules),
      ]),
    // No CostType stands for full price.
    filter.isLowCost && !includesUnknown && sql`cost_type IS NOT NULL`,
    spokenLanguageCode !== null &&
      sql`language_codes = '[]' OR ${matchList(sql`language_codes`, [spokenLanguageCode])}`,
  ]);
}
