import type { Database } from '@/lib/database/database';
import { insertRows } from '@/lib/database/statements';
import { foldText } from '@/lib/search/text/foldText';

import { createTextIndexRow } from './textIndex';
import { getAbundantServiceTypeId } from '../abundantServiceTypes';
import { serializeSchedule } from '../openSchedules';
import { getResourceScope } from '../resourceScope';
import type { Resource } from '../types';

type CreateRows = (resource: Resource, key: number) => object | object[];

function createResourceRow(resource: Resource, key: number): object {
  return { resource_key: key, json: resource };
}

function createIdRows(resource: Resource, key: number): object[] {
  return [
    { id: resource.id, is_alias: false, resource_key: key },
    ...(resource.aliasIds ?? []).map((id) => ({
      id,
      is_alias: true,
      resource_key: key,
    })),
  ];
}

function createListingRow(resource: Resource, key: number): object {
  return {
    scope: getResourceScope(resource),
    lat: resource.lat ?? 0,
    lon: resource.lon ?? 0,
    resource_key: key,
    category_ids: resource.categoryIds,
    service_type_ids: resource.serviceTypeIds ?? [],
    topic_ids: resource.topicIds ?? [],
    service_states: resource.serviceStates ?? [],
    language_codes: resource.languagesSpoken,
    state: resource.state,
    cost_type: resource.costType,
    schedule: serializeSchedule(resource),
    has_phone: resource.phone !== undefined,
    abundant_service_type_id: getAbundantServiceTypeId(resource),
    sort_names: Object.fromEntries(
      Object.entries(resource.name).map(([language, name]) => [
        language,
        foldText(name),
      ]),
    ),
  };
}

const ROW_FACTORY_BY_TABLE: Record<string, CreateRows> = {
  resources: createResourceRow,
  resource_ids: createIdRows,
  listings: createListingRow,
  text_index: createTextIndexRow,
};

/** Writes `resources` to every table, under consecutive keys from `firstKey`. */
export async function insertResources(
  database: Database,
  resources: readonly Resource[],
  firstKey: number,
): Promise<void> {
  for (const [tableName, createRows] of Object.entries(ROW_FACTORY_BY_TABLE)) {
    const rows = resources.flatMap((resource, index) =>
      createRows(resource, firstKey + index),
    );
    await insertRows(database, tableName, rows);
  }
}
