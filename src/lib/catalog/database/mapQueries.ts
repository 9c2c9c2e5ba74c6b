import sql from 'sql-template-tag';

import type { Database } from '@/lib/database/database';
import type { MapRegion } from '@/lib/geo/types';
import type { Cluster } from '@/lib/map/clusters';

import { selectListings } from './listQueries';
import type { ResourceQuery } from '../queryTypes';

export interface GridQuery extends ResourceQuery {
  region: MapRegion;
  cellDegrees: number;
}

interface CellRow {
  lat: number;
  lon: number;
  resourceCount: number;
  south: number;
  north: number;
  west: number;
  east: number;
  resourceJson: string | null;
}

export async function groupByGridCell(
  database: Database,
  query: GridQuery,
): Promise<Cluster[]> {
  const { cellDegrees } = query;
  const columnCount = Math.ceil(360 / cellDegrees) + 1;
  const rows = await database.selectRows<CellRow>(sql`
    SELECT cells.*, (
      SELECT json_object(
        'id', json -> 'id', 'name', json -> 'name', 'categoryIds', json -> 'categoryIds',
        'isLocationApproximate', json -> 'isLocationApproximate')
      FROM resources WHERE resourceCount = 1 AND resource_key = cells.first_key
    ) AS resourceJson
    FROM (
      SELECT
        avg(lat) AS lat, avg(lon) AS lon, count(*) AS resourceCount,
        min(lat) AS south, max(lat) AS north, min(lon) AS west, max(lon) AS east,
        min(resource_key) AS first_key
      FROM (${selectListings(query)}) AS listing
      GROUP BY
        CAST((listing.lat + 90) / ${cellDegrees} AS INTEGER) * CAST(${columnCount} AS INTEGER)
        + CAST((listing.lon + 180) / ${cellDegrees} AS INTEGER)
    ) AS cells
    ORDER BY resourceCount DESC, first_key`);

  return rows.map((row) => ({
    lat: row.lat,
    lon: row.lon,
    resourceCount: row.resourceCount,
    corners: [
      { lat: row.south, lon: row.west },
      { lat: row.north, lon: row.east },
    ],
    resource: row.resourceJson === null ? null : JSON.parse(row.resourceJson),
  }));
}
